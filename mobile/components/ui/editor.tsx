import { type ReactElement, type ReactNode, useEffect } from 'react';
import { errorTextOf } from '@/lib/api/errors';
import type { Write } from '@/lib/hooks/api/useOnlineWrite';
import { goBack } from '@/lib/navigation/go-back';
import { Button } from './button';
import { ExitGuard } from './exit-guard';
import { Notice } from './notice';
import { Screen } from './screen';

export type Saving = Pick<Write, 'isPending' | 'isSuccess' | 'error'>;

interface EditorProps {
  title: string;
  saveLabel?: string;
  changed: boolean;
  saving: Saving;
  /** What stops it being saved. Shown beside the button, which stays in view. */
  problem?: string;
  /** Closes the screen without a question. By default, once saved. */
  finished?: boolean;
  onSave: () => void;
  children: ReactNode;
}

/** A form screen. It closes once saved, and asks before any other way out would lose a change. */
export function Editor({
  title,
  saveLabel = 'Save',
  changed,
  saving,
  problem,
  finished = saving.isSuccess,
  onSave,
  children,
}: EditorProps): ReactElement {
  const error = problem ?? (saving.error && errorTextOf(saving.error));

  useEffect(() => {
    if (finished) goBack();
  }, [finished]);

  return (
    <Screen
      title={title}
      footer={
        <>
          {error ? <Notice tone="error" message={error} /> : null}
          <Button label={saveLabel} loading={saving.isPending} onPress={onSave} />
        </>
      }
    >
      {children}
      <ExitGuard
        active={changed && !finished}
        title="Discard your changes?"
        message="They have not been saved."
      />
    </Screen>
  );
}
