import Constants from 'expo-constants';

// An error's message can quote a member's text, so only its name and stack frames are sent.
const anonymise = (error) => {
    const frames = String(error?.stack).replace(String(error?.message), '');
    return Object.assign(new Error(error?.name ?? 'Error'), { stack: frames });
};

export const reportCrash = async (error) => {
    if (!Constants.expoConfig.extra.hasCrashReports) return;
    try {
        const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
        recordError(getCrashlytics(), anonymise(error));
    } catch {
        // A failed report must not trouble the member.
    }
};
