// Checks what can be checked of the phone builds with no Android or Apple SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

import { FRONTEND, MODULES } from './paths.js';
import { findManifestClashes, findUnseenLibraries } from './phone/manifestClashes.js';
import { EXPO_CLI, EXPO_ENV, runNode } from './run.js';

const BUILD_FILES = [
    'app.config.js',
    'react-native.config.js',
    'package.json',
    'assets',
    'src/constants/palette.json',
];
// The fullest build, with Maps and Firebase.
const SETTINGS = {
    '.env': 'GOOGLE_MAPS_ANDROID_KEY=example-key\nGOOGLE_MAPS_IOS_KEY=example-key',
    'google-services.json': '{}',
    'GoogleService-Info.plist': '<plist><dict></dict></plist>',
};
const PERMISSIONS = [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
];
// Expo builds these together, with all that they download.
const MADE_BY_EXPO = /^(expo$|expo-|@expo\/)/;

const project = fs.mkdtempSync(path.join(os.tmpdir(), 'youth-forum-native-'));
process.on('exit', () => fs.rmSync(project, { recursive: true }));

const runExpo = (...args) =>
    runNode([EXPO_CLI, ...args], { cwd: project, env: { ...EXPO_ENV, CI: '1' } });
const findFiles = (folder, ...names) =>
    names.map((name) => path.join(folder, name)).filter(fs.existsSync);
const readText = (file) => fs.readFileSync(file, 'utf8');
const readManifest = async (file) =>
    (await configPlugins.XML.readXMLAsync({ path: file })).manifest;

const copyProject = () => {
    for (const name of BUILD_FILES) {
        fs.cpSync(path.join(FRONTEND, name), path.join(project, name), { recursive: true });
    }
    for (const [name, text] of Object.entries(SETTINGS)) {
        fs.writeFileSync(path.join(project, name), text);
    }
    fs.symlinkSync(MODULES, path.join(project, 'node_modules'), 'junction');
};

// Several plugins edit the app delegate by pattern, and one that misses may only warn.
const checkIosProject = () => {
    const folder = path.join(project, 'ios/YouthForum');
    const appDelegate = readText(path.join(folder, 'AppDelegate.swift'));
    assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
    assert.match(appDelegate, /FirebaseApp\.configure\(\)/);
    assert.match(appDelegate, /GMSServices\.provideAPIKey\("example-key"\)/);
    const infoPlist = readText(path.join(folder, 'Info.plist'));
    assert.match(infoPlist, /EXExpoAppSceneDelegate/);
    assert.match(infoPlist, /com\.expo\.modules\.backgroundtask\.processing/);
    const podfile = readText(path.join(project, 'ios/Podfile'));
    assert.match(podfile, /react-native-maps\/Google/);
    assert.match(podfile, /RNFirebaseDisableSPM = true/);
};

const askAutolinking = (command) => {
    const args = [path.join(MODULES, 'expo/bin/autolinking'), command, '-p', 'android', '--json'];
    return JSON.parse(execFileSync(process.execPath, args, { cwd: project }));
};

/** Each linked library's Android folder, as `[name, folder]`. */
const listAndroidLibraries = () => [
    ...askAutolinking('resolve').modules.flatMap(({ packageName, projects }) =>
        projects.map(({ sourceDir }) => [packageName, sourceDir])
    ),
    ...Object.values(askAutolinking('react-native-config').dependencies).map(
        ({ name, platforms }) => [name, platforms.android.sourceDir]
    ),
];

const listPermissions = (manifests) => {
    const entries = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
    const names = (wanted) => entries.filter(wanted).map(({ $ }) => $['android:name']);
    const removed = names(({ $ }) => $['tools:node'] === 'remove');
    return [...new Set(names(({ $ }) => !removed.includes($['android:name'])))]
        .map((name) => name.replace('android.permission.', ''))
        .sort();
};

const checkAndroidProject = async () => {
    const ours = await readManifest(path.join(project, 'android/app/src/main/AndroidManifest.xml'));
    const manifests = [ours];
    const faults = [];
    const libraries = listAndroidLibraries();
    for (const [name, folder] of libraries) {
        const main = path.join(folder, 'src/main');
        for (const file of findFiles(main, 'AndroidManifest.xml', 'AndroidManifestNew.xml')) {
            const theirs = await readManifest(file);
            manifests.push(theirs);
            faults.push(...findManifestClashes(ours, theirs).map((clash) => `${name}: ${clash}`));
        }
        if (MADE_BY_EXPO.test(name)) continue;
        const unseen = findFiles(folder, 'build.gradle', 'build.gradle.kts')
            .map(readText)
            .flatMap(findUnseenLibraries);
        faults.push(...unseen.map((library) => `${name} brings ${library}: read its manifest`));
    }
    assert.deepEqual(faults, []);
    assert.deepEqual(listPermissions(manifests), PERMISSIONS);
    console.log(`Our manifest agrees with those of ${new Map(libraries).size} linked libraries.`);
};

copyProject();
// Offline, this compares what is installed with the list of versions inside the expo package.
runExpo('install', '--check');
runExpo('prebuild', '--no-install');
checkIosProject();
await checkAndroidProject();
