import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { SkipCard } from '@/components/skips/SkipCard';
import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useSkipRequest } from '@/lib/hooks/skips/useSkipRequests';

export default function SkipRequestScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSkipRequest(id);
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
