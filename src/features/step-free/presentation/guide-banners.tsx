import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { ButtonGroup } from '@/core/components/button';
import { strings } from '@/core/i18n/strings';
import { openPlan } from '@/core/navigation/open-plan';
import { routes } from '@/core/navigation/routes';
import { STREET_NODE_INDEX } from '@/features/network/domain/station-graph';
import type { StationProps } from '@/features/network/presentation/with-station';

import type { LiftGuide } from '../domain/guides/lift-guide';
import {
  getDistinctMessages,
  isAccessAlert,
} from '../domain/station-conditions';
import { AccessAlerts } from './sections/messages-section';
import { useStationAccess } from './use-access';

const text = strings.guides;

interface GuideBannersProps extends StationProps {
  readonly guide: LiftGuide;
}

function OutageBanner({ station, guide }: GuideBannersProps): ReactNode {
  const { conditions } = useStationAccess(station.id);
  const outLifts = station.lifts.filter(
    ({ id }) =>
      conditions.outLiftIds.includes(id) &&
      guide.blockedRoute?.liftIds.includes(id)
  );
  const cause =
    outLifts.length > 0
      ? text.liftsOut(outLifts.map((lift) => lift.name))
      : text.usualRouteBlocked;
  const messages = getDistinctMessages(conditions)
    .filter(isAccessAlert)
    .map((message) => message.text);
  if (guide.currentRoute)
    return (
      <Banner
        tone="alert"
        icon="error"
        title={cause}
        body={messages.join('\n\n')}
      />
    );

  const { nearestStation } = guide;
  const isExit = guide.blockedRoute?.path.at(-1)?.to === STREET_NODE_INDEX;
  return (
    <>
      <Banner
        tone="alert"
        icon="error"
        title={text.noAlternative(nearestStation?.name)}
        body={[`${cause}.`, ...messages].join('\n\n')}
      />
      <ButtonGroup
        buttons={[
          ...(nearestStation
            ? [
                {
                  label: text.viewStation(nearestStation.name),
                  onPress: () =>
                    router.push(routes.toStation(nearestStation.id)),
                },
              ]
            : []),
          {
            label: strings.journeys.findOnDevice,
            icon: 'device',
            onPress: () =>
              openPlan({
                [isExit ? 'to' : 'from']: station.id,
                stepFree: 'true',
                onDevice: 'true',
              }),
          },
          {
            label: strings.more.help.title,
            icon: 'help',
            onPress: () => router.push(routes.help),
          },
        ]}
      />
    </>
  );
}

/** Everything that a traveller must read before following a step-free route. */
export function GuideBanners({ station, guide }: GuideBannersProps): ReactNode {
  const { access } = guide;
  return (
    <>
      {guide.blockedRoute || access.status === 'closed' ? (
        <OutageBanner station={station} guide={guide} />
      ) : (
        <AccessAlerts station={station} />
      )}
      {access.status === 'unconfirmed' && (
        <Banner
          tone="warning"
          icon="unknown"
          title={strings.access.doubts[access.doubt]}
        />
      )}
      {access.status === 'none' && (
        <Banner
          tone="neutral"
          icon="stairs"
          title={strings.access.street.none}
          body={text.noRoute}
        />
      )}
    </>
  );
}
