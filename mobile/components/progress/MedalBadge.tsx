import type { MedalCode } from '@fitness/core';
import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { cn } from '@/lib/utils';

const GLYPHS: Record<MedalCode, LucideIcon> = {
  'first-check-in': Footprints,
  'streak-4': Flame,
  'streak-12': Trophy,
  'streak-26': Crown,
  'check-ins-50': Dumbbell,
};

export function MedalBadge({ code, earned }: { code: MedalCode; earned: boolean }): ReactElement {
  return (
    <View
      className={cn('h-14 w-14 items-center justify-center rounded-full', earned ? 'bg-primary' : 'bg-muted')}
    >
      <Icon as={GLYPHS[code]} tone={earned ? 'onPrimary' : 'muted'} size={28} />
    </View>
  );
}
