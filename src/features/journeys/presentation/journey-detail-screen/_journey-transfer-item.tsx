import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { IconLabel } from '@/core/components/badge';
import { IconCircle } from '@/core/components/icon-circle';
import { TimelineItem } from '@/core/components/timeline-item';
import { Touchable } from '@/core/components/touchable';
import { joinLabel } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import { memoiseByValue } from '@/core/state/memoise-by-value';
import { formatPlatformNumbers } from '@/features/network/domain/names';
import { useNetwork } from '@/features/network/presentation/network-context';
import { getRouteId } from '@/features/step-free/domain/guides/route-id';
import { getEndPlatforms } from '@/features/step-free/domain/route-access';
import { RestrictionList } from '@/features/step-free/presentation/restriction-list';

import { isBlocking, type Transfer } from '../../domain/journey';

const text = strings.journeys.detail;

interface JourneyTransferItemProps {
  readonly transfer: Transfer;
  readonly isLast?: boolean;
}

export const JourneyTransferItem = memoiseByValue(function JourneyTransferItem({
  transfer,
  isLast,
}: JourneyTransferItemProps): ReactNode {
  const network = useNetwork();
  const station = network.getStation(transfer.stationId);
  const { kind, reason, liftIds } = transfer;
  const title = text.transfers[kind](station.name);
  const guideRoutes = transfer.routes.filter(({ from, to }) => from !== to);
  const issueTone = reason && isBlocking(reason) ? 'error' : 'warning';
  const summary =
    guideRoutes.length === 0 && !reason
      ? text.samePlatform
      : liftIds.map((id) => network.getLift(id).name).join(', ');

  return (
    <TimelineItem
      isLast={isLast}
      marker={
        <IconCircle
          icon={kind === 'change' ? 'change' : 'entrance'}
          tone={reason ? issueTone : 'info'}
        />
      }
    >
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {!!summary && (
        <AppText variant="caption" isSecondary>
          {summary}
        </AppText>
      )}
      {reason && (
        <IconLabel
          tone={issueTone}
          icon={issueTone}
          label={strings.journeys.issues[reason](station.name)}
        />
      )}
      {transfer.isDetour && (
        <IconLabel
          tone="warning"
          icon="warning"
          label={strings.journeys.detour(station.name)}
        />
      )}
      <RestrictionList restrictions={transfer.restrictions} />
      {guideRoutes.map((ends) => {
        const label = joinLabel(
          text.liftGuide,
          guideRoutes.length > 1 &&
            formatPlatformNumbers(getEndPlatforms(station, ends))
        );
        return (
          <Touchable
            key={label}
            role="link"
            label={joinLabel(label, title)}
            onPress={() =>
              router.push(
                routes.toLiftGuide(station.id, getRouteId(station, ends))
              )
            }
          >
            <IconLabel tone="info" icon="lift" label={label} isStrong />
          </Touchable>
        );
      })}
    </TimelineItem>
  );
});
