import { type ChatPreview, DELETED_USER } from '@fitness/core';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { DeleteChatButton } from '@/components/chat/DeleteChatButton';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { ChatCard } from './ChatCard';

export function ClosedChatCard({ chat }: { chat: ChatPreview }): ReactElement {
  return (
    <ChatCard
      title={DELETED_USER}
      chat={chat}
      picture={<Avatar id={null} name="?" size={44} />}
      badges={<Badge icon={Lock} label="Read-only" />}
      corner={<DeleteChatButton chatId={chat.chatId} />}
    />
  );
}
