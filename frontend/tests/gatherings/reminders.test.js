import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { setClockOffset } from '../../../common/clock';
import RemindMeSheet from '../../src/components/reminders/RemindMeSheet';
import i18n from '../../src/locales/i18n';
import ReminderFormScreen from '../../src/screens/reminders/ReminderFormScreen';
import ReminderListScreen from '../../src/screens/reminders/ReminderListScreen';
import {
    destroyReminder,
    fetchReminders,
    putReminder,
} from '../../src/services/api/reminderService';
import { networkChanged, socketChanged } from '../../src/store/connectionSlice';
import { selectNotice } from '../../src/store/noticeSlice';
import { notificationsToggled } from '../../src/store/preferencesSlice';
import { remindersFeature } from '../../src/store/reminders/remindersFeature';
import {
    selectNotificationPermission,
    selectReminderRecords,
    selectReminders,
    selectUnsentReminderCount,
} from '../../src/store/reminders/remindersSlice';
import { addReminder, deleteReminder } from '../../src/store/reminders/reminderThunks';
import { retryNow } from '../../src/store/serverJob';
import { stopAll } from '../../src/store/watching';
import { Failure } from '../../src/utils/failures';
import { DAY, fromNow, GATHERING, HOUR } from '../support/exampleGathering';
import { createAwaited } from '../support/fakeForumSocket';
import { resetSystem, system } from '../support/fakeNotifications';
import { pickTime } from '../support/pickTime';
import { createOpenStore, renderScreen } from '../support/renderScreen';
import { press } from '../support/steps';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));
jest.mock('expo-intent-launcher', () => ({
    ...jest.requireActual('expo-intent-launcher'),
    startActivityAsync: jest.fn(async () => {}),
}));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'org.example.app' } } }));
jest.mock('../../src/services/api/reminderService');

const CALL = {
    id: 'call',
    title: 'Call',
    note: null,
    fireAt: fromNow(DAY),
    repeat: 'none',
    timeZone: 'UTC',
    gatheringId: null,
    leadMinutes: null,
};

let stopTasks;

/** Starts the app's reminders on a device that is offline, or online with the server's `list`. */
const start = async (list) => {
    const store = createOpenStore();
    store.dispatch(networkChanged(Boolean(list)));
    fetchReminders.mockResolvedValue({ items: list, version: 'first' });
    stopTasks = stopAll(remindersFeature.tasks.map((task) => task(store)));
    if (list) {
        store.dispatch(socketChanged('connected'));
        store.dispatch(retryNow());
    }
    await waitFor(() => {
        const records = selectReminderRecords(store.getState());
        expect(list ? records.synced : records).toBeTruthy();
        expect(selectNotificationPermission(store.getState())).not.toBeNull();
    });
    return store;
};

const allow = () => Object.assign(system.permission, { status: 'granted' });
const getScheduled = () => [...system.scheduled.values()];
const expectScheduled = (times) =>
    waitFor(() =>
        expect(getScheduled().map(({ trigger }) => trigger.date)).toEqual(times.map(Date.parse))
    );

beforeEach(() => {
    jest.clearAllMocks();
    resetSystem();
    i18n.changeLanguage('en');
});
afterEach(() => stopTasks());

test('"1 hour" asks for permission and schedules a notification an hour before the start', async () => {
    const onSet = jest.fn();
    const store = await start();
    expect(system.askCount).toBe(0);
    renderScreen(() => <RemindMeSheet gathering={GATHERING} onSet={onSet} onClose={() => {}} />, {
        store,
    });
    await press('1 hour');
    await press('1 hour');

    await expectScheduled([fromNow(2 * DAY - HOUR)]);
    expect(getScheduled()[0].content.title).toBe('Weekly meeting');
    expect(selectReminders(store.getState())).toMatchObject([
        { gatheringId: GATHERING.id, leadMinutes: 60 },
    ]);
    expect(onSet).toHaveBeenCalled();
    expect(system.askCount).toBe(1);
    expect(getScheduled()[0].trigger.channelId in system.channels).toBe(Platform.OS === 'android');
    expect(await system.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('a lead time that has passed is refused', async () => {
    const store = await start();
    const soon = { ...GATHERING, startsAt: fromNow(3 * HOUR) };
    renderScreen(() => <RemindMeSheet gathering={soon} />, { store });
    await press('1 day');
    expect(screen.getByText('Choose a later time')).toBeOnTheScreen();
    expect(selectReminders(store.getState())).toEqual([]);
});

test('with permission denied, reminders are saved, the question is not repeated and a banner shows', async () => {
    system.answer = 'denied';
    const store = await start();
    await store.dispatch(addReminder({ title: 'First', fireAt: fromNow(DAY) }));
    await waitFor(() => expect(selectNotificationPermission(store.getState())).toBe('denied'));
    await store.dispatch(addReminder({ title: 'Second', fireAt: fromNow(DAY) }));

    renderScreen(ReminderListScreen, { store });
    expect(screen.getByText('Second')).toBeOnTheScreen();
    expect(screen.getByText('Notifications off')).toBeOnTheScreen();
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
    expect(system).toMatchObject({ askCount: 1, scheduled: new Map() });
});

test('a weekly reminder is scheduled from its first date, week after week, within 64', async () => {
    allow();
    await start([{ ...CALL, repeat: 'weekly', fireAt: fromNow(20 * DAY) }]);
    await expectScheduled(Array.from({ length: 64 }, (_, week) => fromNow((20 + 7 * week) * DAY)));
});

test('what is scheduled follows a new device, the toggle, the language and a sign-out', async () => {
    allow();
    const store = await start([{ ...CALL, gatheringCancelled: true }]);
    await expectScheduled([CALL.fireAt]);
    expect(getScheduled()[0].content.title).toMatch(/^Cancelled: .Call/);

    store.dispatch(notificationsToggled(false));
    await expectScheduled([]);
    store.dispatch(notificationsToggled(true));
    await expectScheduled([CALL.fireAt]);

    i18n.changeLanguage('ar');
    await waitFor(() => expect(getScheduled()[0].content.title).toMatch(/^مُلغى/));

    stopTasks();
    await expectScheduled([]);
});

test('a notification that the system is late with is left to come', async () => {
    allow();
    const late = { ...CALL, id: 'late', fireAt: fromNow(-2 * HOUR) };
    const identifier = `late@${Date.parse(late.fireAt)}`;
    await start([late, CALL]);
    await expectScheduled([CALL.fireAt]);
    system.scheduled.set(identifier, { identifier, trigger: { date: Date.parse(late.fireAt) } });
    i18n.changeLanguage('ar');
    system.scheduled.set('stray', { identifier: 'stray', trigger: { date: 0 } });
    await expectScheduled([CALL.fireAt, late.fireAt]);
});

test('a failure to schedule, or to store, is told', async () => {
    allow();
    system.failure = new Error('Refused');
    const store = await start([CALL]);
    await waitFor(() => expect(selectNotice(store.getState())).toMatch(/Couldn’t set up notif/));

    const full = new Error('Full');
    AsyncStorage.setItem.mockRejectedValueOnce(full).mockRejectedValueOnce(full);
    await expect(store.dispatch(deleteReminder(CALL.id))).rejects.toMatchObject({
        code: 'device_full',
    });
    expect(selectReminders(store.getState())).toEqual([CALL]);
});

test('unsent changes outlive a restart, and only a refused one stays behind', async () => {
    const before = await start();
    for (const title of ['Deleted here', 'Deleted elsewhere', 'Refused']) {
        await before.dispatch(addReminder({ title, fireAt: CALL.fireAt }));
    }
    const [{ id }] = selectReminders(before.getState());
    await before.dispatch(deleteReminder(id));
    stopTasks();

    putReminder.mockImplementation(async ({ title }) => {
        throw new Failure({ code: title === 'Refused' ? 'invalid' : 'conflict' });
    });
    const after = await start([]);
    expect(destroyReminder.mock.calls).toEqual([[id]]);
    expect(selectReminders(after.getState())).toMatchObject([{ title: 'Refused' }]);
    expect(selectUnsentReminderCount(after.getState())).toBe(1);
});

test('the list renders in Arabic, and a swipe deletes a reminder with its notification', async () => {
    allow();
    const store = await start([CALL, { ...CALL, id: 'old', title: 'Old', fireAt: fromNow(-DAY) }]);
    store.dispatch(networkChanged(false));
    await expectScheduled([CALL.fireAt]);
    renderScreen(ReminderListScreen, { store, language: 'ar' });
    expect(screen.getByText('السابقة')).toBeOnTheScreen();

    await act(async () => screen.UNSAFE_getAllByType(Swipeable)[0].props.onSwipeableOpen());
    await expectScheduled([]);
    expect(screen.queryByText('Call')).toBeNull();
});

test('only Android 14 and later offers "Alarms & reminders", and only once', async () => {
    const isAndroid = Platform.OS === 'android';
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isAndroid ? 34 : '34.0');
    allow();
    renderScreen(ReminderListScreen, { store: await start([CALL]) });
    if (isAndroid) await press('Alarms & reminders');
    expect(screen.queryByText('Alarms & reminders')).toBeNull();
    expect(startActivityAsync.mock.calls).toEqual(
        isAndroid
            ? [
                  [
                      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
                      { data: 'package:org.example.app' },
                  ],
              ]
            : []
    );
});

test('the form refuses a time from the picker that has passed', async () => {
    const store = await start();
    renderScreen(ReminderFormScreen, { store });
    fireEvent.changeText(screen.getByLabelText('Title'), 'Call');
    await pickTime('Date and time', fromNow(-DAY));
    await press('Save');
    expect(screen.getByText('Choose a later time')).toBeOnTheScreen();
    expect(selectReminders(store.getState())).toEqual([]);
});

test('a new device shows the first page at once, and keeps the whole list until it changes', async () => {
    const store = await start();
    const whole = createAwaited();
    fetchReminders.mockImplementationOnce((_known, showFirstPage) => {
        showFirstPage([CALL]);
        return whole;
    });
    store.dispatch(networkChanged(true));
    store.dispatch(socketChanged('connected'));
    store.dispatch(retryNow());
    await waitFor(() => expect(selectReminders(store.getState())).toEqual([CALL]));

    whole.resolve({ items: [CALL, { ...CALL, id: 'other' }], version: 'both' });
    fetchReminders.mockResolvedValue(null);
    store.dispatch(retryNow());
    await waitFor(() => expect(fetchReminders).toHaveBeenLastCalledWith('both', null));
    expect(selectReminders(store.getState())).toHaveLength(2);
});

test('a reminder that its gathering’s move has overtaken fires at once, and only once', async () => {
    allow();
    const linked = { ...CALL, gatheringId: GATHERING.id, leadMinutes: 24 * 60 };
    const store = await start([linked]);
    await expectScheduled([linked.fireAt]);

    for (const fireAt of [fromNow(-2 * HOUR), fromNow(-3 * HOUR)]) {
        fetchReminders.mockResolvedValue({ items: [{ ...linked, fireAt }], version: fireAt });
        store.dispatch(retryNow());
        await waitFor(() => expect(selectReminders(store.getState())).toMatchObject([{ fireAt }]));
    }
    await expectScheduled([]);
    expect(system.shown).toMatchObject([{ title: 'Call', body: expect.stringMatching(/^Starts/) }]);

    stopTasks();
    const fireAt = fromNow(-HOUR);
    const restarted = await start([{ ...linked, fireAt }]);
    await waitFor(() => expect(selectReminders(restarted.getState())).toMatchObject([{ fireAt }]));
    expect(system.shown).toHaveLength(1);
});

test('an unsent reminder of a gathering that was deleted is kept as cancelled', async () => {
    const before = await start();
    await before.dispatch(addReminder({ title: 'Gone', fireAt: CALL.fireAt, gatheringId: 'gone' }));
    stopTasks();
    const fields = { gatheringId: { code: 'malformed' } };
    putReminder.mockRejectedValueOnce(new Failure({ code: 'invalid', fields }));
    await start([]);
    expect(putReminder.mock.lastCall[0]).toMatchObject({
        title: 'Gone',
        gatheringId: null,
        gatheringCancelled: true,
    });
});

test('on a phone that turns out to be an hour fast, notifications are set again by its clock', async () => {
    allow();
    await start([CALL]);
    await expectScheduled([CALL.fireAt]);
    setClockOffset(-HOUR);
    await expectScheduled([fromNow(DAY + HOUR)]);
    setClockOffset(0);
});
