/** On a phone, every way out of a screen passes through the navigator. */
export const useBrowserExit: (guarded: boolean, onBack: () => void) => void = () => undefined;
