import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { strings } from '../i18n/strings';
import { MIN_TOUCH_TARGET, RADIUS, SPACE, TYPOGRAPHY } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row } from './layout';

interface SearchInputProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onSubmitEditing'
> {
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (value: string) => void;
}

export function SearchInput({
  label,
  ...inputProps
}: SearchInputProps): ReactNode {
  const palette = usePalette();
  return (
    <Row style={[styles.field, { backgroundColor: palette.card }]}>
      <Icon name="search" colour={palette.secondaryText} />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: palette.text }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          label={strings.common.clearText}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: SPACE.lg, borderRadius: RADIUS.sheet },
  input: {
    flex: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
