import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@/theme/tokens';

import { ListBody, type ListBodyProps } from './list-body';
import { Screen } from './screen';
import type { ScreenHeaderProps } from './screen-header';

interface ListLayoutProps<Item> extends ScreenHeaderProps, ListBodyProps<Item> {
  /** Controls that stay above the list, such as a search bar. */
  toolbar?: ReactNode;
}

export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

export function ListLayout<Item>({
  title,
  subtitle,
  headerLeading,
  headerStatus,
  headerActions,
  toolbar,
  ...listProps
}: ListLayoutProps<Item>): ReactElement {
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      headerLeading={headerLeading}
      headerStatus={headerStatus}
      headerActions={headerActions}
    >
      {toolbar ? <Toolbar>{toolbar}</Toolbar> : null}
      <ListBody {...listProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
