import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Far more than a day's stories. */
const REMEMBERED_CHECK_INS = 500;

export const useSeenStories = create(
  persist(() => ({ checkInIds: [] as string[] }), {
    name: 'seen-stories',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function markSeen(checkInId: string): void {
  useSeenStories.setState(({ checkInIds }) => ({
    checkInIds: [...new Set([checkInId, ...checkInIds])].slice(0, REMEMBERED_CHECK_INS),
  }));
}
