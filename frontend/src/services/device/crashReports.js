import Constants from 'expo-constants';

// An error's message can quote a member's text, so only its name and stack frames are sent.
const anonymise = (error) => {
    const frames = String(error?.stack).replace(String(error?.message), '');
    return Object.assign(new Error(error?.name ?? 'Error'), { stack: frames });
};

const withCrashlytics = async (work) => {
    if (!Constants.expoConfig.extra.hasCrashReports) return;
    try {
        const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
        const crashlytics = getCrashlytics();
        work((error) => recordError(crashlytics, error));
    } catch {
        // A failed report must not trouble the member.
    }
};

/** Crashlytics takes over uncaught errors when it loads, so this steps in ahead of it. */
export const startCrashReports = () =>
    withCrashlytics((record) => {
        const report = ErrorUtils.getGlobalHandler();
        ErrorUtils.setGlobalHandler((error, isFatal) => report(anonymise(error), isFatal));
        // Crashlytics watches a Promise polyfill that Hermes does not use. In development this
        // tracker is React Native's, which shows the error on screen.
        if (__DEV__) return;
        HermesInternal.enablePromiseRejectionTracker({
            allRejections: true,
            onUnhandled: (_id, reason) => record(anonymise(reason)),
        });
    });

export const reportCrash = (error) => withCrashlytics((record) => record(anonymise(error)));
