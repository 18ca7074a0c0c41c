import type { ReactNode } from 'react';

import { usePalette } from '../theme/use-palette';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Row } from './layout';
import { Touchable } from './touchable';

interface ExpandButtonProps {
  readonly label: string;
  readonly isExpanded: boolean;
  readonly onChange: (isExpanded: boolean) => void;
}

export function ExpandButton({
  label,
  isExpanded,
  onChange,
}: ExpandButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
    >
      <Row gap="xs">
        <AppText variant="detailStrong" isSecondary>
          {label}
        </AppText>
        <Icon
          name={isExpanded ? 'collapse' : 'expand'}
          size="sm"
          colour={palette.secondaryText}
        />
      </Row>
    </Touchable>
  );
}
