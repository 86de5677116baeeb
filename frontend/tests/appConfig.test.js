import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const FRONTEND = path.join(__dirname, '..');

const introspect = async (env) => {
    const { stdout } = await promisify(execFile)(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
        {
            cwd: FRONTEND,
            env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
        }
    );
    const config = JSON.parse(stdout);
    const { ios, android } = config._internal.modResults;
    return { config, infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
};

const readTexts = (config, language) =>
    JSON.parse(fs.readFileSync(path.join(FRONTEND, config.locales[language]))).ios;
const listNames = (entries) =>
    entries.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name']);
const listPlugins = (config) => config.plugins.map((plugin) => [plugin].flat()[0]);

let folder;
beforeAll(() => {
    folder = fs.mkdtempSync(path.join(os.tmpdir(), 'youth-forum-firebase-'));
});
afterAll(() => fs.rmSync(folder, { recursive: true }));

test('a build with no keys has its permissions explained in both languages, and no Firebase', async () => {
    const { config, infoPlist, manifest } = await introspect({ GOOGLE_SERVICES_DIR: folder });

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
    expect(permissions.join()).not.toMatch(/LOCATION|CONTACTS|SYSTEM_ALERT/);

    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
        'youthforum'
    );
    expect(JSON.stringify(manifest.application[0].activity)).toContain(
        '"android:scheme":"youthforum"'
    );
    expect(manifest.application[0].$['android:supportsRtl']).toBe('true');

    expect(listPlugins(config).join()).not.toMatch(/firebase/);
    expect(config.extra).toMatchObject({
        hasCrashReports: false,
        hasMapsKey: { android: false, ios: false },
    });
});

test('the Maps keys and the Firebase files reach the build', async () => {
    fs.writeFileSync(path.join(folder, 'google-services.json'), '{}');
    fs.writeFileSync(path.join(folder, 'GoogleService-Info.plist'), '<plist><dict></dict></plist>');
    const { config, infoPlist, manifest } = await introspect({
        GOOGLE_SERVICES_DIR: folder,
        GOOGLE_MAPS_ANDROID_KEY: 'example-android-key',
        GOOGLE_MAPS_IOS_KEY: 'example-ios-key',
    });

    expect(infoPlist.GMSApiKey).toBe('example-ios-key');
    expect(manifest.application[0]['meta-data']).toContainEqual({
        $: {
            'android:name': 'com.google.android.geo.API_KEY',
            'android:value': 'example-android-key',
        },
    });
    expect(listPlugins(config)).toEqual(
        expect.arrayContaining(['@react-native-firebase/app', '@react-native-firebase/crashlytics'])
    );
    expect(config.extra).toMatchObject({
        hasCrashReports: true,
        hasMapsKey: { android: true, ios: true },
    });
});
