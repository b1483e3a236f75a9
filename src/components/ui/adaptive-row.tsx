import { Children, type ComponentProps, type ReactElement } from 'react';

import { useIsLargeText } from '@/theme/use-is-large-text';

import { Column, Row } from './flex';

/** A `Row` that gives each child a line of its own when the system's text is large. */
export function AdaptiveRow({
  gap = 'md',
  align = 'flex-start',
  children,
}: Pick<ComponentProps<typeof Row>, 'gap' | 'align' | 'children'>): ReactElement {
  const isLargeText = useIsLargeText();

  if (isLargeText)
    return <Column gap={gap}>{Children.map(children, (child) => child && <Row>{child}</Row>)}</Column>;

  return (
    <Row gap={gap} align={align}>
      {children}
    </Row>
  );
}
