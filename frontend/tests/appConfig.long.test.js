import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const FRONTEND = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const BUILD_FILES = [
    'app.config.js',
    'react-native.config.js',
    'package.json',
    'assets',
    'src/constants/palette.json',
];

// A copy, so that a developer's own settings and Firebase files play no part.
let project;
beforeEach(() => {
    project = fs.mkdtempSync(path.join(os.tmpdir(), 'youth-forum-config-'));
    BUILD_FILES.forEach((name) =>
        fs.cpSync(path.join(FRONTEND, name), path.join(project, name), { recursive: true })
    );
    fs.symlinkSync(
        path.join(FRONTEND, '../node_modules'),
        path.join(project, 'node_modules'),
        'junction'
    );
});
afterEach(() => fs.rmSync(project, { recursive: true }));

const runNode = (args) =>
    promisify(execFile)(process.execPath, [...process.execArgv, ...args], {
        cwd: project,
        env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
const askTool = async (tool, ...args) =>
    JSON.parse((await runNode([require.resolve(tool), ...args, '--json'])).stdout);

const listLinkedLibraries = async (platform) => {
    const { dependencies } = await askTool(
        'expo/bin/autolinking',
        'react-native-config',
        '--platform',
        platform
    );
    return Object.keys(dependencies);
};

const introspect = async () => {
    const config = await askTool('expo/bin/cli', 'config', '--type', 'introspect');
    const { ios, android } = config._internal.modResults;
    return {
        config,
        infoPlist: ios.infoPlist,
        manifest: android.manifest.manifest,
        strings: android.strings,
        dayColors: android.colors.resources.color,
        nightColors: android.colorsNight.resources.color,
    };
};

const readTexts = (config, language) =>
    JSON.parse(fs.readFileSync(path.join(FRONTEND, config.locales[language]))).ios;
const listNames = (entries) =>
    entries.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name']);
const listPlugins = (config) => config.plugins.map((plugin) => [plugin].flat()[0]);

test('a build with no keys has its permissions explained in both languages, and no Firebase', async () => {
    const { config, infoPlist, manifest, strings, dayColors, nightColors } = await introspect();

    const purposes = Object.keys(infoPlist).filter(
        (key) => key.endsWith('UsageDescription') && !key.includes('LocalNetwork')
    );
    expect(purposes).toEqual(
        expect.arrayContaining(['NSCameraUsageDescription', 'NSMicrophoneUsageDescription'])
    );
    for (const purpose of purposes) {
        expect(infoPlist[purpose]).toBe(readTexts(config, 'en')[purpose]);
        expect(readTexts(config, 'ar')[purpose]).toMatch(/[\u0600-\u06ff]/);
    }
    const permissions = listNames(manifest['uses-permission']);
    expect(permissions).toEqual(
        expect.arrayContaining([
            'android.permission.RECORD_AUDIO',
            'android.permission.SCHEDULE_EXACT_ALARM',
        ])
    );
    expect(permissions.join()).not.toMatch(/LOCATION|CONTACTS|SYSTEM_ALERT|FOREGROUND_SERVICE/);
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['fetch', 'processing']);
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
        'com.expo.modules.backgroundtask.processing',
    ]);
    expect(infoPlist.UIApplicationSceneManifest).toBeDefined();
    expect(manifest.application[0].$).toMatchObject({
        'android:allowBackup': 'false',
        'tools:replace': 'android:allowBackup',
    });

    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
        'youthforum'
    );
    expect(JSON.stringify(manifest.application[0].activity)).toContain(
        '"android:scheme":"youthforum"'
    );
    expect(manifest.application[0].$['android:supportsRtl']).toBe('true');
    expect(dayColors).toContainEqual({ $: { name: 'forum_onPrimaryWash' }, _: '#29FFFFFF' });
    expect(nightColors).toContainEqual({ $: { name: 'forum_surface' }, _: '#182238' });
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
    expect(strings.resources.string).toContainEqual(
        expect.objectContaining({
            _: 'automatic',
            $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
        })
    );

    expect(listPlugins(config).join()).not.toMatch(/firebase/);
    for (const linked of await Promise.all(PLATFORMS.map(listLinkedLibraries))) {
        expect(linked).toContain('react-native-maps');
        expect(linked.join()).not.toMatch(/firebase/);
    }
    expect(config.extra).toMatchObject({
        hasCrashReports: false,
        hasMapsKey: { android: false, ios: false },
    });
});

test('the Maps keys and the Firebase files reach the build', async () => {
    fs.writeFileSync(path.join(project, 'google-services.json'), '{}');
    fs.writeFileSync(
        path.join(project, 'GoogleService-Info.plist'),
        '<plist><dict></dict></plist>'
    );
    fs.writeFileSync(
        path.join(project, '.env'),
        'GOOGLE_MAPS_ANDROID_KEY=example-android-key\nGOOGLE_MAPS_IOS_KEY=example-ios-key'
    );
    const { config, infoPlist, manifest } = await introspect();

    expect(infoPlist.GMSApiKey).toBe('example-ios-key');
    expect(manifest.application[0]['meta-data']).toContainEqual({
        $: {
            'android:name': 'com.google.android.geo.API_KEY',
            'android:value': 'example-android-key',
        },
    });
    expect(manifest.application[0]['meta-data']).toContainEqual({
        $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
    expect(config._internal.modResults.ios.podfileProperties).toMatchObject({
        'ios.useFrameworks': 'static',
        'ios.buildReactNativeFromSource': 'true',
    });
    for (const linked of await Promise.all(PLATFORMS.map(listLinkedLibraries))) {
        expect(linked).toContain('@react-native-firebase/crashlytics');
    }
    expect(listPlugins(config)).toEqual(
        expect.arrayContaining(['@react-native-firebase/app', '@react-native-firebase/crashlytics'])
    );
    expect(config.extra).toMatchObject({
        hasCrashReports: true,
        hasMapsKey: { android: true, ios: true },
    });
});

test('a store build for either platform must name an HTTPS server', async () => {
    const addresses = ['https://forum.example.org/', undefined, 'http://forum.example.org'];
    const script = `
        const { resolver } = require(${JSON.stringify(path.join(FRONTEND, 'metro.config.js'))});
        const bundle = (platform) => (url) => {
            process.env = url ? { EXPO_PUBLIC_SERVER_URL: url } : {};
            const context = { dev: false, resolveRequest: () => 'resolved' };
            try {
                return resolver.resolveRequest(context, './serverAddress', platform);
            } catch (error) {
                return error.message;
            }
        };
        const addresses = ${JSON.stringify(addresses)};
        JSON.stringify(${JSON.stringify(PLATFORMS)}.map((platform) => addresses.map(bundle(platform))));`;

    const refused = expect.stringContaining('Set EXPO_PUBLIC_SERVER_URL');
    const { stdout } = await runNode(['--print', script]);
    expect(JSON.parse(stdout)).toEqual(PLATFORMS.map(() => ['resolved', refused, refused]));
});
