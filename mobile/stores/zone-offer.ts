import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The offer of a zone change that was last turned down. A new trip makes a new offer. */
export const useZoneOffer = create(
  persist(() => ({ declined: '' }), { name: 'zone-offer', storage: createJSONStorage(() => AsyncStorage) }),
);
