import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactElement } from 'react';
import { AccessProblem } from '@/components/ui/access-problem';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { errorTextOf } from '@/lib/api/errors';
import { remedyFor } from '@/lib/device/access';
import { useContactSearch, useOwnNumberDraft } from '@/lib/hooks/contacts/useContactSearch';
import { MatchList } from './MatchList';
import { MatchingTerms } from './MatchingTerms';

export function ContactFinder(): ReactElement {
  const draft = useOwnNumberDraft();
  const search = useContactSearch();

  function start(): void {
    const parsed = draft.check();
    if (parsed) search.mutate(parsed.own);
  }

  if (search.data === 'denied') {
    return (
      <AccessProblem
        icon={BookUser}
        title="Contacts access is needed"
        reason="Nothing was sent. An invite link adds a partner without it."
        remedy={remedyFor('contacts')}
        onRetry={start}
      />
    );
  }
  if (search.data) return <MatchList search={search.data} onSearchAgain={search.reset} />;
  return (
    <>
      <Text variant="heading">See who you know here</Text>
      <MatchingTerms />
      <TextField
        label="Your phone number"
        hint={
          draft.parsed
            ? `Read as ${draft.parsed.own.readable}`
            : 'With + and your country code, or as you dial it at home.'
        }
        value={draft.values.own}
        error={draft.errors.own}
        onChangeText={(own) => draft.change({ own })}
        onSubmitEditing={start}
        inputMode="tel"
        autoComplete="tel"
      />
      {search.error && <Notice tone="error" message={errorTextOf(search.error)} />}
      <Button label="Search my contacts" loading={search.isPending} onPress={start} />
    </>
  );
}
