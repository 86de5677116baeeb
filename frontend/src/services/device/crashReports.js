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
    withCrashlytics(() => {
        const report = ErrorUtils.getGlobalHandler();
        ErrorUtils.setGlobalHandler((error, isFatal) => report(anonymise(error), isFatal));
    });

export const reportCrash = (error) => withCrashlytics((record) => record(anonymise(error)));
