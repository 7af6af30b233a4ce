// Bugsnag's Expo library cannot be loaded in a browser.

export function startCrashReports(): void {}

export function reportCrash(_error: Error): void {}
