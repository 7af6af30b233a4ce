import { routes } from '@fitness/core';
import { randomUUID } from 'expo-crypto';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { Notice } from '@/components/ui/notice';
import type { ShownMessage } from '@/lib/chat/messages';
import { useSendMessage } from '@/lib/hooks/chat/writes';
import { returnToChatDraft, setChatDraft, useChatDraft } from '@/stores/chat-drafts';
import { Quote } from './Quote';

interface ComposerProps {
  chatId: string;
  replyTo?: ShownMessage;
  onReplyEnd: () => void;
}

export function Composer({ chatId, replyTo, onReplyEnd }: ComposerProps): ReactElement {
  const sendMessage = useSendMessage();
  const text = useChatDraft(chatId);
  const [problem, setProblem] = useState<string>();
  const field = useRef<TextInput>(null);

  useEffect(() => {
    if (replyTo) field.current?.focus();
  }, [replyTo]);

  function send(): void {
    const input = routes.sendMessage.body.safeParse({
      id: randomUUID(),
      chatId,
      body: text,
      replyToId: replyTo?.id,
    });
    setProblem(input.error?.issues[0]?.message);
    if (!input.success) return;
    setChatDraft(chatId, '');
    sendMessage(input.data).then(onReplyEnd, () => {
      returnToChatDraft(chatId, text);
      setProblem('The message could not be saved. Try again.');
    });
  }

  return (
    <>
      {replyTo && (
        <View className="flex-row items-center justify-between">
          <Quote message={replyTo} />
          <IconButton icon={X} label="Cancel reply" tone="muted" onPress={onReplyEnd} />
        </View>
      )}
      {problem ? <Notice tone="error" message={problem} /> : null}
      <View className="flex-row items-end gap-2">
        <Input
          ref={field}
          multiline
          aria-label="Message"
          placeholder="Message"
          value={text}
          onChangeText={(typed) => setChatDraft(chatId, typed)}
          invalid={Boolean(problem)}
          className="max-h-32 min-h-12 flex-1 rounded-3xl px-4 py-3 web:[field-sizing:content]"
        />
        <IconButton
          icon={Send}
          label="Send"
          tone="onPrimary"
          disabled={!text.trim()}
          onPress={send}
          className="h-12 w-12 bg-primary"
        />
      </View>
    </>
  );
}
