/** A browser has no alerts to tap. */
export function useAlertTaps(): void {}
