import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NobodyToAsk } from '@/components/skips/NobodyToAsk';
import { SkipForm } from '@/components/skips/SkipForm';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { usePartners } from '@/lib/hooks/partners/queries';
import { useTraining } from '@/lib/hooks/training/useTraining';

export default function NewSkipScreen(): ReactElement {
  const initial = useLocalSearchParams<{ date?: string; partnerId?: string; reason?: string }>();
  const training = useTraining();
  const partners = usePartners();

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
