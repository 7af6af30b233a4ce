import { type Partner, skipOutlookOf, skipRoutes } from '@fitness/core';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { ChoiceCard } from '@/components/ui/choice-card';
import { Editor } from '@/components/ui/editor';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useDraft } from '@/lib/hooks/forms/useDraft';
import { skipDaysOf } from '@/lib/training/skip-days';
import { useRequestSkip } from '@/lib/hooks/skips/writes';
import type { SkipFormStart } from '@/lib/navigation/skip-form';
import type { Training } from '@/lib/training';
import { approvalEffect } from '@/lib/wording/skips';
import { SkipDayPicker } from './SkipDayPicker';

const reasonSchema = skipRoutes.requestSkip.body.pick({ reason: true });

interface SkipFormProps {
  training: Training;
  partners: Partner[];
  initial: SkipFormStart;
}

export function SkipForm({ training, partners, initial }: SkipFormProps): ReactElement {
  const [id] = useState(() => randomUUID());
  const days = skipDaysOf(training);
  const trainingToday = days.find(({ isToday, isRestDay }) => isToday && !isRestDay);
  const [pickedDate, setPickedDate] = useState(initial.date ?? trainingToday?.date);
  const [pickedPartnerId, setPickedPartnerId] = useState(initial.partnerId);
  const [hasTried, setHasTried] = useState(false);
  const draft = useDraft(reasonSchema, { reason: initial.reason ?? '' });
  const saving = useRequestSkip(partners);

  // Once queued, the request is its own day's obstacle.
  const isQueued = saving.isPending || saving.isSuccess;
  const date = days.find((day) => day.date === pickedDate && (isQueued || !day.obstacle))?.date;
  const partner = partners.find(({ userId }) => userId === pickedPartnerId) ?? partners[0];
  const outlook = date ? skipOutlookOf(training.ledger, date, training.moment) : null;

  const prompt = days.some((day) => !day.obstacle)
    ? 'Pick a day to see what approval would do.'
    : 'None of these days can be skipped. Each one says why.';

  function send(): void {
    const parsed = draft.check();
    setHasTried(!date);
    if (!parsed || !date || !partner) return;
    saving.mutate({ body: { id, date, partnerId: partner.userId, ...parsed } });
  }

  return (
    <Editor
      title="Ask to skip"
      saveLabel="Send request"
      changed={draft.changed}
      saving={saving}
      onSave={send}
    >
      <Text variant="heading">Which day?</Text>
      <SkipDayPicker days={days} value={date} onChange={setPickedDate} />
      {outlook ? (
        <Notice
          tone={outlook.weekIfApproved.outcome === 'qualified' ? 'success' : 'info'}
          message={approvalEffect(outlook, 'your')}
        />
      ) : (
        <Notice tone={hasTried ? 'error' : 'info'} message={prompt} />
      )}
      <Text variant="heading">Who decides?</Text>
      <View role="radiogroup" aria-label="Partner" className="gap-2">
        {partners.map(({ userId, displayName, avatarUrl }) => (
          <ChoiceCard
            key={userId}
            title={displayName}
            leading={<Avatar id={userId} name={displayName} url={avatarUrl} size={28} />}
            selected={userId === partner?.userId}
            onPress={() => setPickedPartnerId(userId)}
          />
        ))}
      </View>
      <TextField
        label="Reason (optional)"
        multiline
        value={draft.values.reason}
        error={draft.errors.reason}
        onChangeText={(reason) => draft.change({ reason })}
      />
    </Editor>
  );
}
