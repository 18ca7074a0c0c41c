import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { strings } from '@/core/i18n/strings';

import type { PositionState } from './use-position';

interface PositionBannerProps {
  readonly state: PositionState;
  /** What the screen shows without a position. */
  readonly fallbackTitle: string;
}

export function PositionBanner({
  state,
  fallbackTitle,
}: PositionBannerProps): ReactNode {
  if (state.status === 'locating')
    return (
      <Banner tone="neutral" icon="locate" title={strings.common.locating} />
    );
  if (state.status !== 'failed') return null;
  return (
    <Banner
      tone="info"
      icon="locate"
      title={fallbackTitle}
      body={strings.common.locationErrors[state.error]}
      onPress={state.error === 'blocked' ? openSettings : undefined}
    />
  );
}
