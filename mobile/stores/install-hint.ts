import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const useInstallHint = create(
  persist(() => ({ dismissed: false }), {
    name: 'install-hint',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
