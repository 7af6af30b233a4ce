import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/Loaded';
import { SkipCard } from '@/components/skips/SkipCard';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useRouteQuery } from '@/lib/hooks/useRoute';

export default function SkipRequestScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRouteQuery('getSkipRequest', { params: { id } });
  const chatId = query.data?.skipRequest.chatId;
  return (
    <Screen title="Skip request">
      <Loaded query={query}>{({ skipRequest }) => <SkipCard request={skipRequest} />}</Loaded>
      {chatId ? (
        <Button
          label="Open the chat"
          icon={MessageCircle}
          variant="secondary"
          onPress={() => router.push(`/chat/${chatId}`)}
        />
      ) : null}
    </Screen>
  );
}
