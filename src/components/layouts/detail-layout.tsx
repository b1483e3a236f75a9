import type { ReactElement, ReactNode } from 'react';

import { QueryContent, type QueryState } from './query-content';
import { Screen } from './screen';
import type { ScreenHeaderProps } from './screen-header';
import { ScrollBody } from './scroll-body';

interface DetailLayoutProps<Data> extends ScreenHeaderProps {
  query: QueryState<Data>;
  renderFooter?(data: Data): ReactNode;
  children(data: Data): ReactNode;
}

/** One record as a stack of cards. */
export function DetailLayout<Data>({
  query,
  renderFooter,
  children,
  ...headerProps
}: DetailLayoutProps<Data>): ReactElement {
  return (
    <Screen {...headerProps}>
      <QueryContent query={query}>
        {(data) => <ScrollBody footer={renderFooter?.(data)}>{children(data)}</ScrollBody>}
      </QueryContent>
    </Screen>
  );
}
