import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { openURL } from 'expo-linking';
import { useState } from 'react';
import { BackHandler, Button, Linking } from 'react-native';

import LinkedText from '../../src/components/common/LinkedText';
import Picture from '../../src/components/pictures/Picture';
import PictureViewer from '../../src/components/pictures/PictureViewer';
import ActionSheet from '../../src/components/ui/overlays/ActionSheet';
import { usePickerActions } from '../../src/hooks/media/usePickerActions';
import { getAccessToken, peekAccessToken } from '../../src/services/api/signInKeeper';
import { socketChanged } from '../../src/store/connectionSlice';
import { selectNotice } from '../../src/store/noticeSlice';
import { splitByDirection } from '../../src/utils/text/textParts';
import { makeMedia } from '../support/exampleNews';
import { putFile } from '../support/fakeFileSystem';
import { renderScreen, showScreen } from '../support/renderScreen';
import { press } from '../support/steps';

jest.mock('expo-image-picker', () => ({
    ...jest.requireActual('expo-image-picker/src/ImagePicker.types'),
    getMediaLibraryPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
    requestMediaLibraryPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
    launchImageLibraryAsync: jest.fn(),
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('../../src/services/api/signInKeeper');

describe('picking', () => {
    const onPicked = jest.fn();
    const Sheet = ({ route: { params } }) => {
        const actions = usePickerActions({
            ...params,
            kinds: ['image', 'video'],
            limit: 2,
            onPicked,
        });
        return <ActionSheet title="Attach" actions={actions} onClose={() => {}} />;
    };
    const open = async ({ camera = {}, name = 'room', account } = {}) => {
        const answer = (overrides) => ({ granted: true, canAskAgain: true, ...overrides });
        onPicked.mockClear();
        ImagePicker.launchCameraAsync.mockReset();
        ImagePicker.getCameraPermissionsAsync.mockResolvedValue(answer(camera));
        ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(answer(camera));
        const store = await showScreen(Sheet, { params: { name }, account });
        return () => selectNotice(store.getState());
    };

    test('photos and videos come as local files, up to the limit, with no photo permission', async () => {
        const photo = { ...putFile('a.jpg'), type: 'image', width: 40, height: 30 };
        const video = { ...putFile('b.mp4'), type: 'video', fileName: 'Clip.mp4', duration: 9500 };
        ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [photo, video, photo] });
        const getNotice = await open();
        await press('Choose from library');

        expect(onPicked.mock.calls[0][0]).toMatchObject([
            { kind: 'image', file: { uri: photo.uri, name: 'a.jpg', size: 1000, width: 40 } },
            { kind: 'video', file: { name: 'Clip.mp4', durationSec: 9.5 } },
        ]);
        expect(getNotice()).toMatch(/room for only 2/);
        expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0].videoExportPreset).toBe(
            ImagePicker.VideoExportPreset.H264_1280x720
        );
    });

    test('cancelling says nothing, and a camera that fails says so', async () => {
        const getNotice = await open();
        ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
        await press('Record a video');
        expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(
            expect.objectContaining({ mediaTypes: ['videos'], videoMaxDuration: 60 })
        );
        expect(getNotice()).toBeNull();

        ImagePicker.launchCameraAsync.mockRejectedValueOnce(new Error('No camera'));
        await press('Take a photo');
        expect(getNotice()).toMatch(/Couldn’t use the camera/);
        expect(onPicked).not.toHaveBeenCalled();
    });

    test('a photo taken while Android ended the app comes back to where it was asked for', async () => {
        const photo = { ...putFile('a.jpg'), type: 'image' };
        ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [photo] });
        await open();
        ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
        await press('Take a photo');

        const countAfterStart = async (options) => {
            screen.unmount();
            await open(options);
            return onPicked.mock.calls.length;
        };
        expect(await countAfterStart({ name: 'news' })).toBe(0);
        expect(await countAfterStart({ account: { id: 'another' } })).toBe(0);
        expect(await countAfterStart()).toBe(1);
        expect(onPicked.mock.lastCall[0]).toMatchObject([{ file: { uri: photo.uri } }]);
        expect(await countAfterStart()).toBe(0);
    });

    test('a denied camera says why, and one denied for good is disabled', async () => {
        const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
        const getNotice = await open({ camera: { granted: false } });
        await press('Take a photo');
        expect(getNotice()).toMatch(/Access to the camera is off/);
        expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

        screen.unmount();
        await open({ camera: { granted: false, canAskAgain: false } });
        expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
        expect(screen.getByRole('button', { name: 'Choose from library' })).toBeEnabled();
        await press('Open settings');
        expect(openSettings).toHaveBeenCalled();
    });
});

test('a picture is asked for with no token, then with a new one, then on the next connection', async () => {
    const getImage = () => screen.UNSAFE_getByType(Image).props;
    const fail = () => act(async () => getImage().onError());
    getAccessToken.mockImplementation(async () => peekAccessToken.mockReturnValue('new'));
    const store = renderScreen(() => <Picture media={makeMedia('a')} />);
    expect(getImage().source).toMatchObject({ cacheKey: '/media/a.webp', headers: {} });

    await fail();
    expect(getImage().source.headers).toEqual({ Authorization: 'Bearer new' });
    await fail();
    expect(getImage().source).toBeNull();
    expect(getAccessToken).toHaveBeenCalledTimes(1);

    act(() => void store.dispatch(socketChanged('connected')));
    expect(getImage().source.cacheKey).toBe('/media/a.webp');
});

test('the viewer opens the tapped picture in Arabic, steps on, and closes on Back', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    const pictures = ['a', 'b', 'c'].map(makeMedia);
    const Opener = () => {
        const [isOpen, setOpen] = useState(false);
        if (!isOpen) return <Button title="Open" onPress={() => setOpen(true)} />;
        return <PictureViewer pictures={pictures} onClose={onClose} />;
    };
    renderScreen(Opener, { language: 'ar' });
    await press(/^open$/i);
    fireEvent(await screen.findByTestId('viewer-stage'), 'layout', {
        nativeEvent: { layout: { width: 390, height: 844 } },
    });
    expect(await screen.findByRole('img')).toHaveAccessibleName('الصورة 1 من 3');

    await press('الصورة التالية');
    await waitFor(() => expect(screen.getByRole('img')).toHaveAccessibleName('الصورة 2 من 3'));
    expect(listen.mock.lastCall[1]()).toBe(true);
    expect(onClose).toHaveBeenCalledWith(1);
});

test('only web and mail links open, without the punctuation after them', async () => {
    openURL.mockRejectedValue(new Error('No activity found'));
    const text = 'مَرَّاكُش example.org/a، file:///secret (news@example.org).';
    const store = renderScreen(() => <LinkedText text={text} highlight="مراكش" />);
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByTestId('match')).toHaveTextContent('مَرَّاكُش');

    await act(async () => screen.getAllByRole('link').forEach((link) => fireEvent.press(link)));
    expect(openURL.mock.calls).toEqual([['https://example.org/a'], ['mailto:news@example.org']]);
    expect(selectNotice(store.getState())).toMatch(/No app on this device/);
});

test('a text is cut only where its direction changes', () => {
    expect(splitByDirection('One\n\n\nTwo\nسطر\n\n2025\n \nثلاثة\n\nأربعة\n\nFive')).toEqual([
        'One\n\n\nTwo',
        'سطر\n\n2025\n \nثلاثة\n\nأربعة',
        '\nFive',
    ]);
});
