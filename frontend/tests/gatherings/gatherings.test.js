import { act, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { FlatList, Platform } from 'react-native';

import GatheringForm from '../../src/components/gatherings/GatheringForm';
import CoverageScreen from '../../src/screens/gatherings/CoverageScreen';
import GatheringEditorScreen from '../../src/screens/gatherings/GatheringEditorScreen';
import GatheringsScreen from '../../src/screens/gatherings/GatheringsScreen';
import { putDeviceToken } from '../../src/services/api/deviceTokenService';
import * as server from '../../src/services/api/gatheringService';
import { fetchSummary } from '../../src/services/api/summaryService';
import { onServerEvent } from '../../src/services/forumSocket';
import { gatheringList } from '../../src/store/gatherings/gatheringLists';
import { putListItem } from '../../src/store/lists/listChanges';
import { selectNotice } from '../../src/store/noticeSlice';
import { listenForPush, waitForPushMessages } from '../../src/store/push/pushTask';
import { permissionRead } from '../../src/store/reminders/remindersSlice';
import { Failure } from '../../src/utils/failures';
import { DAY, fromNow, GATHERING, HOUR, storeGatherings } from '../support/exampleGathering';
import { resetSystem, system } from '../support/fakeNotifications';
import { pickTime } from '../support/pickTime';
import { createOpenStore, EDITOR, showScreen } from '../support/renderScreen';
import { press, type } from '../support/steps';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey: {} } } }));
jest.mock('react-native-maps', () => ({
    __esModule: true,
    default: 'MapView',
    Marker: 'Marker',
    PROVIDER_GOOGLE: 'google',
}));
jest.mock('../../src/services/api/deviceTokenService');
jest.mock('../../src/services/api/gatheringService');
jest.mock('../../src/services/api/summaryService');
jest.mock('../../src/services/forumSocket');

const UNREACHABLE = new Failure({ code: 'unreachable' });
const stored = storeGatherings(GATHERING);

const setMapsKey = (hasKey) =>
    Object.assign(Constants.expoConfig.extra.hasMapsKey, { [Platform.OS]: hasKey });

beforeEach(() => {
    jest.clearAllMocks();
    resetSystem();
    setMapsKey(false);
    server.fetchGatherings.mockRejectedValue(UNREACHABLE);
    server.fetchNextGathering.mockResolvedValue(null);
});

test('the marker sits at the coordinates of the earliest gathering that has not ended', async () => {
    setMapsKey(true);
    const later = {
        ...GATHERING,
        id: 'later',
        lat: 1,
        startsAt: fromNow(9 * DAY),
        endsAt: fromNow(10 * DAY),
    };
    const ended = {
        ...GATHERING,
        id: 'ended',
        lat: 2,
        startsAt: fromNow(-DAY),
        endsAt: fromNow(-HOUR),
    };
    await showScreen(GatheringsScreen, { stored: storeGatherings(later, GATHERING, ended) });

    const place = { latitude: 30.0444, longitude: 31.2357 };
    expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual(place);
    expect(screen.UNSAFE_getByType('MapView').props).toMatchObject({
        provider: 'google',
        initialRegion: place,
    });
    expect(screen.getByText('No photos')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Edit|New gathering/)).toBeNull();
});

test('with no Maps key the card shows the place, and still opens a maps app', async () => {
    const store = await showScreen(GatheringsScreen, { stored });
    expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
    expect(screen.getByText('Hall (B)')).toBeOnTheScreen();
    expect(screen.queryByText(/30\.0444/)).toBeNull();

    openURL.mockRejectedValue(new Error('No activity found'));
    await press('Open in maps');
    expect(openURL).toHaveBeenCalledWith(
        Platform.select({
            ios: 'https://maps.apple.com/?ll=30.0444,31.2357&q=Hall%20%28B%29',
            android: 'geo:30.0444,31.2357?q=30.0444,31.2357(Hall%20%28B%29)',
        })
    );
    expect(selectNotice(store.getState())).toBe('No app on this device can open a map.');
});

test('a list that could not be loaded can be tried again', async () => {
    await showScreen(GatheringsScreen, { language: 'ar' });
    server.fetchGatherings.mockResolvedValue({ items: [], nextCursor: null });
    await press('حاول مجددًا');
    expect(await screen.findByText('لم يُعلَن عن لقاء قادم')).toBeOnTheScreen();
    expect(screen.getByText('لا توجد تغطية بعد')).toBeOnTheScreen();
});

const serveInPages = (all) =>
    server.fetchGatherings.mockImplementation(async ({ cursor = 0, limit }) => ({
        items: all.slice(cursor, cursor + limit),
        nextCursor: cursor + limit < all.length ? cursor + limit : null,
    }));

// One a day, latest first, of which `comingCount` are still to come.
const listDailySessions = (count, comingCount) =>
    Array.from({ length: count }, (_, at) => ({
        ...GATHERING,
        id: String(at),
        title: `Session ${at}`,
        startsAt: fromNow((comingCount - 0.5 - at) * DAY),
        endsAt: fromNow((comingCount - 0.4 - at) * DAY),
    }));

test('the next gathering is found behind any number of later ones, and older ones come on request', async () => {
    const all = listDailySessions(80, 40);
    serveInPages(all);
    await showScreen(GatheringsScreen);
    expect(await screen.findByText('Session 39')).toBeOnTheScreen();
    expect(screen.getByText('Session 40')).toBeOnTheScreen();
    await press('Show older sessions');
    await waitFor(() => expect(screen.queryByText('Show older sessions')).toBeNull());
    expect(screen.UNSAFE_getByType(FlatList).props.data).toEqual(all.slice(40));
});

test('a gathering that is still running shows at once, however many have ended since it began', async () => {
    const all = listDailySessions(50, 0);
    Object.assign(all[30], { title: 'Summer camp', endsAt: fromNow(DAY) });
    serveInPages(all);
    server.fetchNextGathering.mockResolvedValue(all[30]);
    await showScreen(GatheringsScreen);
    expect(await screen.findByText('Summer camp')).toBeOnTheScreen();
    expect(server.fetchGatherings).toHaveBeenCalledTimes(2);
});

test('a gathering that is moved to before the pages that were read leaves the list', async () => {
    const all = listDailySessions(50, 1);
    serveInPages(all);
    const store = await showScreen(GatheringsScreen);
    await screen.findByText('Session 0');
    act(() => store.dispatch(putListItem(gatheringList, { ...all[49], id: all[0].id })));
    expect(screen.queryByText('Session 0')).toBeNull();
});

test('an older page that cannot be read says so, and comes at the next try', async () => {
    serveInPages(listDailySessions(25, 0));
    await showScreen(GatheringsScreen);
    await screen.findByText('Session 0');
    server.fetchGatherings.mockRejectedValueOnce(UNREACHABLE);
    await press('Show older sessions');
    expect(await screen.findByRole('alert')).toHaveTextContent(/reach/);
    await press('Show older sessions');
    await waitFor(() => expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(25));
});

test('an editor places the pin, and trying again after a lost answer announces nothing twice', async () => {
    setMapsKey(true);
    const navigation = { isFocused: () => true, goBack: jest.fn() };
    await showScreen((props) => <GatheringEditorScreen {...props} navigation={navigation} />, {
        account: EDITOR,
    });
    type('Title', 'Weekly meting');
    type('Topic', 'Volunteering');
    type('Place name', 'Hall (B)');
    await pickTime('Starts', GATHERING.startsAt);
    await pickTime('Ends');
    const coordinate = { latitude: 30.04440001, longitude: 31.2357 };
    await act(async () =>
        screen.UNSAFE_getByType('MapView').props.onPress({ nativeEvent: { coordinate } })
    );
    await waitFor(() => expect(screen.UNSAFE_getByType('Marker').props.draggable).toBe(true));

    server.postGathering.mockRejectedValueOnce(UNREACHABLE);
    await press('Announce');
    const [[first]] = server.postGathering.mock.calls;
    expect(GATHERING).toMatchObject({ ...first, id: GATHERING.id, title: GATHERING.title });

    server.postGathering.mockResolvedValue(first);
    server.patchGathering.mockResolvedValue(GATHERING);
    type('Title', 'Weekly meeting');
    await press('Announce');
    expect(server.postGathering.mock.lastCall[0].id).toBe(first.id);
    expect(server.patchGathering).toHaveBeenCalledWith(
        first.id,
        expect.objectContaining({ title: 'Weekly meeting' })
    );
    expect(navigation.goBack).toHaveBeenCalledTimes(1);
});

test('a draft from before another editor’s save shows their text, and replaces only what it changed', async () => {
    const value = { topic: 'My topic', expected: { topic: 'The first topic' } };
    const drafts = { [`gathering:${GATHERING.id}`]: { value } };
    const onSaved = jest.fn();
    server.patchGathering.mockResolvedValue(GATHERING);
    await showScreen(() => <GatheringForm gathering={GATHERING} onClose={onSaved} />, {
        account: EDITOR,
        stored: { drafts },
    });
    expect(screen.getByText(/Another editor saved the following/)).toBeOnTheScreen();
    expect(screen.getByText(GATHERING.topic)).toBeOnTheScreen();

    const refusal = { code: 'conflict', reason: 'changed_meanwhile', current: GATHERING };
    server.patchGathering.mockRejectedValueOnce(new Failure(refusal));
    await press('Save');
    expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen();
    expect(server.patchGathering.mock.lastCall[1].expected).toEqual(value.expected);

    await press('Save');
    await waitFor(() => expect(onSaved).toHaveBeenCalled());
    expect(server.patchGathering).toHaveBeenLastCalledWith(GATHERING.id, {
        topic: 'My topic',
        expected: { topic: GATHERING.topic },
        status: 'upcoming',
    });
});

test('coverage shows a grid of photos', async () => {
    server.fetchGathering.mockResolvedValue({ ...GATHERING, endsAt: fromNow(-DAY) });
    server.fetchCoveragePhotos.mockResolvedValue(
        ['a', 'b'].map((id) => ({ id, url: `/media/${id}.jpg`, width: 4, height: 3 }))
    );
    await showScreen(CoverageScreen, {
        account: EDITOR,
        language: 'ar',
        params: { id: GATHERING.id },
    });
    expect(await screen.findByLabelText('الصورة 2 من 2')).toBeOnTheScreen();
    expect(screen.getByText('إضافة صور')).toBeOnTheScreen();
});

test('the device registers one token, and gets one notice of each cancellation', async () => {
    const listeners = [];
    onServerEvent.mockImplementation((...listener) => listeners.push(listener) && (() => {}));
    const emit = async (event, payload) => {
        listeners.filter(([name]) => name === event).forEach(([, hear]) => hear(payload));
        await store.dispatch(waitForPushMessages());
    };
    const [old, missed, live] = ['Old', 'Missed', 'Live'].map((id) => ({
        ...GATHERING,
        id,
        title: id,
        status: 'cancelled',
    }));
    const store = createOpenStore();
    store.dispatch(permissionRead('granted'));
    putDeviceToken.mockRejectedValueOnce(UNREACHABLE).mockResolvedValue();
    const stop = listenForPush(store);

    fetchSummary.mockResolvedValue({ deviceToken: null, moves: [], cancellations: [old] });
    await emit('connect');
    fetchSummary.mockResolvedValue({ deviceToken: null, moves: [], cancellations: [old, missed] });
    await emit('connect');
    const [[deviceToken]] = putDeviceToken.mock.calls;
    fetchSummary.mockResolvedValue({ deviceToken, moves: [], cancellations: [old, missed] });
    await emit('connect');
    await emit('gathering.cancelled', missed);
    await emit('gathering.cancelled', live);

    await waitFor(() =>
        expect(system.shown).toMatchObject([
            { title: expect.stringContaining('Missed') },
            { title: expect.stringContaining('Live') },
        ])
    );
    expect(putDeviceToken.mock.calls).toEqual([[deviceToken], [deviceToken]]);
    stop();
});
