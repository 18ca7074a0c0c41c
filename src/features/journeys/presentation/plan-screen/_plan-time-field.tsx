import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { Footnote } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { strings } from '@/core/i18n/strings';
import { SPACE } from '@/core/theme/tokens';
import { useClockValue } from '@/core/time/clock';
import { MINUTE_MS } from '@/core/time/durations';
import { formatLondonTime } from '@/core/time/london-time';

import { MAX_ADVANCE_MS } from '../../domain/plan-form';
import { type DateTimeFieldProps, useDateTimeField } from '../date-time-field';
import { usePlanState, usePlanStore } from '../plan-store';
import { PlanFieldError } from './_plan-field-error';

const text = strings.journeys;

const TIME_MODES = ['now', 'departing', 'arriving'] as const;

function getMinuteStartMs(epochMs: number): number {
  return epochMs - (epochMs % MINUTE_MS);
}

function TimePicker(
  props: Pick<DateTimeFieldProps, 'valueMs' | 'onChange'>
): ReactNode {
  const { DateTimeField } = useDateTimeField();
  const minMs = useClockValue(getMinuteStartMs);
  return (
    <>
      <Footnote>{text.dateAndTime}</Footnote>
      <DateTimeField
        {...props}
        label={text.dateAndTime}
        minMs={minMs}
        maxMs={minMs + MAX_ADVANCE_MS}
      />
    </>
  );
}

export function PlanTimeField(): ReactNode {
  const { updateForm } = usePlanStore();
  const { time } = usePlanState('form');
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Column>
      <ListRow
        title={
          time
            ? text.timeSummaries[time.timeIs](
                formatLondonTime(time.timeMs, 'dayAndTime')
              )
            : text.departNow
        }
        leading={<Icon name="clock" />}
        trailingIcon={isExpanded ? 'collapse' : 'expand'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column gap="sm" style={styles.options}>
          <SegmentedControl
            values={TIME_MODES}
            labels={text.timeModes}
            selectedValue={time?.timeIs ?? 'now'}
            onChange={(timeIs) =>
              updateForm({
                time:
                  timeIs === 'now'
                    ? undefined
                    : {
                        timeIs,
                        timeMs: time?.timeMs ?? getMinuteStartMs(Date.now()),
                      },
              })
            }
          />
          {time && (
            <TimePicker
              valueMs={time.timeMs}
              onChange={(timeMs) => updateForm({ time: { ...time, timeMs } })}
            />
          )}
        </Column>
      )}
      <PlanFieldError error="timeOutOfRange" />
    </Column>
  );
}

const styles = StyleSheet.create({ options: { paddingBottom: SPACE.md } });
