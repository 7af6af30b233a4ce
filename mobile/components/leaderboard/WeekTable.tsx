import type { DateString, Leaderboard } from '@fitness/core';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { type Entry, useEntries } from '@/lib/hooks/leaderboard/useEntries';
import { GroupTotal } from './GroupTotal';
import { ColumnHeads, MemberRow } from './MemberRow';
import { Podium } from './Podium';
import { ProofSheet } from './ProofSheet';
import { RankedList } from './RankedList';
import { WeekStatus } from './WeekStatus';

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

  if (entries.length === 0) {
    return <EmptyState icon={CalendarX} title="No table for this week" text="Nobody was in the group yet." />;
  }
  return (
    <>
      <RankedList
        entries={entries}
        renderRow={(entry, isPinned) => (
          <MemberRow entry={entry} brief={isPinned} onPress={() => open(entry)} />
        )}
        header={
          <>
            <View className="gap-3 px-4 pb-4">
              <WeekStatus table={table} failed={failed} />
              <View>
                <Podium entries={entries} isFinal={isFinal} onOpen={open} />
                <GroupTotal table={table} />
              </View>
            </View>
            <ColumnHeads week={table.week} today={today} />
          </>
        }
        footer={
          entries.length === 1 &&
          !isFinal && (
            <Notice
              title="A table needs rivals"
              message="Invite your crew, and see who trains most this week."
              className="m-4"
              action={<Button label="Invite people" onPress={() => router.push(`/groups/${groupId}`)} />}
            />
          )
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
