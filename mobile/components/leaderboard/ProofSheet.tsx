import type { WeekId } from '@fitness/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import Lock from 'lucide-react-native/icons/lock';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckInCard } from '@/components/check-ins/CheckInCard';
import { AskMemberRow } from '@/components/groups/AskMemberRow';
import { Loaded } from '@/components/ui/loaded';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useFellowMembers } from '@/lib/hooks/groups/useFellowMembers';
import { useMemberCheckIns } from '@/lib/hooks/leaderboard/queries';
import type { Entry } from '@/lib/hooks/leaderboard/useEntries';
import { longDate } from '@/lib/wording/days';
import { hiddenProofNote } from '@/lib/wording/leaderboard';

interface CheckInListProps {
  groupId: string;
  week: WeekId;
  userId: string;
  score: number;
}

function CheckInList({ groupId, week, userId, score }: CheckInListProps): ReactElement {
  const query = useMemberCheckIns(groupId, userId, week);
  return (
    <Loaded query={query}>
      {({ checkIns }) => {
        const hidden = hiddenProofNote(score, checkIns);
        return (
          <>
            {checkIns.map((checkIn, index) => (
              <View key={checkIn.id} className="gap-2">
                {checkIn.date !== checkIns[index - 1]?.date && (
                  <Text variant="label">{longDate(checkIn.date)}</Text>
                )}
                <CheckInCard checkIn={checkIn} card={checkIn.card} />
              </View>
            ))}
            {hidden && !query.isFetching ? <Notice icon={Lock} message={hidden} /> : null}
            {score === 0 && checkIns.length === 0 && <Text variant="muted">No check-ins in this week.</Text>}
          </>
        );
      }}
    </Loaded>
  );
}

interface ProofSheetProps {
  groupId: string;
  week: WeekId;
  entry: Entry;
  onClose: () => void;
}

/** The check-ins behind a member's score. */
export function ProofSheet({ groupId, week, entry: { row, wins }, onClose }: ProofSheetProps): ReactElement {
  const member = useFellowMembers().find(({ userId }) => userId === row.userId);
  return (
    <Sheet open title={row.displayName} onClose={onClose}>
      <View className="flex-row gap-2">
        <StatTile icon={CircleCheck} label="Check-ins" value={row.checkIns} />
        <StatTile icon={Flame} tone="warning" label="Streak" value={row.streak} />
        <StatTile icon={Trophy} label="Wins" value={wins} />
      </View>
      {row.userId ? (
        <CheckInList groupId={groupId} week={week} userId={row.userId} score={row.checkIns} />
      ) : (
        <Text variant="muted">This account was deleted, and its check-ins with it.</Text>
      )}
      {member && <AskMemberRow member={member} />}
    </Sheet>
  );
}
