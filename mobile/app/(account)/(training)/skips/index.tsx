import { FlashList } from '@shopify/flash-list';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { AskToSkipButton } from '@/components/skips/AskToSkipButton';
import { SkipRow } from '@/components/skips/SkipRow';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useSkipHistory } from '@/lib/hooks/skips/useSkipHistory';

const GUTTER = 16;

export default function SkipHistoryScreen(): ReactElement {
  const query = useSkipHistory();

  return (
    <Screen title="Skip requests" scroll={false}>
      <Loaded query={query}>
        {(requests) => (
          <FlashList
            data={requests}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <SkipRow request={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={CalendarOff}
                title="No skip requests yet"
                text="When you cannot train, ask a partner to excuse the day. Requests that you send and receive are kept here."
              />
            }
            ListFooterComponent={
              query.hasOlder ? (
                <Button
                  label="Load older requests"
                  variant="ghost"
                  loading={query.isFetching}
                  onPress={query.loadOlder}
                />
              ) : null
            }
            onEndReached={query.loadOlder}
            contentContainerStyle={{ paddingHorizontal: GUTTER }}
          />
        )}
      </Loaded>
      <AskToSkipButton label="Ask to skip a day" className="m-4" />
    </Screen>
  );
}
