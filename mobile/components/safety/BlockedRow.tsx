import type { Person } from '@fitness/core';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { showErrorToast } from '@/lib/api/errors';
import { useBlockChange } from '@/lib/hooks/safety/writes';
import { reportFormOf } from '@/lib/navigation/report-form';
import { showToast } from '@/stores/toasts';

export function BlockedRow({ person: { userId, displayName, avatarUrl } }: { person: Person }): ReactElement {
  const unblocking = useBlockChange('unblockUser', userId);

  function unblock(): void {
    unblocking
      .mutateAsync()
      .then(() => showToast({ message: `${displayName} is no longer blocked` }), showErrorToast);
  }

  return (
    <ListRow
      leading={<Avatar id={userId} name={displayName} url={avatarUrl} />}
      title={displayName}
      trailing={
        <View className="flex-row items-center gap-1">
          <IconButton
            icon={Flag}
            label={`Report ${displayName}`}
            tone="muted"
            onPress={() => router.push(reportFormOf({ userId, displayName }))}
          />
          <Button
            label="Unblock"
            aria-label={`Unblock ${displayName}`}
            variant="outline"
            loading={unblocking.isPending}
            onPress={unblock}
          />
        </View>
      }
    />
  );
}
