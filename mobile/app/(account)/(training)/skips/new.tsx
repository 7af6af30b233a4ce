import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/Loaded';
import { NobodyToAsk } from '@/components/skips/NobodyToAsk';
import { SkipForm } from '@/components/skips/SkipForm';
import { Screen } from '@/components/ui/screen';
import { useRouteQuery } from '@/lib/hooks/useRoute';
import { useTraining } from '@/lib/hooks/useTraining';

export default function NewSkipScreen(): ReactElement {
  const initial = useLocalSearchParams<{ date?: string; partnerId?: string }>();
  const training = useTraining();
  const partners = useRouteQuery('listPartners', {});

  if (training.data && partners.data?.partners.length) {
    return <SkipForm training={training.data} partners={partners.data.partners} initial={initial} />;
  }
  return (
    <Screen title="Ask to skip">
      <Loaded query={training}>
        {(loaded) => <Loaded query={partners}>{() => <NobodyToAsk training={loaded} />}</Loaded>}
      </Loaded>
    </Screen>
  );
}
