import { type ReactNode, useState } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/core/components/app-text';
import { ListCard } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { ScrollContent } from '@/core/components/screen';
import { HeaderBar } from '@/core/components/screen-header';
import { AMBER, INK, LIGHT_PALETTE } from '@/core/theme/palette';

import { SCENARIO_CONTROL_HEIGHT } from './scenarios/control-height';
import { type Scenario, SCENARIOS } from './scenarios/scenarios';

interface ScenarioControlProps {
  readonly scenario: Scenario;
  readonly onSelect: (scenario: Scenario) => void;
}

/** A strip below the app that opens the scenario list. */
export function ScenarioControl({
  scenario,
  onSelect,
}: ScenarioControlProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        style={[
          styles.strip,
          {
            height: SCENARIO_CONTROL_HEIGHT + insets.bottom,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <AppText variant="tab" colour={AMBER} allowFontScaling={false}>
          {scenario.isLive
            ? 'Live TfL data'
            : `Simulated data · ${scenario.id}`}
        </AppText>
      </Pressable>
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <Column fills style={[styles.list, { paddingTop: insets.top }]}>
          <HeaderBar>
            <Column fills>
              <AppText role="heading" variant="screenTitle">
                Scenarios
              </AppText>
            </Column>
            <IconButton
              icon="close"
              label="Close"
              onPress={() => setIsOpen(false)}
            />
          </HeaderBar>
          <ScrollContent>
            <ListCard>
              {SCENARIOS.map((option) => (
                <ListRow
                  key={option.id}
                  title={option.id}
                  subtitle={option.description}
                  trailing={option === scenario && <Icon name="check" />}
                  onPress={() => {
                    setIsOpen(false);
                    onSelect(option);
                  }}
                />
              ))}
            </ListCard>
          </ScrollContent>
        </Column>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: INK,
  },
  list: { backgroundColor: LIGHT_PALETTE.background },
});
