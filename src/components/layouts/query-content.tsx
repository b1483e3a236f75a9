import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/flex';
import { getUserMessage } from '@/domain/errors';
import { useTheme } from '@/theme/use-theme';

import { Screen } from './screen';
import type { ScreenHeaderProps } from './screen-header';

/** The part of a TanStack Query result that layouts read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Renders the loading or error state of `query`, or `children` with its data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactElement {
  const { colors } = useTheme();

  if (query.error) {
    return (
      <EmptyState
        icon={IconAlertTriangle}
        title="Couldn’t load this"
        message={getUserMessage(query.error, 'Nothing was changed.')}
        action={{ label: 'Try again', onPress: () => query.refetch() }}
      />
    );
  }

  if (query.data === undefined) {
    return (
      <Column fill justify="center">
        <ActivityIndicator accessibilityLabel="Loading" size="large" color={colors.primaryText} />
      </Column>
    );
  }

  return <>{children(query.data)}</>;
}

/** Loads the data that a form or wizard starts from. `children` renders the whole screen once it is there. */
export function QueryScreen<Data>({
  query,
  children,
  ...headerProps
}: QueryContentProps<Data> & ScreenHeaderProps): ReactElement {
  // A failed refetch must not unmount a form and lose what was typed.
  if (query.data !== undefined) return <>{children(query.data)}</>;

  return (
    <Screen {...headerProps}>
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
