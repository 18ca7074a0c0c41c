import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard } from '@/core/components/card';
import { IconCircle } from '@/core/components/icon-circle';
import { ListRow } from '@/core/components/list-row';
import { Screen, ScrollContent } from '@/core/components/screen';
import { TabHeader } from '@/core/components/screen-header';
import { Section } from '@/core/components/section';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';

const text = strings.more;

const SECTIONS = [
  {
    title: text.travel,
    links: [
      {
        route: 'liftOutages',
        title: strings.access.outages.title,
        icon: 'lift',
        tone: 'warning',
      },
      {
        route: 'toilets',
        title: strings.toilets.title,
        icon: 'toilet',
        tone: 'info',
      },
      {
        route: 'interchanges',
        title: strings.interchanges.title,
        icon: 'walk',
        tone: 'success',
      },
      { route: 'help', title: text.help.title, icon: 'help', tone: 'error' },
    ],
  },
  {
    title: text.app,
    links: [
      {
        route: 'settings',
        title: text.settings.title,
        icon: 'settings',
        tone: 'neutral',
      },
      {
        route: 'about',
        title: text.about.title,
        icon: 'info',
        tone: 'neutral',
      },
    ],
  },
] as const;

export function MoreScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title={strings.common.tabs.more} />
      <ScrollContent>
        {SECTIONS.map((section) => (
          <Section key={section.title} title={section.title}>
            <ListCard>
              {section.links.map(({ route, title, icon, tone }) => (
                <ListRow
                  key={route}
                  title={title}
                  subtitle={text.subtitles[route]}
                  leading={<IconCircle icon={icon} tone={tone} />}
                  onPress={() => router.push(routes[route])}
                />
              ))}
            </ListCard>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
