const { extra } = require('./app.config');

// Without its files and plugins, Firebase's native code would break the iOS build.
const UNLINKED = { platforms: { ios: null, android: null } };

module.exports = {
    dependencies: extra.hasCrashReports
        ? {}
        : {
              '@react-native-firebase/app': UNLINKED,
              '@react-native-firebase/crashlytics': UNLINKED,
          },
};
