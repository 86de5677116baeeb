import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MB } from '../../../common/limits';
import { eraseCachedMedia, forgetCachedMedia } from '../../src/services/device/media/mediaCache';
import { saveMedia } from '../../src/services/device/media/mediaSaving';
import {
    discardKeptFile,
    eraseKeptFiles,
    keepFile,
    openKeptFile,
} from '../../src/services/device/storage/keptFiles';
import { compressPicture } from '../../src/services/pictureCompression';
import { disk, File, Paths, putFile } from '../support/fakeFileSystem';

jest.mock('expo-image', () => ({
    Image: { getCachePathAsync: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../src/services/api/signInKeeper', () => ({
    withAccessToken: (call) => call('token'),
}));

const withCode = (code, values) => expect.objectContaining({ code, ...values });

beforeEach(() => {
    jest.resetAllMocks();
    jest.useFakeTimers();
    disk.clear();
    shareAsync.mockResolvedValue();
});

describe('compression', () => {
    const HEIC = '\0\0\0\x18ftypheic';
    const PNG = '\x89PNG';

    const decodeAs = (original) => {
        let size = original;
        const saveAsync = async ({ format }) => ({
            ...size,
            uri: putFile(`redrawn.${format}`, { size: 500 }).uri,
        });
        const context = {
            resize: (wanted) => (size = wanted),
            renderAsync: async () => {
                if (!size) throw new Error('Could not load the image');
                return { ...size, saveAsync, release: () => {} };
            },
            release: jest.fn(),
        };
        ImageManipulator.manipulate.mockReturnValue(context);
        return context;
    };

    test.each([
        ['a JPEG', undefined, 'photo.jpg', 'image/jpeg'],
        ['a HEIC named .jpg', HEIC, 'photo.jpg', 'image/jpeg'],
        ['a PNG named .jpg', PNG, 'photo.png', 'image/png'],
    ])('%s of 30 MB is redrawn within 2048 px', async (_, header, name, mimeType) => {
        const context = decodeAs({ width: 3000, height: 4000 });
        const { file } = await compressPicture(putFile('photo.jpg', { header, size: 30 * MB }));
        expect(file).toMatchObject({ name, mimeType, width: 1536, height: 2048, size: 500 });
        expect(context.release).toHaveBeenCalled();
    });

    test('a long screenshot keeps 1,080 px across', async () => {
        decodeAs({ width: 1440, height: 12_000 });
        const { file } = await compressPicture(putFile('page.png', { header: PNG, size: MB }));
        expect(file).toMatchObject({ width: 1080, height: 9000 });
    });

    test.each([
        ['a GIF', { header: 'GIF89a' }, { width: 40, height: 30 }],
        ['a JPEG that would only grow', { size: 100 }, { width: 40, height: 30 }],
        ['a HEIC that the device cannot decode', { header: HEIC }, null],
    ])('%s goes up as it is', async (_, content, decoded) => {
        decodeAs(decoded);
        const original = putFile('photo.jpg', content);
        expect((await compressPicture(original)).file).toEqual({ ...original, ...decoded });
    });

    test.each([
        ['text', { header: 'Dear members' }, withCode('unsupported')],
        ['an empty file', { size: 0 }, withCode('unsupported')],
        [
            'a PNG of 30,000 × 30,000',
            { header: `${PNG.padEnd(16, '\0')}\0\0\x75\x30\0\0\x75\x30` },
            withCode('unsupported'),
        ],
        [
            'a GIF of 11 MB',
            { header: 'GIF89a', size: 11 * MB },
            withCode('too_large', { maxMb: 10 }),
        ],
    ])('%s is refused', async (_, content, failure) => {
        decodeAs(null);
        await expect(compressPicture(putFile('photo.jpg', content))).rejects.toEqual(failure);
    });
});

describe('kept files', () => {
    test('a copy outlives the picker’s cache and a move of the documents folder', async () => {
        const original = putFile('photo.jpg');
        const kept = JSON.parse(JSON.stringify(await keepFile('account', original)));
        disk.delete(original.uri);

        const [[uri, bytes]] = disk;
        disk.clear();
        disk.set(uri.replace(Paths.document, 'file:///moved'), bytes);
        const move = jest.replaceProperty(Paths, 'document', 'file:///moved');
        expect(await openKeptFile('account', kept)).toEqual({
            ...original,
            uri: expect.stringMatching(/^file:\/\/\/moved\/.+\.jpg$/),
        });

        await discardKeptFile('account', kept);
        await expect(openKeptFile('account', kept)).rejects.toEqual(withCode('media_gone'));
        move.restore();
    });

    test('erasing one account’s copies leaves another’s', async () => {
        const own = await keepFile('one', putFile('a.jpg'));
        const others = await keepFile('other', putFile('b.jpg'));
        await eraseKeptFiles('one');
        await expect(openKeptFile('one', own)).rejects.toEqual(withCode('media_gone'));
        await expect(openKeptFile('other', others)).resolves.toMatchObject({ name: 'b.jpg' });
    });

    test('a full device is reported', async () => {
        const copy = jest.spyOn(File.prototype, 'copy').mockImplementation(() => {
            throw new Error('No space left on device');
        });
        await expect(keepFile('one', putFile('a.jpg'))).rejects.toEqual(withCode('device_full'));
        copy.mockRestore();
    });
});

describe('saving', () => {
    const url = '/media/example.jpg';
    const serve = () =>
        File.downloadFileAsync.mockImplementation(async (_, { uri }) => disk.set(uri, 'bytes'));

    test.each([
        ['محضر الاجتماع.pdf', 'محضر الاجتماع.pdf'],
        ['../up [1].txt', '.._up _1_.txt'],
        [`${'ع'.repeat(200)}.pdf`, `${'ع'.repeat(118)}.pdf`],
    ])('%s is downloaded with the token and shared', async (fileName, sharedName) => {
        serve();
        await saveMedia({ url, fileName });
        expect(File.downloadFileAsync.mock.calls[0][2].headers.Authorization).toBe('Bearer token');
        expect(shareAsync.mock.calls).toEqual([[...disk.keys()]]);
        expect(new File(...disk.keys()).name).toBe(sharedName);
    });

    test('a picture already seen needs no network, and both copies go when it is removed', async () => {
        putFile('seen');
        Image.getCachePathAsync.mockResolvedValue('/cache/seen');
        await saveMedia({ url, fileName: 'example.jpg' });
        expect(File.downloadFileAsync).not.toHaveBeenCalled();
        expect(disk.size).toBe(2);

        await forgetCachedMedia([url]);
        expect(disk.size).toBe(0);
    });

    test('a download that ends just as it is cancelled shares nothing', async () => {
        serve();
        const transfer = { signal: { aborted: true }, onProgress: () => {} };
        await expect(saveMedia({ url, fileName: 'a.jpg' }, transfer)).rejects.toEqual(
            withCode('cancelled')
        );
        expect(File.downloadFileAsync.mock.lastCall[2]).toMatchObject(transfer);
        expect(shareAsync).not.toHaveBeenCalled();
    });

    test('a sheet that fails says so', async () => {
        serve();
        shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));
        await expect(saveMedia({ url, fileName: 'a.jpg' })).rejects.toThrow('Failed to share');
    });

    test('downloads, picked files and cached pictures go when the account closes', async () => {
        serve();
        await saveMedia({ url, fileName: 'example.jpg' });
        putFile('ImagePicker/picked.jpg');
        putFile('DocumentPicker/picked.pdf');
        putFile(Platform.select({ ios: 'ExpoAudio/take.m4a', android: 'Audio/take.m4a' }));
        await eraseCachedMedia();
        expect(disk.size).toBe(0);
        expect(Image.clearDiskCache).toHaveBeenCalled();
    });

    test.each([
        ['response has status: 404', 'not_found'],
        ['response has status 401', 'unauthenticated'],
        ['The network connection was lost.', 'unreachable'],
    ])('“%s” shares nothing', async (message, code) => {
        File.downloadFileAsync.mockRejectedValue(new Error(message));
        await expect(saveMedia({ url, fileName: 'a.jpg' })).rejects.toEqual(withCode(code));
        expect(shareAsync).not.toHaveBeenCalled();
    });
});
