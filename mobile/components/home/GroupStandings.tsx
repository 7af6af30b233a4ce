import { appPaths, instantAt } from '@fitness/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useTodaysSession } from '@/lib/hooks/check-ins/useTodaysSession';
import { type RankedGroup, useRankedGroups } from '@/lib/hooks/groups/useRankedGroups';
import type { Training } from '@/lib/training';
import { PhotoTile } from './PhotoTile';

function GroupStanding({ group, training }: { group: RankedGroup; training: Training }): ReactElement {
  const { id, name, chatId, members, myStanding, todaysCheckIns } = group;
  const isWaiting = useTodaysSession(training).delivery === 'waiting';
  const standing = myStanding && isWaiting ? `Once sent: ${myStanding}` : myStanding;
  // A stored answer may be from an earlier day.
  const midnightMs = instantAt(training.offsets, training.today, '00:00');
  const photos = todaysCheckIns.filter(
    ({ capturedAt, photoKey }) => photoKey && Date.parse(capturedAt) >= midnightMs,
  );
  return (
    <Card testID="group-standing" className="overflow-hidden p-0">
      <ListRow
        leading={<Avatar id={id} name={name} />}
        title={name}
        subtitle={standing}
        aria-label={[`Leaderboard of ${name}`, standing].filter(Boolean).join(': ')}
        onPress={() => router.push(appPaths.currentLeaderboard(chatId))}
        className="p-3"
      />
      {photos.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-3 pb-3"
        >
          {photos.map((checkIn) => {
            const author = members.find(({ userId }) => userId === checkIn.userId)?.displayName;
            return (
              <PhotoTile
                key={checkIn.id}
                checkIn={checkIn}
                author={author}
                label={`Today’s photo by ${author}`}
                className="h-32 w-24"
              />
            );
          })}
        </ScrollView>
      )}
    </Card>
  );
}

export function GroupStandings({ training }: { training: Training }): ReactElement {
  const groups = useRankedGroups(training).data;
  return (
    <>
      {groups?.map((group) => (
        <GroupStanding key={group.id} group={group} training={training} />
      ))}
    </>
  );
}
