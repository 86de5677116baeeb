import { randomUUID } from 'node:crypto';

const NEVER = new Promise(() => {});

/** What outlives a run of the app. */
export const createHardware = () => ({
    values: new Map(),
    secrets: new Map(),
    files: new Map(),
    forgottenUrls: [],
    hasNetwork: true,
});

/** Stands in for each device module during one `run` of the app. A killed run's calls never end. */
export const replaceDeviceModules = ({ values, secrets, files, forgottenUrls }, run) => {
    const whileAlive = (calls) =>
        Object.fromEntries(
            Object.entries(calls).map(([name, call]) => [
                name,
                async (...args) => (run.isKilled ? NEVER : call(...args)),
            ])
        );
    const replace = (name, module) => jest.doMock(`../../../src/${name}`, () => module);

    jest.doMock('@react-native-async-storage/async-storage', () =>
        whileAlive({
            getItem: (key) => values.get(key) ?? null,
            setItem: (key, value) => values.set(key, value),
            removeItem: (key) => values.delete(key),
            getAllKeys: () => [...values.keys()],
            multiGet: (keys) => keys.map((key) => [key, values.get(key) ?? null]),
            multiRemove: (keys) => keys.forEach((key) => values.delete(key)),
        })
    );
    jest.doMock('expo-secure-store', () => ({
        getItem: (key) => secrets.get(key) ?? null,
        setItem: (key, value) => void (run.isKilled || secrets.set(key, value)),
        ...whileAlive({ deleteItemAsync: (key) => secrets.delete(key) }),
    }));
    replace(
        'services/device/storage/keptFiles',
        whileAlive({
            keepFile: (_, { blob, ...details }) => {
                const id = randomUUID();
                files.set(id, blob);
                return { ...details, id };
            },
            openKeptFile: (_, { id, ...details }) => ({ ...details, uri: id, blob: files.get(id) }),
            listKeptFiles: () => [],
            discardKeptFile: (_, { id }) => files.delete(id),
            eraseKeptFiles: () => files.clear(),
        })
    );
    replace('services/device/files/fileRanges', {
        readRange: async ({ blob }, start, end) =>
            Buffer.from(await blob.slice(start, end).arrayBuffer()),
    });
    replace('services/device/files/localFiles', {
        appendFile: (form, field, { blob, name }) => form.append(field, blob, name),
    });
    replace('services/device/media/mediaCache', {
        forgetCachedMedia: (urls) => forgottenUrls.push(...urls),
        eraseCachedMedia: () => {},
    });
    replace('services/attachmentPreparation', {
        prepareAttachment: async ({ kind, file }) => ({ kind, file }),
        dropPrepared: () => {},
    });
    replace('services/device/media/voiceAudio', {});
    replace('services/device/networkStatus', { watchNetwork: run.watchNetwork });
    replace('services/device/foreground', { watchForeground: () => () => {} });
    replace('services/device/notifications/presence', {
        isMemberPresent: () => true,
        areTimersStopped: () => false,
    });
    replace('services/device/randomId', { createRandomId: randomUUID });
    replace('services/device/serverAddress', { SERVER_URL: run.cable.url });

    // These need more of the phone, and have no part in the chat.
    replace('store/storedPictures', { queueStoredPictures: () => {} });
    replace('store/news/newsFeature', { newsFeature: {} });
    replace('store/gatherings/gatheringsFeature', { gatheringsFeature: {} });
    replace('store/push/pushFeature', { pushFeature: {} });
    replace('store/push/backgroundCheck', {});
    replace('store/reminders/remindersFeature', { remindersFeature: {} });
};
