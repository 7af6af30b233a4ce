import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useDownloadData } from '@/lib/hooks/account/useDownloadData';

export function DownloadDataButton(): ReactElement {
  const download = useDownloadData();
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
