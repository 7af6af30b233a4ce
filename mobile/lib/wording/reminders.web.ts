export const WHEN_REMINDED: string = 'on training days, in the phone app only. A browser cannot remind you.';

export const ALERT_LIMIT: string | undefined =
  'In a browser, alerts show only while this app is open. Reminders need the phone app.';
