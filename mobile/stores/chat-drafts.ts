import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useLogin } from './login';

const useDrafts = create(
  persist((): Record<string, string> => ({}), {
    name: 'chat-drafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

// Two partners may share a phone, and their chat has the same id for both.
const keyOf = (chatId: string): string => `${useLogin.getState().login?.userId}:${chatId}`;

/** What I have typed in a chat and not sent. */
export function useChatDraft(chatId: string): string {
  return useDrafts((drafts) => drafts[keyOf(chatId)] ?? '');
}

export function setChatDraft(chatId: string, text: string): void {
  useDrafts.setState({ [keyOf(chatId)]: text });
}

/** Hands back words that could not be sent, ahead of anything typed since. */
export function returnToChatDraft(chatId: string, text: string): void {
  setChatDraft(chatId, [text, useDrafts.getState()[keyOf(chatId)]].filter(Boolean).join('\n'));
}

export function eraseChatDrafts(): void {
  useDrafts.setState({}, true);
}
