import { routes } from '@fitness/core';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { errorTextOf } from '@/lib/api/errors';
import { useDraft } from '@/lib/hooks/forms/useDraft';
import { useRequestSignInCode, useSignIn } from '@/lib/hooks/login/useSignIn';
import type { SentCode } from '@/stores/sign-in-steps';
import { InvitationField } from './InvitationField';

const codeSchema = routes.signInWithCode.body;

const SHORT_FIELD = {
  label: 'Six-digit code',
  inputMode: 'numeric',
  inputClassName: 'text-center text-[24px] font-semibold tracking-[8px]',
} as const;
const LONG_FIELD = {
  label: 'Long code',
  autoCapitalize: 'characters',
  autoCorrect: false,
  inputClassName: 'text-center text-[18px] font-semibold',
} as const;

interface CodeFormProps {
  sent: SentCode;
  onChangeAddress: () => void;
}

function WhereToLook({ email, sentBy, delayed }: SentCode): ReactElement {
  if (sentBy === 'terminal') {
    const message = `This server sends no e-mail, so the code for ${email} is printed there.`;
    return <Notice title="Look in the server’s terminal" message={message} />;
  }
  if (sentBy === 'operator') {
    const message = `This server sends no e-mail, so they issue the code for ${email}.`;
    return <Notice title="Ask whoever runs this server" message={message} />;
  }
  return (
    <Text tone="muted">
      {delayed ? 'Mail is slow just now. A code should be on its way' : 'We sent a code'} to{' '}
      <Text className="font-semibold">{email}</Text>. If it does not arrive, look in your spam folder.
    </Text>
  );
}

export function CodeForm({ sent, onChangeAddress }: CodeFormProps): ReactElement {
  const { email } = sent;
  const isFromOperator = sent.sentBy === 'operator';
  const [isLong, setIsLong] = useState(isFromOperator);
  const draft = useDraft(codeSchema, { email, code: '' });
  const signIn = useSignIn('signInWithCode');
  const resend = useRequestSignInCode();

  function submit(body = draft.check()): void {
    if (body && !signIn.isPending) signIn.mutate({ body });
  }

  function enter(code: string): void {
    draft.change({ code });
    if (signIn.isError) signIn.reset();
    const complete = codeSchema.safeParse({ email, code }).data;
    if (complete) submit(complete);
  }

  return (
    <Screen title="Enter your code" onBack={onChangeAddress}>
      <WhereToLook {...sent} />
      <TextField
        // A new field, since a phone keeps the keypad that a focused one opened with.
        key={String(isLong)}
        {...(isLong ? LONG_FIELD : SHORT_FIELD)}
        value={draft.values.code}
        error={draft.errors.code ?? (signIn.error && errorTextOf(signIn.error))}
        onChangeText={enter}
        onSubmitEditing={() => submit()}
        autoComplete="one-time-code"
        autoFocus
      />
      <InvitationField />
      <Button label="Sign in" loading={signIn.isPending} onPress={() => submit()} />
      {resend.isSuccess && (
        <Notice tone="success" message="A new code is on its way. Use whichever arrives first." />
      )}
      {resend.error && <Notice tone="error" message={errorTextOf(resend.error)} />}
      {!isFromOperator && (
        <>
          <Button
            label={isLong ? 'Enter six digits' : 'Enter a long code'}
            variant="outline"
            onPress={() => {
              setIsLong(!isLong);
              enter('');
            }}
          />
          <Button
            label="Send a new code"
            variant="outline"
            loading={resend.isPending}
            onPress={() => resend.mutate({ email }, { onSuccess: () => enter('') })}
          />
        </>
      )}
      <Button label="Use another address" variant="ghost" onPress={onChangeAddress} />
    </Screen>
  );
}
