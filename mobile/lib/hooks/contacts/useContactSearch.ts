import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { type OwnNumber, ownNumberOf } from '@/lib/contacts/numbers';
import { type ContactSearch, searchContacts } from '@/lib/contacts/search';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { type Draft, useDraft } from '@/lib/hooks/forms/useDraft';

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
export function useContactSearch(): Write<OwnNumber, ContactSearch | 'denied'> {
  return useOnlineWrite(searchContacts, { invalidates: ['getContactMatching'] });
}
