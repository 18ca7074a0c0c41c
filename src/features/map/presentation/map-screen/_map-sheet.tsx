import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { ButtonGroup } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/layout';
import { Footnote } from '@/core/components/section';
import { joinCaption } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import { RADIUS, SPACE } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-palette';
import { LineBars } from '@/features/network/presentation/line-marks';
import { useNetwork } from '@/features/network/presentation/network-context';
import {
  formatZone,
  listLineNames,
} from '@/features/network/presentation/network-text';
import type { StationProps } from '@/features/network/presentation/with-station';
import { getAccessSummary } from '@/features/step-free/presentation/access-summary';
import { useStationAccess } from '@/features/step-free/presentation/use-access';
import { useLiftCheckTime } from '@/features/step-free/presentation/use-lift-check-time';

export function MapSheet({
  station,
  onClose,
}: StationProps & { readonly onClose: () => void }): ReactNode {
  const palette = usePalette();
  const network = useNetwork();
  const insets = useSafeAreaInsets();
  const summary = getAccessSummary(
    network,
    station,
    useStationAccess(station.id)
  );
  const checkTime = useLiftCheckTime();

  return (
    <BottomSheet
      accessible={false}
      enablePanDownToClose
      topInset={insets.top}
      onClose={onClose}
      backgroundStyle={{
        backgroundColor: palette.card,
        borderRadius: RADIUS.sheet,
        boxShadow: palette.shadow,
      }}
      handleIndicatorStyle={{ backgroundColor: palette.divider }}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        <Row>
          <Column fills gap="xs">
            <AppText role="heading" variant="cardTitle">
              {station.name}
            </AppText>
            <AppText variant="caption" isSecondary>
              {joinCaption(
                listLineNames(network, station.lineIds),
                formatZone(station)
              )}
            </AppText>
            <LineBars lineIds={station.lineIds} />
          </Column>
          <IconButton
            icon="close"
            label={strings.common.close}
            background={palette.background}
            onPress={onClose}
          />
        </Row>
        <Banner {...summary} />
        {checkTime && station.lifts.length > 0 && (
          <Footnote>{strings.map.liftsCheckedAt(checkTime)}</Footnote>
        )}
        <ButtonGroup
          buttons={[
            {
              label: strings.map.details,
              onPress: () => router.push(routes.toStation(station.id)),
            },
            {
              label: strings.arrivals.title,
              onPress: () => router.push(routes.toArrivals(station.id)),
            },
          ]}
        />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.lg,
  },
});
