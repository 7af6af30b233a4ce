import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';
import { useBrowserExit } from '@/lib/hooks/navigation/useBrowserExit';
import { ConfirmDialog, type Question } from './confirm-dialog';

/** While `active`, asks before any way out of the screen. */
export function ExitGuard({
  active,
  ...question
}: { active: boolean } & Pick<Question, 'title' | 'message'>): ReactElement {
  const navigation = useNavigation();
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);
  const [discarded, setDiscarded] = useState(false);
  const guarded = active && !discarded;
  usePreventRemove(guarded, ({ data }) => setHeldExit(data.action));
  useBrowserExit(guarded, () => setHeldExit({ type: 'GO_BACK' }));

  useEffect(() => {
    if (discarded && heldExit) navigation.dispatch(heldExit);
  }, [discarded, heldExit, navigation]);

  return (
    <ConfirmDialog
      {...question}
      open={heldExit !== null && !discarded}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={() => setDiscarded(true)}
      onClose={() => setHeldExit(null)}
    />
  );
}
