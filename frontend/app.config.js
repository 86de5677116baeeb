const fs = require('node:fs');
const path = require('node:path');

const {
    AndroidConfig,
    withAndroidColors,
    withAndroidColorsNight,
    withAndroidManifest,
} = require('expo/config-plugins');

const english = require('./assets/system-texts/en.json');
const { version } = require('./package.json');
const palette = require('./src/constants/palette.json');

const NAVY = palette.navy.light;
const { CFBundleDisplayName: name, ...permissionTexts } = english.ios;
const {
    APP_ID = 'org.example.youthforum',
    GOOGLE_MAPS_ANDROID_KEY,
    GOOGLE_MAPS_IOS_KEY,
} = process.env;

// The stores want a whole number that grows with each upload: 1.2.3 gives 1002003.
const buildNumber = version.split('.').reduce((number, part) => number * 1000 + Number(part), 0);

const findFirebaseFile = (fileName) => {
    const file = path.join(__dirname, fileName);
    return fs.existsSync(file) ? file : undefined;
};
const androidFirebaseFile = findFirebaseFile('google-services.json');
const iosFirebaseFile = findFirebaseFile('GoogleService-Info.plist');

// expo-notifications brings Firebase Messaging, which would register each phone with Google.
const withoutCloudMessaging = (config) =>
    withAndroidManifest(config, (mod) => {
        const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
            AndroidConfig.Manifest;
        addMetaDataItemToMainApplication(
            getMainApplicationOrThrow(mod.modResults),
            'firebase_messaging_auto_init_enabled',
            'false'
        );
        return mod;
    });

// A library that allows backups would otherwise stop the manifest merger.
const withOurBackupRule = (config) =>
    withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.$['tools:replace'] = 'android:allowBackup';
        return mod;
    });

// Android writes a colour's opacity first.
const toAndroidColor = (color) => `#${color.slice(7)}${color.slice(1, 7)}`;

const addColors = (scheme) => (mod) => {
    for (const [color, shades] of Object.entries(palette)) {
        mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, {
            name: `forum_${color}`,
            value: toAndroidColor(shades[scheme]),
        });
    }
    return mod;
};

// The day and night resources that src/constants/themedColor.js names.
const withPalette = (config) =>
    withAndroidColorsNight(withAndroidColors(config, addColors('light')), addColors('dark'));

// Firebase's plugins fail without both of its files.
const hasCrashReports = Boolean(androidFirebaseFile && iosFirebaseFile);
const FIREBASE_PLUGINS = [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    withoutCloudMessaging,
];
// Firebase needs frameworks, in which it and the maps can't use a prebuilt React Native.
const FIREBASE_IOS_BUILD = { useFrameworks: 'static', buildReactNativeFromSource: true };

module.exports = {
    name,
    slug: 'youth-forum',
    scheme: 'youthforum',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: './assets/system-texts/en.json', ar: './assets/system-texts/ar.json' },
    ios: {
        bundleIdentifier: APP_ID,
        buildNumber: String(buildNumber),
        googleServicesFile: iosFirebaseFile,
        config: { usesNonExemptEncryption: false },
        infoPlist: { ...permissionTexts, CFBundleAllowMixedLocalizations: true },
    },
    android: {
        package: APP_ID,
        versionCode: buildNumber,
        googleServicesFile: androidFirebaseFile,
        adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
        blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
        // A cloud backup would carry the chat's cache and contact data off the phone.
        allowBackup: false,
    },
    web: { bundler: 'metro', output: 'single' },
    plugins: [
        [
            'expo-splash-screen',
            {
                image: './assets/mark.png',
                imageWidth: 200,
                backgroundColor: NAVY,
                dark: { image: './assets/mark.png', backgroundColor: palette.background.dark },
            },
        ],
        ['expo-notifications', { icon: './assets/mark.png', color: NAVY }],
        'expo-background-task',
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-audio', { enableBackgroundPlayback: false }],
        'expo-image-picker',
        'expo-video',
        withOurBackupRule,
        withPalette,
        [
            'react-native-maps',
            {
                androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
                iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
            },
        ],
        ...(hasCrashReports ? FIREBASE_PLUGINS : []),
        [
            'expo-build-properties',
            // Built with Xcode 27, an app with no scene life cycle ends at launch.
            { ios: { enableSceneSupport: true, ...(hasCrashReports && FIREBASE_IOS_BUILD) } },
        ],
    ],
    extra: {
        hasCrashReports,
        hasMapsKey: {
            android: Boolean(GOOGLE_MAPS_ANDROID_KEY),
            ios: Boolean(GOOGLE_MAPS_IOS_KEY),
        },
    },
};
