// Crashlytics has no web client; React logs the error to the console.
export const reportCrash = async () => {};
