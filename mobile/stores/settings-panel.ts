import { create } from 'zustand';

export const useSettingsPanel = create(() => ({ open: false }));
