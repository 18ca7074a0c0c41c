import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Line as SvgLine,
  type LineProps,
  Rect,
  type RectProps,
} from 'react-native-svg';

import { isDefined } from '@/core/collections/collections';
import { usePalette } from '@/core/theme/use-palette';
import { getSeverity } from '@/features/live-data/domain/severity';
import type { Line } from '@/features/network/domain/line';
import { getOutlineColour } from '@/features/network/presentation/line-colour';

import type { StripSegment, StripStop } from '../../domain/line-strip';
import { getStatusIndicator } from '../status-text';

export const TRACK_COLUMN_WIDTH = 62;

const TRACK_X = 38;
const SIDE_TRACK_X = 16;
const TRACK_WIDTH = 7;
const SHADE_WIDTH = 28;

interface RailProps extends LineProps {
  readonly line: Line;
}

function Rail({ line, ...geometry }: RailProps): ReactNode {
  const palette = usePalette();
  return (
    <>
      <SvgLine
        {...geometry}
        stroke={getOutlineColour(line, palette)}
        strokeWidth={TRACK_WIDTH + 1}
      />
      <SvgLine
        {...geometry}
        stroke={line.colour}
        strokeWidth={TRACK_WIDTH - 1}
      />
      {line.mode === 'overground' && (
        <SvgLine {...geometry} stroke={palette.card} strokeWidth={2} />
      )}
    </>
  );
}

function Shade({
  status,
  ...geometry
}: RectProps & {
  readonly status: NonNullable<StripSegment['status']>;
}): ReactNode {
  const { background } = usePalette().tones[getStatusIndicator(status).tone];
  return <Rect {...geometry} fill={background} />;
}

interface HalfSegmentProps {
  readonly line: Line;
  readonly segment: StripSegment;
  readonly y1: string;
  readonly y2: string;
}

/** The half of a segment that lies in this row. A closed segment is dashed. */
function HalfSegment({
  line,
  segment: { status },
  y1,
  y2,
}: HalfSegmentProps): ReactNode {
  return (
    <>
      {status && (
        <Shade
          status={status}
          x={TRACK_X - SHADE_WIDTH / 2}
          y={y1}
          width={SHADE_WIDTH}
          height="50%"
        />
      )}
      <Rail
        line={line}
        x1={TRACK_X}
        x2={TRACK_X}
        y1={y1}
        y2={y2}
        strokeDasharray={
          status && getSeverity(status.severity).closes ? '4 5' : undefined
        }
      />
    </>
  );
}

interface LineTrackProps {
  readonly line: Line;
  readonly stop: StripStop;
  readonly isInterchange: boolean;
}

export function LineTrack({
  line,
  stop,
  isInterchange,
}: LineTrackProps): ReactNode {
  const palette = usePalette();
  const { segmentAbove, segmentBelow, loopPart, junctionStationIds } = stop;
  const statuses = [segmentAbove, segmentBelow]
    .filter(isDefined)
    .map(({ status }) => status);
  // A station at the edge of a section is still served from its other side.
  const rowStatus = statuses.every(isDefined) ? statuses[0] : undefined;
  const isLoopEnd = loopPart === 'start' || loopPart === 'end';
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {rowStatus && <Shade status={rowStatus} width="100%" height="100%" />}
        {segmentAbove && (
          <HalfSegment line={line} segment={segmentAbove} y1="0%" y2="50%" />
        )}
        {segmentBelow && (
          <HalfSegment line={line} segment={segmentBelow} y1="50%" y2="100%" />
        )}
        {loopPart && (
          <Rail
            line={line}
            x1={SIDE_TRACK_X}
            x2={SIDE_TRACK_X}
            y1={loopPart === 'start' ? '50%' : '0%'}
            y2={loopPart === 'end' ? '50%' : '100%'}
          />
        )}
        {(isLoopEnd || (!loopPart && junctionStationIds.length > 0)) && (
          <Rail
            line={line}
            x1={SIDE_TRACK_X}
            x2={TRACK_X}
            y1="50%"
            y2="50%"
            strokeLinecap="round"
          />
        )}
        <Circle
          cx={TRACK_X}
          cy="50%"
          r={isInterchange ? 8 : 6}
          fill={palette.card}
          stroke={
            isInterchange ? palette.text : getOutlineColour(line, palette)
          }
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}
