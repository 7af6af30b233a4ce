import { type RouteResponse, routes } from '@fitness/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { errorTextOf } from '@/lib/api/errors';
import { useDraft } from '@/lib/hooks/forms/useDraft';
import { useRequestSignInCode, useSignIn } from '@/lib/hooks/login/useSignIn';

export type SentCode = { email: string } & RouteResponse<'requestSignInCode'>;

const codeSchema = routes.signInWithCode.body;

interface CodeFormProps {
  sent: SentCode;
  onChangeAddress: () => void;
}

export function CodeForm({ sent: { email, sentBy }, onChangeAddress }: CodeFormProps): ReactElement {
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
      {sentBy === 'email' ? (
        <Text tone="muted">
          We sent a six-digit code to <Text className="font-semibold">{email}</Text>. If it does not arrive,
          look in your spam folder.
        </Text>
      ) : (
        <Notice
          title="Look in the server's terminal"
          message={`This server sends no e-mail, so the code for ${email} is printed there.`}
        />
      )}
      <TextField
        label="Six-digit code"
        value={draft.values.code}
        error={draft.errors.code ?? (signIn.error && errorTextOf(signIn.error))}
        onChangeText={enter}
        onSubmitEditing={() => submit()}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputClassName="text-center text-[24px] font-semibold tracking-[8px]"
      />
      <Button label="Sign in" loading={signIn.isPending} onPress={() => submit()} />
      {resend.isSuccess && <Notice tone="success" message="A new code is on its way. Use the latest one." />}
      {resend.error && <Notice tone="error" message={errorTextOf(resend.error)} />}
      <Button
        label="Send a new code"
        variant="outline"
        loading={resend.isPending}
        onPress={() => resend.mutate({ email }, { onSuccess: () => enter('') })}
      />
      <Button label="Use another address" variant="ghost" onPress={onChangeAddress} />
    </Screen>
  );
}
