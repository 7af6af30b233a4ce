import type { DateString, Leaderboard } from '@fitness/core';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { type Entry, useEntries } from '@/lib/hooks/leaderboard/useEntries';
import { cn } from '@/lib/utils';
import { GroupTotal } from './GroupTotal';
import { ColumnHeads, MemberRow } from './MemberRow';
import { Podium } from './Podium';
import { ProofSheet } from './ProofSheet';
import { RankedList } from './RankedList';
import { TableNotice } from './TableNotice';
import { WeekStatus } from './WeekStatus';

/** In a lower window the podium would leave no room for my row and my rivals'. */
const PODIUM_WINDOW_HEIGHT = 800;

interface WeekTableProps {
  groupId: string;
  table: Leaderboard;
  today: DateString;
  /** The last try to fetch it failed. */
  failed: boolean;
}

export function WeekTable({ groupId, table, today, failed }: WeekTableProps): ReactElement {
  const entries = useEntries(groupId, table, today);
  const [openKey, setOpenKey] = useState<string>();
  const opened = entries.find(({ key }) => key === openKey);
  const open = ({ key }: Entry): void => setOpenKey(key);
  const isFinal = table.finalAt === null;
  const hasPodium = useWindowDimensions().height >= PODIUM_WINDOW_HEIGHT;

  if (entries.length === 0) {
    return <EmptyState icon={CalendarX} title="No table for this week" text="Nobody was in the group yet." />;
  }
  return (
    <>
      <TableNotice table={table} today={today} failed={failed} />
      <RankedList
        entries={entries}
        opensOnRivals={!hasPodium && !isFinal}
        renderRow={(entry, isPinned) => (
          <MemberRow entry={entry} brief={isPinned} onPress={() => open(entry)} />
        )}
        header={
          <>
            <View className={cn('gap-3 px-4', hasPodium ? 'pb-4' : 'pb-2')}>
              <WeekStatus table={table} />
              {hasPodium && (
                <View>
                  <Podium entries={entries} isFinal={isFinal} onOpen={open} />
                  <GroupTotal table={table} />
                </View>
              )}
            </View>
            <ColumnHeads week={table.week} today={today} />
          </>
        }
        footer={
          <>
            {!hasPodium && (
              <View className="px-4 pt-4">
                <GroupTotal table={table} />
              </View>
            )}
            {entries.length === 1 && !isFinal && (
              <Notice
                title="A table needs rivals"
                message="Invite your crew, and see who trains most this week."
                className="m-4"
                action={<Button label="Invite people" onPress={() => router.push(`/groups/${groupId}`)} />}
              />
            )}
          </>
        }
      />
      {opened && (
        <ProofSheet
          groupId={groupId}
          week={table.week}
          entry={opened}
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </>
  );
}
