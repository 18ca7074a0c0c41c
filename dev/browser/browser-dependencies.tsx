import { ok } from 'neverthrow';
import type { ReactNode } from 'react';

import type { RequestConfirmation } from '@/core/feedback/confirmation';
import { FONT, MIN_TOUCH_TARGET, RADIUS, SPACE } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-palette';
import { formatLondonTime, parseLondonTime } from '@/core/time/london-time';
import type { DateTimeFieldProps } from '@/features/journeys/presentation/date-time-field';

import {
  createFakeLocationService,
  createFakeSwitch,
  TRAFALGAR_SQUARE,
} from '../fakes/device';
import { SvgStationMap } from './svg-station-map';

function formatInputValue(epochMs: number): string {
  return `${formatLondonTime(epochMs, 'isoDate')}T${formatLondonTime(epochMs, 'time')}`;
}

function BrowserDateTimeField({
  label,
  valueMs,
  minMs,
  maxMs,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={formatInputValue(valueMs)}
      min={formatInputValue(minMs)}
      max={formatInputValue(maxMs)}
      onChange={({ target }) =>
        target.value && onChange(parseLondonTime(`${target.value}:00`))
      }
      style={{
        minHeight: MIN_TOUCH_TARGET,
        paddingInline: SPACE.md,
        border: 0,
        borderRadius: RADIUS.button,
        font: `16px ${FONT.regular}`,
        color: palette.text,
        background: palette.background,
        colorScheme: palette.isDark ? 'dark' : 'light',
      }}
    />
  );
}

const requestBrowserConfirmation: RequestConfirmation = async ({
  title,
  message,
}) => window.confirm(`${title}\n\n${message}`);

export const BROWSER_DEPENDENCIES = {
  locationService: createFakeLocationService(ok(TRAFALGAR_SQUARE)),
  // A browser cannot tell whether a screen reader is running.
  screenReader: createFakeSwitch(false),
  requestConfirmation: requestBrowserConfirmation,
  StationMap: SvgStationMap,
  DateTimeField: BrowserDateTimeField,
};
