import type { ReactElement, ReactNode } from 'react';

import { type Action, Button } from '@/components/ui/button';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

import { Screen } from './screen';
import type { ScreenHeaderProps } from './screen-header';
import { ScrollBody } from './scroll-body';

interface EditorLayoutProps extends ScreenHeaderProps {
  isDirty: boolean;
  submitLabel?: string;
  /** May close the screen, until its promise settles, without the discard prompt. */
  onSubmit(): Promise<unknown>;
  /** Shown above the submit button, such as a total. */
  summary?: ReactNode;
  /** Shown below the form. As `onSubmit`, it may close the screen. */
  destructiveAction?: Action;
  children: ReactNode;
}

/** A form with one submit button, which asks before discarding edits. */
export function EditorLayout({
  isDirty,
  submitLabel = 'Save',
  onSubmit,
  summary,
  destructiveAction,
  children,
  ...headerProps
}: EditorLayoutProps): ReactElement {
  const runUnguarded = useDiscardGuard(isDirty);

  const footer = (
    <>
      {summary}
      <Button label={submitLabel} onPress={() => runUnguarded(onSubmit)} />
    </>
  );

  return (
    <Screen {...headerProps}>
      <ScrollBody footer={footer}>
        {children}
        {destructiveAction && (
          <Button
            {...destructiveAction}
            variant="destructiveLink"
            onPress={() => runUnguarded(destructiveAction.onPress)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
