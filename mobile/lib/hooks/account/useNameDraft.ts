import { nameField } from '@fitness/core';
import { z } from 'zod';
import { type Draft, useDraft } from '@/lib/hooks/forms/useDraft';

const nameSchema = z.object({ displayName: nameField });

export type NameDraft = Draft<z.infer<typeof nameSchema>>;

export function useNameDraft(initial: NameDraft['values']): NameDraft {
  return useDraft(nameSchema, initial);
}
