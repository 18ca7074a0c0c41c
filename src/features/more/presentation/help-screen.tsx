import type { ReactNode } from 'react';

import { ListCard } from '@/core/components/card';
import { IconCircle } from '@/core/components/icon-circle';
import { ListRow } from '@/core/components/list-row';
import { Screen, ScrollContent } from '@/core/components/screen';
import { DetailHeader } from '@/core/components/screen-header';
import { Section } from '@/core/components/section';
import { strings } from '@/core/i18n/strings';
import { openPlan } from '@/core/navigation/open-plan';

import { useOpenLink } from './use-open-link';

const text = strings.more.help;

const TFL_PHONE_URL = 'tel:+443432221234';

export function HelpScreen(): ReactNode {
  const openLink = useOpenLink();
  return (
    <Screen>
      <DetailHeader title={text.title} subtitle={text.subtitle} />
      <ScrollContent>
        <Section title={text.stranded}>
          <ListCard>
            <ListRow
              {...text.steps.staff}
              leading={<IconCircle icon="help" tone="error" />}
            />
            <ListRow
              {...text.steps.stayOn}
              leading={<IconCircle icon="train" tone="info" />}
            />
            <ListRow
              {...text.steps.taxi}
              leading={<IconCircle icon="taxi" tone="warning" />}
            />
          </ListCard>
        </Section>
        <Section title={text.anotherWay}>
          <ListCard>
            <ListRow
              role="link"
              title={text.call}
              subtitle={text.callSubtitle}
              leading={<IconCircle icon="phone" tone="success" />}
              onPress={() => openLink(TFL_PHONE_URL)}
            />
            <ListRow
              title={strings.journeys.findOnDevice}
              subtitle={text.deviceSubtitle}
              leading={<IconCircle icon="device" tone="info" />}
              onPress={() => openPlan({ stepFree: 'true', onDevice: 'true' })}
            />
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
