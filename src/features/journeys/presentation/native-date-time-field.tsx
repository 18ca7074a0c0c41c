import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { ButtonGroup } from '@/core/components/button';
import { formatLondonTime } from '@/core/time/london-time';

import type { DateTimeFieldProps } from './date-time-field';

export function NativeDateTimeField({
  label,
  valueMs,
  minMs,
  maxMs,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const pickerProps = {
    value: new Date(valueMs),
    minimumDate: new Date(minMs),
    maximumDate: new Date(maxMs),
    timeZoneName: 'Europe/London',
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };
  if (Platform.OS === 'ios')
    return (
      <DateTimePicker
        {...pickerProps}
        mode="datetime"
        display="compact"
        locale="en-GB"
        accessibilityLabel={label}
      />
    );

  // Android has a dialog for the date and another for the time.
  const openDialog = (mode: 'date' | 'time'): void =>
    DateTimePickerAndroid.open({ ...pickerProps, mode, is24Hour: true });
  return (
    <ButtonGroup
      buttons={[
        {
          label: formatLondonTime(valueMs, 'day'),
          icon: 'calendar',
          isSecondary: true,
          onPress: () => openDialog('date'),
        },
        {
          label: formatLondonTime(valueMs, 'time'),
          icon: 'clock',
          onPress: () => openDialog('time'),
        },
      ]}
    />
  );
}
