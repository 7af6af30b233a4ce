import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

export function NobodyToAsk(): ReactElement {
  return (
    <EmptyState
      icon={Users}
      title="A skip needs a partner"
      text="Only a partner can excuse a day, and you have none yet. For a longer break, you can pause your routine."
      className="flex-1"
      action={
        <>
          <Button label="Invite a partner" onPress={() => router.dismissTo('/partners')} />
          <Button
            label="Pause my routine"
            variant="outline"
            onPress={() => router.push('/settings/routine')}
          />
        </>
      }
    />
  );
}
