import { create } from 'zustand';

/** Counts the times that the image caches were cleared, so that a profile photo on screen is asked for again. */
export const usePhotoCaches = create(() => ({ clearings: 0 }));
