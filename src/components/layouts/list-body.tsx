import { FlashList } from '@shopify/flash-list';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Action } from '@/components/ui/button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/floating-button';
import { CONTENT_COLUMN, SPACING } from '@/theme/tokens';

import { QueryContent, type QueryState } from './query-content';
import { useBottomInset } from './use-bottom-inset';

interface ListQuery<Item> extends QueryState<readonly Item[]> {
  hasNextPage?: boolean;
  fetchNextPage?(options: { cancelRefetch: boolean }): unknown;
}

export interface ListBodyProps<Item> {
  /** From `usePagedQuery`, or from `useServiceQuery` for a bounded list. */
  query: ListQuery<Item>;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Distinguishes rows with different layouts, such as section titles, for recycling. */
  getItemType?(item: Item): string;
  emptyState: EmptyStateProps;
  /** Cards that scroll above the rows. */
  listHeader?: ReactNode;
  /** A floating button. While the list is empty, `emptyState.action` replaces it. */
  createAction?: Action;
}

/** A virtualized list with its loading, error and empty states. */
export function ListBody<Item>({
  query,
  getKey,
  renderItem,
  getItemType,
  emptyState,
  listHeader,
  createAction,
}: ListBodyProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  // The keyboard overlaps the screen, and would cover the action of a search without results.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const header = listHeader ? <View style={styles.row}>{listHeader}</View> : null;
  const emptyAction =
    createAction && emptyState.action ? { icon: IconPlus, ...emptyState.action } : emptyState.action;

  function loadNextPage(): void {
    if (query.hasNextPage) query.fetchNextPage?.({ cancelRefetch: false });
  }

  function renderItems(items: readonly Item[]): ReactElement {
    if (items.length === 0) {
      return (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.emptyContent, { paddingBottom: keyboardHeight }]}
        >
          {header}
          <EmptyState {...emptyState} action={emptyAction} />
        </ScrollView>
      );
    }

    return (
      <>
        <FlashList
          data={items}
          keyExtractor={getKey}
          getItemType={getItemType}
          renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
          ListHeaderComponent={header}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          // Anchoring would scroll a new first row, or the top of new search results, out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            paddingTop: SPACING.lg,
            paddingBottom: createAction ? FLOATING_BUTTON_CLEARANCE : SPACING.xs,
          }}
        />
        {createAction && <FloatingButton {...createAction} />}
      </>
    );
  }

  return (
    <View style={[styles.body, { marginBottom: bottomInset }]}>
      <QueryContent query={query}>{renderItems}</QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  row: { ...CONTENT_COLUMN, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  emptyContent: { flexGrow: 1, paddingTop: SPACING.lg },
});
