import { ordinal } from '@fitness/core';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useRankedGroups } from '@/lib/hooks/groups/useRankedGroups';
import type { Training } from '@/lib/training';

export function GroupRanks({
  training,
  isQueued,
}: {
  training: Training;
  isQueued: boolean;
}): ReactElement | null {
  const rows = (useRankedGroups(training).data ?? []).flatMap(({ id, name, members, myRank }) =>
    myRank ? (
      <ListRow
        key={id}
        icon={Trophy}
        title={`${ordinal(myRank)} in ${name}${isQueued ? ', once sent' : ''}`}
        subtitle={members.length > 1 ? `Of ${members.length} members this week` : 'Only you so far'}
      />
    ) : (
      []
    ),
  );
  if (rows.length === 0) return null;
  return (
    <Card testID="result-ranks" className="py-1">
      {rows}
    </Card>
  );
}
