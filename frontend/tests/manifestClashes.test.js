import { findManifestClashes, findUnseenLibraries } from '../../scripts/phone/manifestClashes';

const withApplication = ($, children) => ({ application: [{ $, ...children }] });

test('a library may not set an attribute otherwise than the app, unless the app overrules it', () => {
    const ours = { 'android:allowBackup': 'false' };
    const library = withApplication({ 'android:allowBackup': 'true', 'android:largeHeap': 'true' });
    expect(findManifestClashes(withApplication(ours), library)).toEqual([
        'application has android:allowBackup="true", ours "false"',
    ]);
    const overruling = withApplication({ ...ours, 'tools:replace': 'android:allowBackup' });
    expect(findManifestClashes(overruling, library)).toEqual([]);
});

test('inner elements clash only under the same name', () => {
    const withData = (name, value) =>
        withApplication(
            {},
            { 'meta-data': [{ $: { 'android:name': name, 'android:value': value } }] }
        );
    expect(findManifestClashes(withData('a', '1'), withData('a', '2'))).toHaveLength(1);
    expect(findManifestClashes(withData('a', '1'), withData('b', '2'))).toEqual([]);
});

test('a third-party Gradle dependency is named, since its manifest is out of sight', () => {
    const gradleFile = `dependencies {
        implementation "com.facebook.react:react-native:+"
        implementation 'com.github.kaushik-naik:TAndroidLame:277c2ab4b0'
        api("org.example:codec:1.0")
        testImplementation 'junit:junit:4.13.2'
    }`;
    expect(findUnseenLibraries(gradleFile)).toEqual([
        'com.github.kaushik-naik:TAndroidLame',
        'org.example:codec',
    ]);
});
