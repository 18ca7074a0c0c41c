import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { strings } from '../i18n/strings';
import { routes } from '../navigation/routes';
import {
  MAX_HEADER_TITLE_SCALE,
  SPACE,
  type TextVariant,
} from '../theme/tokens';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton(): ReactNode {
  return (
    <IconButton icon="back" label={strings.common.back} onPress={goBack} />
  );
}

export function SearchButton(): ReactNode {
  return (
    <IconButton
      icon="search"
      label={strings.common.searchStations}
      onPress={() => router.push(routes.search)}
    />
  );
}

export function HeaderBar({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  return <Row style={styles.bar}>{children}</Row>;
}

interface HeaderProps {
  readonly title?: string;
  readonly subtitle?: ReactNode;
}

interface DetailHeaderProps extends HeaderProps {
  /** For a screen that is not a list and needs the width for its title. */
  readonly hidesSearch?: boolean;
  /** Buttons after the search button. */
  readonly actions?: ReactNode;
}

export function HeaderTitles({
  title,
  subtitle,
  variant,
}: HeaderProps & { readonly variant: TextVariant }): ReactNode {
  return (
    <>
      {!!title && (
        <AppText
          role="heading"
          variant={variant}
          testID="header-title"
          maxFontSizeMultiplier={MAX_HEADER_TITLE_SCALE}
        >
          {title}
        </AppText>
      )}
      {!!subtitle && (
        <AppText variant="caption" isSecondary>
          {subtitle}
        </AppText>
      )}
    </>
  );
}

/** The header of the first screen of a tab. */
export function TabHeader(titles: HeaderProps): ReactNode {
  return (
    <Row wraps style={[styles.bar, styles.tabBar]}>
      <Column style={styles.tabTitle}>
        <HeaderTitles {...titles} variant="screenTitle" />
      </Column>
      <SearchButton />
    </Row>
  );
}

/** The header of a pushed screen. */
export function DetailHeader({
  title,
  subtitle,
  actions,
  hidesSearch,
}: DetailHeaderProps): ReactNode {
  return (
    <HeaderBar>
      <BackButton />
      <Column fills style={styles.detailTitle}>
        <HeaderTitles title={title} subtitle={subtitle} variant="cardTitle" />
      </Column>
      {!hidesSearch && <SearchButton />}
      {actions}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
  tabBar: { justifyContent: 'flex-end' },
  tabTitle: { flexGrow: 1, flexShrink: 1 },
  detailTitle: { paddingLeft: SPACE.xs },
});
