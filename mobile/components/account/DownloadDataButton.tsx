import { routes, urlOf } from '@fitness/core';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SERVER_URL } from '@/lib/api/address';
import { saveArchive } from '@/lib/session/archive';
import { useSession } from '@/stores/session';

export function DownloadDataButton(): ReactElement {
  const token = useSession((state) => state.session?.token);
  const download = useMutation({
    mutationFn: () =>
      saveArchive(SERVER_URL + urlOf(routes.exportMe, {}), { authorization: `Bearer ${token}` }),
    retry: false,
  });
  return (
    <>
      {download.isError && (
        <Notice
          tone="error"
          message="Your data could not be downloaded. Check your connection and try again."
        />
      )}
      <Button
        label="Download my data"
        icon={Download}
        variant="outline"
        loading={download.isPending}
        onPress={() => download.mutate()}
      />
    </>
  );
}
