import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { errorTextOf } from '@/lib/api/errors';
import type { Write } from '@/lib/hooks/api/useOnlineWrite';
import { useBrowserExit } from '@/lib/hooks/navigation/useBrowserExit';
import { goBack } from '@/lib/navigation/go-back';
import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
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
  const navigation = useNavigation();
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);
  const [discarded, setDiscarded] = useState(false);
  const error = problem ?? (saving.error && errorTextOf(saving.error));
  const guarded = changed && !finished && !discarded;
  usePreventRemove(guarded, ({ data }) => setHeldExit(data.action));
  useBrowserExit(guarded, () => setHeldExit({ type: 'GO_BACK' }));

  useEffect(() => {
    if (discarded && heldExit) navigation.dispatch(heldExit);
  }, [discarded, heldExit, navigation]);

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
      <ConfirmDialog
        open={heldExit !== null && !discarded}
        title="Discard your changes?"
        message="They have not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={() => setDiscarded(true)}
        onClose={() => setHeldExit(null)}
      />
    </Screen>
  );
}
