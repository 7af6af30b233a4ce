import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/text-field';
import type { NameDraft } from '@/lib/hooks/account/useNameDraft';

interface NameFieldProps {
  draft: NameDraft;
  onSubmit: () => void;
}

export function NameField({ draft, onSubmit }: NameFieldProps): ReactElement {
  return (
    <TextField
      label="Display name"
      hint="Other people see this name, never your e-mail address."
      value={draft.values.displayName}
      error={draft.errors.displayName}
      onChangeText={(displayName) => draft.change({ displayName })}
      onSubmitEditing={onSubmit}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      autoFocus
    />
  );
}
