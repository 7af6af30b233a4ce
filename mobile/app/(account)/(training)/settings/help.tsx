import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Topics } from '@/components/help/Topics';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ANSWERS } from '@/lib/wording/help';

export default function HelpScreen(): ReactElement {
  return (
    <Screen
      title="Help"
      footer={<Button label="Contact us" icon={Mail} onPress={() => router.push('/settings/contact-us')} />}
    >
      <Topics topics={ANSWERS} />
    </Screen>
  );
}
