import type { Chat } from '@fitness/core';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { PartnerMenu } from '@/components/partners/PartnerMenu';
import { IconButton } from '@/components/ui/icon-button';
import { goBack } from '@/lib/navigation/go-back';
import { openSkipForm } from '@/lib/navigation/skip-form';
import { useMyId } from '@/stores/login';
import { DeleteChatButton } from './DeleteChatButton';

/** The buttons in a chat's header. */
export function ChatActions({ chat: { id, groupId, members } }: { chat: Chat }): ReactElement {
  const myId = useMyId();
  if (groupId) {
    return (
      <IconButton icon={Users} label="Group details" onPress={() => router.push(`/groups/${groupId}`)} />
    );
  }
  const partner = members.find(({ userId }) => userId !== myId);
  if (!partner) return <DeleteChatButton chatId={id} onDeleted={goBack} />;
  return (
    <>
      <IconButton
        icon={CalendarOff}
        label="Ask for a skip"
        onPress={() => openSkipForm({ partnerId: partner.userId })}
      />
      <PartnerMenu partner={partner} onEnded={goBack} />
    </>
  );
}
