import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Topics } from '@/components/help/Topics';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { PRIVACY_TOPICS } from '@/lib/wording/privacy';

export default function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <Topics topics={PRIVACY_TOPICS} />
      <Button
        label="Download or delete my data"
        variant="outline"
        onPress={() => router.replace('/delete-account')}
      />
    </Screen>
  );
}
