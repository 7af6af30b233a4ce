import { create } from 'zustand';

/** Counts the times that they were cleared, so that a profile photo on screen is asked for again. */
export const usePhotoCaches = create(() => ({ clearings: 0 }));
