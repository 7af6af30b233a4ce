import Camera from 'lucide-react-native/icons/camera';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const BENEFITS = [
  { icon: Camera, text: 'You see each other’s check-ins and streaks.' },
  { icon: ShieldCheck, text: 'They can excuse a day, so that your streak is safe.' },
  { icon: MessageCircle, text: 'They hear when your week is at risk, and can nudge you.' },
];

export function PartnerBenefits(): ReactElement {
  return (
    <Card className="gap-4">
      {BENEFITS.map(({ icon, text }) => (
        <View key={text} className="flex-row items-center gap-3">
          <Icon as={icon} tone="primary" />
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
    </Card>
  );
}
