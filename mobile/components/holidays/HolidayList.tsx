import { type Holiday, firstChangeableDate, formatDate, formatSpan } from '@fitness/core';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Training } from '@/lib/training';
import { lengthOf } from '@/lib/wording/holidays';
import { HolidayRemoval } from './HolidayRemoval';

export function HolidayList({
  holidays,
  training,
}: {
  holidays: Holiday[];
  training: Training;
}): ReactElement {
  const today = firstChangeableDate(training.moment);
  const [opened, setOpened] = useState<Holiday | null>(null);
  const sections = [
    { title: 'Now', rows: holidays.filter(({ start, end }) => start <= today && today <= end) },
    { title: 'Coming up', rows: holidays.filter(({ start }) => start > today) },
    { title: 'Past', rows: holidays.filter(({ end }) => end < today).reverse() },
  ].filter(({ rows }) => rows.length > 0);

  return (
    <>
      {sections.length === 0 && (
        <EmptyState
          icon={TreePalm}
          title="No holidays booked"
          text="Going away? Book the days, and your target drops so that your streak can carry on."
        />
      )}
      {sections.map(({ title, rows }) => (
        <View key={title}>
          <Text variant="heading">{title}</Text>
          {rows.map((holiday) => (
            <ListRow
              key={holiday.id}
              icon={TreePalm}
              title={formatSpan(holiday)}
              subtitle={`${lengthOf(holiday)} · ${formatDate(holiday.start, 'yyyy')}`}
              onPress={() => setOpened(holiday)}
              className="border-b border-border"
            />
          ))}
        </View>
      ))}
      {opened && <HolidayRemoval holiday={opened} training={training} onClose={() => setOpened(null)} />}
    </>
  );
}
