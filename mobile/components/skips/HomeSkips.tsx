import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { AskToSkipButton } from './AskToSkipButton';
import { SkipCard } from './SkipCard';
import { SkipRow } from './SkipRow';
import { usePendingSkips } from './useSkipRequests';

export function SkipsToDecide(): ReactElement[] {
  return usePendingSkips().received.map((request) => <SkipCard key={request.id} request={request} />);
}

export function MySkips(): ReactElement {
  const { sent } = usePendingSkips();
  return (
    <View className="gap-2">
      {sent.map((request) => (
        <SkipRow key={request.id} request={request} />
      ))}
      <AskToSkipButton label="Ask to skip a day" />
      <Button label="Skip history" variant="ghost" onPress={() => router.push('/skips')} />
    </View>
  );
}
