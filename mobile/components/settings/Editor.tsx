import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { Screen, goBack } from '@/components/ui/screen';
import { messageOf } from '@/lib/api/errors';
import type { Saving } from '@/lib/hooks/useSave';
import { useBrowserExit } from './useBrowserExit';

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
  const error = problem ?? (saving.error && messageOf(saving.error));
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
