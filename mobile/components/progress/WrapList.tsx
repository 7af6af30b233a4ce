import { WRAP_PUBLISHED_AT, type Wrap } from '@fitness/core';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { Text } from '@/components/ui/text';
import { useTraining } from '@/lib/hooks/training/useTraining';
import { WrapCard } from './WrapCard';

export function WrapList({ wraps: [latest, ...earlier] }: { wraps: Wrap[] }): ReactElement {
  const training = useTraining();
  if (!latest) {
    return (
      <EmptyState
        icon={ScrollText}
        title="No wrap yet"
        text={`Come back on Monday from ${WRAP_PUBLISHED_AT} to see how your week went, with two tips for the next.`}
      />
    );
  }
  return (
    <Loaded query={training}>
      {({ today }) => (
        <>
          <WrapCard wrap={latest} today={today} />
          {earlier.length > 0 && <Text variant="heading">Earlier wraps</Text>}
          {earlier.map((wrap) => (
            <WrapCard key={wrap.week.id} wrap={wrap} today={today} />
          ))}
        </>
      )}
    </Loaded>
  );
}
