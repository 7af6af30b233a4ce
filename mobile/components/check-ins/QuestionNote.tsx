import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import { type ReactElement, use } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ChatIdContext } from '@/lib/chat/context';
import { useChatDetails } from '@/lib/hooks/chat/queries';
import { useCheckInAction } from '@/lib/hooks/check-ins/useCheckInAction';
import type { ShownCheckIn } from '@/lib/hooks/check-ins/useCheckInsOn';
import { questionedBy } from '@/lib/wording/check-ins';
import { useMyId } from '@/stores/login';

/** Who in the open chat has questioned a check-in. */
export function QuestionNote({
  checkIn,
  askerIds,
}: {
  checkIn: ShownCheckIn;
  askerIds: string[];
}): ReactElement {
  const myId = useMyId();
  const members = useChatDetails(use(ChatIdContext)).data?.members;
  const canAnswer = useCheckInAction(checkIn) === 'withdraw' && checkIn.verdict === 'counted';
  return (
    <View className="flex-row gap-2 rounded-md bg-warning-soft px-3 py-2">
      <View className="pt-0.5">
        <Icon as={MessageCircleQuestion} tone="warning" size={16} />
      </View>
      <View className="flex-1">
        <Text variant="label" tone="warning">
          {questionedBy(askerIds, members, myId)}
        </Text>
        {canAnswer && (
          <Text variant="muted" tone="default">
            It still counts. You can reply, or withdraw it.
          </Text>
        )}
      </View>
    </View>
  );
}
