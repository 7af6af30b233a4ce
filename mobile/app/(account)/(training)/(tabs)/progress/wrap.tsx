import type { ReactElement } from 'react';
import { WrapList } from '@/components/progress/WrapList';
import { Button } from '@/components/ui/button';
import { LoadedTab } from '@/components/ui/loaded-tab';
import { Notice } from '@/components/ui/notice';
import { errorTextOf } from '@/lib/api/errors';
import { useWraps } from '@/lib/hooks/progress/useWraps';

export default function WrapTab(): ReactElement {
  const query = useWraps();
  return (
    <LoadedTab query={query}>
      {(wraps) => (
        <>
          <WrapList wraps={wraps} />
          {query.olderError && <Notice tone="warning" message={errorTextOf(query.olderError)} />}
          {query.hasOlder && (
            <Button
              label="Load earlier wraps"
              variant="ghost"
              loading={query.isLoadingOlder}
              onPress={query.loadOlder}
            />
          )}
        </>
      )}
    </LoadedTab>
  );
}
