import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconLabel } from '@/core/components/badge';
import { Column, Row } from '@/core/components/layout';
import { Touchable } from '@/core/components/touchable';
import { joinLabel } from '@/core/i18n/formatting';
import { routes } from '@/core/navigation/routes';
import { memoiseByValue } from '@/core/state/memoise-by-value';
import { RADIUS, SPACE } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-palette';
import type { LineStatus } from '@/features/live-data/domain/line-status';
import { LineBar } from '@/features/network/presentation/line-marks';
import { useNetwork } from '@/features/network/presentation/network-context';
import { formatLines } from '@/features/network/presentation/network-text';

import { formatSection, getStatusIndicator } from '../status-text';

interface StatusLineBarProps {
  readonly lineId: string;
  readonly status?: LineStatus;
}

export const StatusLineBar = memoiseByValue(function StatusLineBar({
  lineId,
  status,
}: StatusLineBarProps): ReactNode {
  const palette = usePalette();
  const network = useNetwork();
  const indicator = getStatusIndicator(status);
  const section = status && formatSection(network, status);
  return (
    <Touchable
      label={joinLabel(
        formatLines(network, [lineId]),
        indicator.label,
        section
      )}
      onPress={() => router.push(routes.toLine(lineId))}
      style={[
        styles.bar,
        { backgroundColor: palette.tones[indicator.tone].background },
      ]}
    >
      <LineBar lineId={lineId} shape="edge" />
      <Column fills style={styles.content}>
        <Row wraps spreads gap="xs">
          <AppText variant="bodyStrong">{network.getLine(lineId).name}</AppText>
          <IconLabel {...indicator} isStrong />
        </Row>
        {!!section && (
          <AppText variant="caption" isSecondary>
            {section}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  content: { padding: SPACE.md, justifyContent: 'center' },
});
