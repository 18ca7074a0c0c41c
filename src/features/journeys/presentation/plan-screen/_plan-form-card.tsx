import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Divider, ListCard } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/layout';
import { Footnote } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { SwitchRow } from '@/core/components/switch-row';
import { Touchable } from '@/core/components/touchable';
import { joinLabel } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { routes } from '@/core/navigation/routes';
import { SPACE } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-palette';
import { useNetwork } from '@/features/network/presentation/network-context';
import { useSettingsStore } from '@/features/settings/presentation/settings-store';

import type { Endpoint } from '../../domain/plan-form';
import { usePlanState, usePlanStore } from '../plan-store';
import { useAccessLevel } from '../use-plan';
import { PlanFieldError } from './_plan-field-error';
import { PlanTimeField } from './_plan-time-field';

const text = strings.journeys;

const ACCESS_LEVELS = ['platform', 'train'] as const;

function StationField({
  endpoint,
}: {
  readonly endpoint: Endpoint;
}): ReactNode {
  const station = useNetwork().findStation(
    usePlanState('form')[endpoint] ?? ''
  );
  const value = station?.name ?? text.chooseStation;
  return (
    <Touchable
      label={joinLabel(text.fields[endpoint], value)}
      onPress={() => router.push(routes.toStationPicker(endpoint))}
      style={styles.stationField}
    >
      <Row gap="md">
        <Icon name={endpoint === 'from' ? 'origin' : 'pin'} />
        <Column fills>
          <AppText variant="caption" isSecondary>
            {text.fields[endpoint]}
          </AppText>
          <AppText
            variant={station ? 'bodyStrong' : 'body'}
            isSecondary={!station}
          >
            {value}
          </AppText>
        </Column>
      </Row>
    </Touchable>
  );
}

export function PlanFormCard(): ReactNode {
  const palette = usePalette();
  const store = usePlanStore();
  const { updateSettings } = useSettingsStore();
  const { from, to } = usePlanState('form');
  const accessLevel = useAccessLevel();

  return (
    <ListCard>
      <Column>
        <Row>
          <Column fills>
            <StationField endpoint="from" />
            <Divider />
            <StationField endpoint="to" />
          </Column>
          <IconButton
            icon="swap"
            label={text.swap}
            background={palette.background}
            onPress={() => store.updateForm({ from: to, to: from })}
          />
        </Row>
        <PlanFieldError error="sameStation" />
      </Column>
      <PlanTimeField />
      <Column>
        <SwitchRow
          title={text.stepFree}
          leading={
            <Icon name="stepFree" colour={palette.tones.info.foreground} />
          }
          value={accessLevel !== undefined}
          onChange={(isStepFree) => {
            store.updateForm({ isStepFree });
            updateSettings({ lastPlanStepFree: isStepFree });
          }}
        />
        {accessLevel && (
          <Column gap="xs" style={styles.levels}>
            <SegmentedControl
              values={ACCESS_LEVELS}
              labels={text.levels}
              selectedValue={accessLevel}
              onChange={(lastPlanAccessLevel) => {
                store.updateForm({ isStepFree: true });
                updateSettings({ lastPlanAccessLevel });
              }}
            />
            <Footnote>{text.levelNotes[accessLevel]}</Footnote>
          </Column>
        )}
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  stationField: { paddingVertical: SPACE.sm },
  levels: { paddingBottom: SPACE.md },
});
