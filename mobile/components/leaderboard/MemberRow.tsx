import {
  type DateString,
  type WeekId,
  datesBetween,
  formatDate,
  mondayOfWeek,
  sundayOf,
} from '@fitness/core';
import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MarkBadges } from '@/components/check-ins/MarkBadges';
import { DayGlyph } from '@/components/days/DayGlyph';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { SingleTap } from '@/components/ui/single-tap';
import { Text } from '@/components/ui/text';
import type { Entry } from '@/lib/hooks/leaderboard/useEntries';
import type { Tone } from '@/lib/theme';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';
import { ABSENCE_NAMES, rowLabel, targetNote } from '@/lib/wording/leaderboard';

const DAY_DIAMETER = 20;
const RANK_WIDTH = 32;
const AVATAR_DIAMETER = 40;
/** Where names, strips and notes start. */
const INDENT = RANK_WIDTH + AVATAR_DIAMETER + 16;

/** Weekday letters that line up with every row's strip. */
export function ColumnHeads({ week, today }: { week: WeekId; today: DateString }): ReactElement {
  const monday = mondayOfWeek(week);
  return (
    <View
      aria-hidden
      className="flex-row items-center gap-1 border-b border-border pb-1.5 pr-4"
      style={{ paddingLeft: INDENT + 8 }}
    >
      {datesBetween(monday, sundayOf(monday)).map((date) => (
        <Text
          key={date}
          variant="caption"
          tone={date === today ? 'primary' : 'muted'}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          className={cn('text-center', date === today ? 'font-bold underline' : 'font-medium')}
          style={{ width: DAY_DIAMETER }}
        >
          {formatDate(date, 'EEEEE')}
        </Text>
      ))}
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        className="flex-1 text-right font-medium"
      >
        Score
      </Text>
    </View>
  );
}

function Tally({ icon, tone, count }: { icon: LucideIcon; tone: Tone; count: number }): ReactElement {
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon as={icon} tone={tone} size={14} />
      <Text variant="caption" tone={tone} className="font-semibold">
        {count}
      </Text>
    </View>
  );
}

interface MemberRowProps {
  entry: Entry;
  /** Leaves out the notes, for the copy that covers part of the list. */
  brief: boolean;
  onPress: () => void;
}

export function MemberRow({ entry, brief, onPress }: MemberRowProps): ReactElement {
  const { row, isMine, wins, outlook } = entry;
  const displayName = isMine ? 'You' : row.displayName;
  const notes = brief ? [] : entry.notes;
  return (
    <SingleTap
      role="button"
      aria-label={[rowLabel({ ...row, displayName }, wins), outlook, ...notes].filter(Boolean).join('. ')}
      accessibilityHint="Shows the week’s check-ins"
      onPress={onPress}
      className={cn(
        'gap-1 border-b border-border py-3 pl-2 pr-4 active:bg-muted',
        isMine ? 'bg-primary-soft' : 'bg-background',
      )}
    >
      <View className="flex-row items-center gap-2">
        <Text
          tone={isMine ? 'primary' : row.rank ? 'default' : 'muted'}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          numberOfLines={1}
          className="text-center font-bold"
          style={{ width: RANK_WIDTH }}
        >
          {row.rank ?? '–'}
        </Text>
        <View>
          <Avatar id={row.userId} name={row.displayName} url={row.avatarUrl} size={AVATAR_DIAMETER} />
          {isMine && <View className="absolute inset-0 rounded-full border-2 border-primary-text" />}
        </View>
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text
              numberOfLines={2}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              className="max-w-full font-semibold"
            >
              {displayName}
            </Text>
            <View className="flex-row gap-2">
              <Tally icon={Flame} tone={row.streak > 0 ? 'warning' : 'muted'} count={row.streak} />
              {wins > 0 && <Tally icon={Trophy} tone="primary" count={wins} />}
            </View>
            {row.absence && (
              <Badge
                label={ABSENCE_NAMES[row.absence]}
                tone={row.absence === 'away' ? 'warning' : 'muted'}
                className="self-center px-2 py-0.5"
              />
            )}
          </View>
          <View className="flex-row gap-1">
            {/* Missed days are muted: the table ranks people and does not scold them. */}
            {row.days.map((state, day) => (
              <DayGlyph key={day} mark={{ state, weekQualified: true }} size={DAY_DIAMETER} />
            ))}
          </View>
        </View>
        <View className="items-end">
          <Text
            tone={row.checkIns > 0 ? 'default' : 'muted'}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            className="text-2xl font-bold"
          >
            {row.checkIns}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {targetNote(row)}
          </Text>
        </View>
      </View>
      {!brief && <MarkBadges marks={row.marks} style={{ marginLeft: INDENT }} />}
      {outlook ? (
        <Text variant="label" tone="primary" className="font-semibold" style={{ marginLeft: INDENT }}>
          {outlook}
        </Text>
      ) : null}
      {notes.map((note) => (
        <Text key={note} variant="caption" style={{ marginLeft: INDENT }}>
          {note}
        </Text>
      ))}
    </SingleTap>
  );
}
