import { WEEK_CLOSES_AT } from '@fitness/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Globe from 'lucide-react-native/icons/globe';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import Scale from 'lucide-react-native/icons/scale';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { SingleTap } from '@/components/ui/single-tap';
import { Text } from '@/components/ui/text';

const TITLE = 'How this is scored';
const RULES = [
  {
    icon: CircleCheck,
    title: 'One point a day',
    subtitle:
      'A verified check-in scores 1. A second that day or within four hours, an unverified one, a skip or a holiday scores nothing.',
  },
  {
    icon: Scale,
    title: 'Ties go to whoever got there first',
    subtitle: 'By when the photo was taken, not when it was sent; then by who joined first.',
  },
  {
    icon: Globe,
    title: 'Monday to Sunday',
    subtitle: 'In each member’s own time zone, so everyone sees the same table.',
  },
  {
    icon: Flag,
    title: `Final on Monday at ${WEEK_CLOSES_AT}`,
    subtitle:
      'Once it is that late for every member. Until then, a check-in made offline can still land. Whoever leaves after Sunday keeps their row.',
  },
  {
    icon: MessageCircleQuestion,
    title: 'What stands out',
    subtitle:
      'A row shows questioned check-ins, removed photos, and new or unsaved places. They still score.',
  },
  {
    icon: Flame,
    title: 'Streak',
    subtitle: 'Weeks in a row on their own target. It does not change the score.',
  },
  { icon: Trophy, title: 'Wins', subtitle: 'Weeks finished first in this group.' },
];

export function ScoringRules(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SingleTap
        role="button"
        onPress={() => setOpen(true)}
        className="min-h-11 justify-center active:opacity-60"
      >
        <Text variant="caption" tone="primary" className="font-semibold underline">
          {TITLE}
        </Text>
      </SingleTap>
      <Sheet open={open} title={TITLE} onClose={() => setOpen(false)}>
        <View>
          {RULES.map((rule) => (
            <ListRow key={rule.title} {...rule} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
