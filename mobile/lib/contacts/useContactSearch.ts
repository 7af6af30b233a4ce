import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { type Draft, useDraft } from '@/lib/hooks/useDraft';
import { refresh } from '@/lib/query/client';
import { type OwnNumber, ownNumberOf } from './numbers';
import { type ContactSearch, searchContacts } from './search';

const ownNumberSchema = z.object({
  own: z
    .string()
    .transform((typed) => ownNumberOf(typed, getLocales()[0].regionCode))
    .pipe(z.custom<OwnNumber>(Boolean, 'Enter your whole number, starting with + and your country code.')),
});

export function useOwnNumberDraft(): Draft<{ own: string }, { own: OwnNumber }> {
  return useDraft(ownNumberSchema, { own: '' });
}

/** Its result holds address-book names, so it is not a query: those are stored. */
export function useContactSearch(): UseMutationResult<ContactSearch | 'denied', Error, OwnNumber> {
  return useMutation({ mutationFn: searchContacts, onSuccess: () => refresh(['getContactMatching']) });
}
