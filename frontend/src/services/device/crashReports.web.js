// Crashlytics has no web client; the browser logs errors to its console.
export const startCrashReports = async () => {};

export const reportCrash = async () => {};
