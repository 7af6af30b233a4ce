import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Href } from 'expo-router';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A screen to open over the tabs when they next show, which may be after a sign-in and a restart. */
export const useLanding = create(
  persist((): { path: Href | null } => ({ path: null }), {
    name: 'landing',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
