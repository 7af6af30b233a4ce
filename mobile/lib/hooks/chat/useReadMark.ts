import { useEffect, useState } from 'react';
import type { ShownMessage } from '@/lib/chat/messages';
import { unreadAmong } from '@/lib/chat/unread';
import { useIsInFront } from '@/lib/hooks/device/useIsInFront';
import { serverNowMs } from '@/stores/clock';
import { isOnline, useConnection } from '@/stores/connection';
import { useMyId } from '@/stores/login';
import { useLayerIds } from '@/stores/toasts';
import { useMarkChatRead } from './writes';

export interface ReadMark {
  /** The chat is in front, with no photo or sheet over it. */
  canBeSeen: boolean;
  unread: ShownMessage[];
  /** The first message that was waiting when I came to the chat. It stays the same while I read. */
  firstNewId?: string;
  /** Reports a message as on screen, which reads the chat up to it if anyone can be looking. */
  show(seq: number): void;
}

/** How far I have read a chat. `savedSeq` is how far the server last said. */
export function useReadMark(chatId: string, messages: ShownMessage[], savedSeq: number): ReadMark {
  const { mutate: markRead } = useMarkChatRead();
  const myId = useMyId();
  const isInFront = useIsInFront();
  const isCovered = useLayerIds(({ ids }) => ids.length > 0);
  const canBeSeen = isInFront && !isCovered;
  const online = useConnection(isOnline);
  const [seenSeq, setSeenSeq] = useState(0);
  const readSeq = Math.max(savedSeq, seenSeq);

  const beginVisit = () => ({ isInFront, readSeq, beganAtMs: serverNowMs() });
  const [visit, setVisit] = useState(beginVisit);
  if (visit.isInFront !== isInFront) setVisit(beginVisit);

  useEffect(() => {
    if (online && seenSeq > savedSeq) markRead({ chatId, seq: seenSeq });
  }, [online, chatId, seenSeq, savedSeq, markRead]);

  const [firstNew] = unreadAmong(messages, visit.readSeq, myId);
  return {
    canBeSeen,
    unread: unreadAmong(messages, readSeq, myId),
    firstNewId:
      firstNew?.createdAt && Date.parse(firstNew.createdAt) <= visit.beganAtMs ? firstNew.id : undefined,
    show(seq) {
      if (canBeSeen) setSeenSeq((seen) => Math.max(seen, seq));
    },
  };
}
