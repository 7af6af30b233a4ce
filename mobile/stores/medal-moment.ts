import { create } from 'zustand';

/** While a check-in's result is open it presents new medals itself, so they need no second moment. */
export const useMedalMoment = create(() => ({ isOpen: false }));
