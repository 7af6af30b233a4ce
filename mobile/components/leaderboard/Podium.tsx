import { counted, ordinal } from '@fitness/core';
import Crown from 'lucide-react-native/icons/crown';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Moving } from '@/components/ui/motion';
import { SingleTap } from '@/components/ui/single-tap';
import { Text } from '@/components/ui/text';
import type { Entry } from '@/lib/hooks/leaderboard/useEntries';
import { usePalette } from '@/lib/theme';
import { FADE_IN } from '@/lib/theme/movements';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';

/** From left to right. */
const STEPS = [
  { rank: 2, diameter: 48, height: 'min-h-[68px]' },
  { rank: 1, diameter: 60, height: 'min-h-[88px]' },
  { rank: 3, diameter: 48, height: 'min-h-[52px]' },
];

interface StepProps {
  step: (typeof STEPS)[number];
  holder: Entry | undefined;
  vacancy: string;
  onOpen: (entry: Entry) => void;
}

function Step({ step: { rank, diameter, height }, holder, vacancy, onOpen }: StepProps): ReactElement {
  const palette = usePalette();
  const isLeader = holder !== undefined && rank === 1;
  const surface = isLeader ? 'bg-primary' : 'bg-primary-soft';
  const tone = isLeader ? 'onPrimary' : 'primary';
  const name = holder?.isMine ? 'You' : (holder?.row.displayName ?? vacancy);
  const score = holder && counted(holder.row.checkIns, 'check-in');
  return (
    <SingleTap
      role={holder ? 'button' : 'img'}
      aria-label={[`${ordinal(rank)} place: ${name}`, score].filter(Boolean).join(', ')}
      disabled={!holder}
      onPress={() => holder && onOpen(holder)}
      className="w-[31%] active:opacity-70"
    >
      <Moving key={holder?.key} movement={FADE_IN} style={{ alignItems: 'center' }}>
        {isLeader && <Icon as={Crown} color={palette.warning} size={22} filled />}
        {holder ? (
          <View className={cn('rounded-full border-2 p-0.5', isLeader ? 'border-warning' : 'border-border')}>
            <Avatar
              id={holder.row.userId}
              name={holder.row.displayName}
              url={holder.row.avatarUrl}
              size={diameter}
            />
          </View>
        ) : (
          <View
            className="items-center justify-center rounded-full border border-dashed border-input"
            style={{ width: diameter, height: diameter }}
          >
            <Icon as={User} tone="muted" />
          </View>
        )}
        <Text
          variant="label"
          tone={holder ? 'default' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          className={cn('max-w-full p-1', holder && 'font-semibold')}
        >
          {name}
        </Text>
      </Moving>
      <View
        className={cn('items-center justify-center rounded-t-lg py-1', height, holder ? surface : 'bg-muted')}
      >
        <Text
          tone={holder ? tone : 'muted'}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          className={cn('font-bold', rank === 1 ? 'text-2xl' : 'text-base')}
        >
          {ordinal(rank)}
        </Text>
        {holder && (
          <Text
            variant="caption"
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            className="font-medium"
          >
            {score}
          </Text>
        )}
      </View>
    </SingleTap>
  );
}

interface PodiumProps {
  entries: Entry[];
  isFinal: boolean;
  onOpen: (entry: Entry) => void;
}

/** Has no more steps than the group has members. */
export function Podium({ entries, isFinal, onOpen }: PodiumProps): ReactElement {
  return (
    <View className="flex-row items-end justify-center gap-1">
      {STEPS.filter(({ rank }) => rank <= entries.length).map((step) => (
        <Step
          key={step.rank}
          step={step}
          holder={entries.find(({ row }) => row.rank === step.rank)}
          vacancy={isFinal ? 'Nobody' : 'Open'}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}
