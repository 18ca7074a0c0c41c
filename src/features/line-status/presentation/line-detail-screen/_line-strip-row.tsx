import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Touchable } from '@/core/components/touchable';
import { joinLabel } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import { memoiseByValue } from '@/core/state/memoise-by-value';
import { ICON_SIZE, RADIUS, SPACE } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-palette';
import { getLinePlatforms } from '@/features/network/domain/platforms';
import { LineBars } from '@/features/network/presentation/line-marks';
import { useNetwork } from '@/features/network/presentation/network-context';
import { formatLines } from '@/features/network/presentation/network-text';
import { getStationIndicator } from '@/features/step-free/presentation/indicators';
import { useStationAccess } from '@/features/step-free/presentation/use-access';

import type { StripStop } from '../../domain/line-strip';
import { getStatusIndicator } from '../status-text';
import { LineTrack, TRACK_COLUMN_WIDTH } from './_line-track';

const text = strings.lineStatus;

interface LineStripRowProps {
  readonly lineId: string;
  readonly stop: StripStop;
}

export const LineStripRow = memoiseByValue(function LineStripRow({
  lineId,
  stop,
}: LineStripRowProps): ReactNode {
  const palette = usePalette();
  const network = useNetwork();
  const station = network.getStation(stop.stationId);
  const access = getStationIndicator(
    station,
    useStationAccess(station.id).conditions,
    getLinePlatforms(station, lineId)
  );
  const otherLineIds = station.lineIds.filter((id) => id !== lineId);
  const { segmentAbove, segmentBelow, junctionStationIds } = stop;
  const disruption =
    segmentBelow?.status && getStatusIndicator(segmentBelow.status);
  const startsDisruption =
    segmentAbove?.status?.severity !== segmentBelow?.status?.severity;
  const junction =
    junctionStationIds.length > 0 &&
    text.junction(junctionStationIds.map((id) => network.getStation(id).name));
  const note = stop.loopPart === 'end' ? text.loopEnd : junction;

  return (
    <Touchable
      label={joinLabel(
        station.name,
        access.label,
        otherLineIds.length > 0 &&
          text.changeFor(formatLines(network, otherLineIds)),
        note,
        disruption && text.toNextStation(disruption.label)
      )}
      onPress={() => router.push(routes.toStation(station.id))}
      style={[
        styles.row,
        { backgroundColor: palette.card },
        !segmentAbove && styles.firstRow,
        !segmentBelow && styles.lastRow,
      ]}
    >
      <LineTrack
        line={network.getLine(lineId)}
        stop={stop}
        isInterchange={otherLineIds.length > 0}
      />
      <Column fills style={styles.names}>
        <Row wraps spreads gap="xs">
          <AppText variant={otherLineIds.length > 0 ? 'bodyStrong' : 'body'}>
            {station.name}
          </AppText>
          {otherLineIds.length > 0 && (
            <View style={styles.interchangeBars}>
              <LineBars lineIds={otherLineIds} />
            </View>
          )}
        </Row>
        {note && (
          <AppText variant="caption" isSecondary>
            {note}
          </AppText>
        )}
        {disruption && startsDisruption && (
          <AppText
            variant="caption"
            colour={palette.tones[disruption.tone].foreground}
          >
            {text.fromHere(disruption.label)}
          </AppText>
        )}
      </Column>
      <View style={styles.access}>
        {access.icon !== 'stairs' && (
          <Icon
            name={access.icon}
            colour={palette.tones[access.tone].foreground}
          />
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 52,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  names: { marginLeft: TRACK_COLUMN_WIDTH, paddingVertical: SPACE.sm },
  interchangeBars: { maxWidth: 48 },
  access: { width: ICON_SIZE.md, marginRight: SPACE.lg },
});
