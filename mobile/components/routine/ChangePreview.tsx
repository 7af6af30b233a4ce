import { type Routine, type Standing, counted } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { previewRoutine } from '@/lib/routine/preview';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import type { Training } from '@/lib/training';
import { weekScore } from '@/lib/wording/weeks';
import { isOnline, useConnection } from '@/stores/connection';

const FIGURES = [
  { label: 'This week', of: ({ week }: Standing) => weekScore(week) },
  { label: 'Streak', of: ({ streak }: Standing) => counted(streak.current, 'week') },
];

export function ChangePreview({ training, routine }: { training: Training; routine: Routine }): ReactElement {
  const { standing, notes } = previewRoutine(training, routine, useConnection(isOnline));
  return (
    <Card role="status" aria-label="Preview" aria-live="polite" className="gap-3">
      <Text variant="heading">With this routine</Text>
      <View className="flex-row gap-4">
        {FIGURES.map(({ label, of }) => (
          <View key={label} accessible className="flex-1">
            <Text variant="muted">{label}</Text>
            <Text maxFontSizeMultiplier={TIGHT_TEXT_SCALE} className="text-2xl font-bold">
              {of(standing)}
            </Text>
            {of(standing) !== of(training) && <Text variant="caption">Now {of(training)}</Text>}
          </View>
        ))}
      </View>
      <View className="gap-1 border-t border-border pt-3">
        {notes.map((note) => (
          <Text key={note} className="text-sm">
            {note}
          </Text>
        ))}
      </View>
    </Card>
  );
}
