import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card, ListCard } from '@/core/components/card';
import { IconCircle } from '@/core/components/icon-circle';
import { Column, Row } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { Screen, ScrollContent } from '@/core/components/screen';
import { DetailHeader } from '@/core/components/screen-header';
import { Section } from '@/core/components/section';
import { strings } from '@/core/i18n/strings';
import { RADIUS } from '@/core/theme/tokens';
import { formatLondonTime } from '@/core/time/london-time';
import { useNetwork } from '@/features/network/presentation/network-context';

import { useOpenLink } from './use-open-link';

const text = strings.more.about;

const TFL_LICENCE_URL =
  'https://tfl.gov.uk/corporate/terms-and-conditions/transport-data-service';

const ATTRIBUTION_LINKS = [
  { title: text.attributions.tfl, url: TFL_LICENCE_URL },
  { title: text.attributions.ordnanceSurvey, url: TFL_LICENCE_URL },
  { title: text.attributions.geomni, url: TFL_LICENCE_URL },
  {
    title: text.attributions.openGovernment,
    url: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  },
];

export function AboutScreen(): ReactNode {
  const openLink = useOpenLink();
  const { sourceDate } = useNetwork();
  return (
    <Screen>
      <DetailHeader title={text.title} />
      <ScrollContent>
        <Card>
          <Row gap="lg">
            <Image
              source={require('../../../../assets/icon.png')}
              style={styles.icon}
            />
            <Column fills>
              <AppText variant="cardTitle">{strings.common.appName}</AppText>
              <AppText variant="detail" isSecondary>
                {text.version(Constants.expoConfig?.version ?? '')}
              </AppText>
              <AppText variant="detail" isSecondary>
                {text.datasetDate(formatLondonTime(sourceDate, 'longDate'))}
              </AppText>
            </Column>
          </Row>
        </Card>
        <ListCard>
          <ListRow
            {...text.independence}
            leading={<IconCircle icon="info" tone="info" />}
          />
          <ListRow
            {...text.privacy}
            leading={<IconCircle icon="privacy" tone="success" />}
          />
        </ListCard>
        <Section title={text.dataTitle}>
          <ListCard>
            {ATTRIBUTION_LINKS.map(({ title, url }) => (
              <ListRow
                key={title}
                role="link"
                title={title}
                leading={<IconCircle icon="data" />}
                trailingIcon="link"
                onPress={() => openLink(url)}
              />
            ))}
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 72, height: 72, borderRadius: RADIUS.card },
});
