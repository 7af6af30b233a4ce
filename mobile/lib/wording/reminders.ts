export const WHEN_REMINDED: string = 'on training days';

/** What this device cannot alert about, for the top of the notification settings. */
export const ALERT_LIMIT: string | undefined = undefined;
