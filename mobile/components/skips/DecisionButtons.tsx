import { skipRoutes } from '@fitness/core';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useDraft } from '@/lib/hooks/forms/useDraft';

const noteSchema = skipRoutes.decideSkip.body.pick({ note: true });

interface DecisionButtonsProps {
  canApprove: boolean;
  /** Hides the buttons and keeps the note, in case the decision fails. */
  hidden: boolean;
  onDecide: (decision: 'approved' | 'declined', note?: string | null) => void;
}

export function DecisionButtons({ canApprove, hidden, onDecide }: DecisionButtonsProps): ReactElement | null {
  const [isDeclining, setIsDeclining] = useState(false);
  const draft = useDraft(noteSchema, { note: '' });

  function decline(): void {
    const parsed = draft.check();
    if (parsed) onDecide('declined', parsed.note);
  }

  if (hidden) return null;
  if (!isDeclining) {
    return (
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Decline"
          variant="outline"
          onPress={() => setIsDeclining(true)}
          className="min-w-[40%] grow"
        />
        <Button
          label="Approve"
          icon={Check}
          disabled={!canApprove}
          onPress={() => onDecide('approved')}
          className="min-w-[40%] grow"
        />
      </View>
    );
  }
  return (
    <View className="gap-2">
      <TextField
        label="Note (optional)"
        multiline
        value={draft.values.note}
        error={draft.errors.note}
        onChangeText={(note) => draft.change({ note })}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button label="Not now" variant="outline" onPress={() => setIsDeclining(false)} className="grow" />
        <Button label="Decline request" variant="destructive" onPress={decline} className="grow" />
      </View>
    </View>
  );
}
