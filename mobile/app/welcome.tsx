import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { CodeForm } from '@/components/welcome/CodeForm';
import { EmailForm } from '@/components/welcome/EmailForm';
import { InvitationField } from '@/components/welcome/InvitationField';
import { Pitch } from '@/components/welcome/Pitch';
import { SocialButtons } from '@/components/welcome/SocialButtons';
import { useSystemBack } from '@/lib/hooks/navigation/useSystemBack';
import { signOutNote } from '@/lib/wording/login';
import { useLogin } from '@/stores/login';
import { usePendingInvite } from '@/stores/pending-invite';
import { resetSignInSteps, useSignInSteps } from '@/stores/sign-in-steps';

export default function WelcomeScreen(): ReactElement {
  const sent = useSignInSteps((steps) => steps.sent);
  const [lastEmail, setLastEmail] = useState('');
  const isInvited = usePendingInvite((invite) => invite.accepted);
  const revoked = useLogin((state) => state.revoked);

  function changeAddress(): void {
    setLastEmail(sent?.email ?? '');
    resetSignInSteps();
  }
  useSystemBack(sent && changeAddress);

  if (sent) return <CodeForm sent={sent} onChangeAddress={changeAddress} />;
  return (
    <Screen className="justify-center gap-8 p-6">
      <Pitch />
      <View className="gap-3">
        {revoked && (
          <Notice
            tone={revoked.unsent.length > 0 ? 'warning' : 'info'}
            title="You were signed out"
            message={signOutNote(revoked.unsent)}
          />
        )}
        {isInvited && <Notice message="Your invite is saved. Sign in to finish joining." />}
        <EmailForm initialEmail={lastEmail} />
        <SocialButtons />
        <InvitationField />
      </View>
      <Button
        label="Privacy"
        variant="ghost"
        className="-mt-4 self-center"
        onPress={() => router.push('/privacy')}
      />
    </Screen>
  );
}
