import { type ReactNode, useState } from 'react';

import { deduplicate } from '@/core/collections/collections';
import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { ExpandButton } from '@/core/components/expand-button';
import { IconCircle } from '@/core/components/icon-circle';
import { Column, Row } from '@/core/components/layout';
import { TimelineItem } from '@/core/components/timeline-item';
import { capitalise, formatList, joinCaption } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { memoiseByValue } from '@/core/state/memoise-by-value';
import { usePalette } from '@/core/theme/use-palette';
import type { Network } from '@/features/network/domain/network';
import { getOutlineColour } from '@/features/network/presentation/line-colour';
import { useNetwork } from '@/features/network/presentation/network-context';
import { formatBoarding } from '@/features/step-free/presentation/boarding-text';

import type { JourneyLeg, TrainCall } from '../../domain/journey';
import { formatTimeRange } from '../journey-text';
import { LEG_ICONS, LegTag } from '../leg-tag';

const text = strings.journeys.detail;

/** Returns "Northbound · Platform 1 or 2". */
function formatDeparturePlatforms(
  network: Network,
  { platformIds }: TrainCall
): string {
  const platforms = platformIds.map(network.getPlatform);
  if (platforms.length === 0) return text.platformUnknown;
  const [direction = '', ...otherDirections] = deduplicate(
    platforms.flatMap((platform) => platform.direction ?? [])
  );
  return joinCaption(
    otherDirections.length === 0 && capitalise(direction),
    text.platforms(
      formatList(
        platforms.map(({ number }) => number),
        'or'
      )
    )
  );
}

interface JourneyLegItemProps {
  readonly leg: JourneyLeg;
  readonly isLast: boolean;
}

export const JourneyLegItem = memoiseByValue(function JourneyLegItem({
  leg,
  isLast,
}: JourneyLegItemProps): ReactNode {
  const palette = usePalette();
  const network = useNetwork();
  const [isExpanded, setIsExpanded] = useState(false);
  const { departure, arrival, departureMs, arrivalMs, stops } = leg;
  const line = network.findLine(leg.lineId ?? '');
  const captions = [
    text.between(leg.fromName, leg.toName),
    departure?.boarding &&
      text.boarding(
        formatBoarding(departure.boarding.service, departure.boarding.kind)
      ),
    arrival?.boarding &&
      text.alighting(
        formatBoarding(arrival.boarding.service, arrival.boarding.kind)
      ),
  ].filter(Boolean);

  return (
    <TimelineItem
      isLast={isLast}
      marker={<IconCircle icon={LEG_ICONS[leg.mode]} />}
      solidLine={
        line && {
          colour: line.colour,
          outlineColour: getOutlineColour(line, palette),
        }
      }
    >
      <Column gap="xs">
        <Row wraps spreads>
          <LegTag leg={leg} />
          <AppText variant="captionStrong">
            {joinCaption(
              departureMs !== undefined &&
                arrivalMs !== undefined &&
                formatTimeRange({ departureMs, arrivalMs }),
              strings.common.minutes(leg.minutes)
            )}
          </AppText>
        </Row>
        {!!leg.towards && (
          <AppText variant="bodyStrong">{text.towards(leg.towards)}</AppText>
        )}
        {departure && (
          <AppText variant="detail">
            {formatDeparturePlatforms(network, departure)}
          </AppText>
        )}
        {captions.map((caption) => (
          <AppText key={caption} variant="caption" isSecondary>
            {caption}
          </AppText>
        ))}
        {leg.currentDisruptions.map((body) => (
          <Banner
            key={body}
            tone="warning"
            icon="warning"
            title={text.disruption}
            body={body}
          />
        ))}
      </Column>
      {leg.mode !== 'walking' && stops.length > 0 && (
        <ExpandButton
          label={text.stopCount(stops.length)}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
      {isExpanded &&
        stops.map((stop, index) => (
          <AppText key={index} variant="detail">
            {stop.name}
          </AppText>
        ))}
    </TimelineItem>
  );
});
