import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '../components/empty-state';
import { Screen, ScrollContent } from '../components/screen';
import { DetailHeader } from '../components/screen-header';
import { strings } from '../i18n/strings';
import { routes } from '../navigation/routes';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <DetailHeader />
      <ScrollContent>
        <EmptyState
          icon="unknown"
          {...strings.common.notFound}
          buttons={[
            {
              label: strings.common.search,
              icon: 'search',
              onPress: () => router.replace(routes.search),
            },
          ]}
        />
      </ScrollContent>
    </Screen>
  );
}
