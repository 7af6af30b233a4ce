import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/text-field';
import { errorTextOf } from '@/lib/api/errors';
import type { Draft } from '@/lib/hooks/forms/useDraft';

interface GroupNameFieldProps {
  draft: Draft<{ name: string }>;
  hint: string;
  /** Why the last try to save it failed. */
  failure: Error | null;
  onSubmit: () => void;
}

export function GroupNameField({ draft, hint, failure, onSubmit }: GroupNameFieldProps): ReactElement {
  return (
    <TextField
      label="Group name"
      hint={hint}
      value={draft.values.name}
      onChangeText={(name) => draft.change({ name })}
      onSubmitEditing={onSubmit}
      autoCapitalize="words"
      error={draft.errors.name ?? (failure && errorTextOf(failure))}
    />
  );
}
