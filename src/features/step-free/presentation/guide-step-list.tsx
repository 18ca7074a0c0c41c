import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Icon, type IconName } from '@/core/components/icon';
import { Flow, Row } from '@/core/components/layout';
import {
  TIMELINE_MARKER_SIZE,
  TimelineItem,
} from '@/core/components/timeline-item';
import { joinCaption, joinLabel } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { RADIUS } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-palette';

import type { GuideStep } from '../domain/guides/guide-steps';
import { getLiftStatus } from '../domain/station-access';
import type { StationConditions } from '../domain/station-conditions';
import { LIFT_INDICATORS } from './indicators';

const STEP_ICONS: Readonly<Record<GuideStep['kind'], IconName>> = {
  entrance: 'entrance',
  platform: 'train',
  passage: 'ahead',
  ramp: 'ramp',
  lift: 'lift',
  stairs: 'stairs',
  escalator: 'escalator',
};

interface GuideStepListProps {
  readonly steps: readonly GuideStep[];
  readonly conditions: StationConditions;
  readonly showsMinutes?: boolean;
}

export function GuideStepList({
  steps,
  conditions,
  showsMinutes,
}: GuideStepListProps): ReactNode {
  const palette = usePalette();
  return (
    <Card style={styles.card}>
      {steps.map((step) => {
        const liftStatus = step.liftId
          ? getLiftStatus(conditions, step.liftId)
          : undefined;
        const indicator = liftStatus && LIFT_INDICATORS[liftStatus];
        const liftColours =
          liftStatus === 'out' ? palette.alert : palette.primary;
        const { foreground, background } =
          step.kind === 'lift' ? liftColours : palette.tones.neutral;
        const detail = joinCaption(
          step.detail,
          showsMinutes &&
            step.minutes !== undefined &&
            strings.common.aboutMinutes(step.minutes)
        );
        // Separate texts, so that a line never breaks at a hyphen of the lift id.
        const captions = [detail, step.liftId].filter(Boolean);
        return (
          <TimelineItem
            key={step.order}
            accessible
            aria-label={joinLabel(
              strings.guides.stepLabel(step.order),
              step.text,
              joinCaption(...captions),
              indicator?.label
            )}
            isLast={step.order === steps.length}
            marker={
              <View style={[styles.marker, { backgroundColor: background }]}>
                <Icon name={STEP_ICONS[step.kind]} colour={foreground} />
              </View>
            }
          >
            <Row spreads style={captions.length === 0 && styles.singleLine}>
              <AppText variant="bodyStrong">
                {step.order}. {step.text}
              </AppText>
              {indicator && (
                <Icon
                  name={indicator.icon}
                  colour={palette.tones[indicator.tone].foreground}
                />
              )}
            </Row>
            <Flow>
              {captions.map((caption) => (
                <AppText key={caption} variant="caption" isSecondary>
                  {caption}
                </AppText>
              ))}
            </Flow>
          </TimelineItem>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  marker: {
    width: TIMELINE_MARKER_SIZE,
    height: TIMELINE_MARKER_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  singleLine: { minHeight: TIMELINE_MARKER_SIZE },
});
