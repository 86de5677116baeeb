import { screen, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import ical from 'node-ical';
import { AppState, Platform } from 'react-native';

import GatheringsScreen from '../../src/screens/gatherings/GatheringsScreen';
import ReminderListScreen from '../../src/screens/reminders/ReminderListScreen';
import { fetchGatherings } from '../../src/services/api/gatheringService';
import { addReminderToCalendar } from '../../src/services/calendar/addToCalendar';
import { noticeDismissed, noticeShown, selectNotice } from '../../src/store/noticeSlice';
import { showDueReminders } from '../../src/store/reminders/dueReminders';
import { permissionRead, recordsRead } from '../../src/store/reminders/remindersSlice';
import { Failure } from '../../src/utils/failures';
import { DAY, fromNow, GATHERING, HOUR, storeGatherings } from '../support/exampleGathering';
import { disk } from '../support/fakeFileSystem';
import { createOpenStore, showScreen } from '../support/renderScreen';
import { press } from '../support/steps';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey: {} } } }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('../../src/services/api/gatheringService');

const CALL = {
    id: '00000000-0000-4000-8000-0000000000b1',
    title: 'Call',
    note: null,
    fireAt: fromNow(DAY),
    repeat: 'none',
    timeZone: 'Africa/Cairo',
    gatheringId: null,
    leadMinutes: null,
};

const setReminders = (store, ...synced) =>
    store.dispatch(recordsRead({ synced, added: [], deleted: [] }));

/** The one file that was written, as a parser other than its writer reads it. */
const takeFile = async () => {
    await waitFor(() => expect(disk.size).toBe(1));
    const [[uri, bytes]] = disk;
    disk.clear();
    const text = bytes.toString();
    const events = Object.values(ical.sync.parseICS(text)).filter(({ type }) => type === 'VEVENT');
    expect(events).toHaveLength(1);
    return { uri, text, event: events[0] };
};

beforeEach(() => {
    jest.clearAllMocks();
    fetchGatherings.mockRejectedValue(new Failure({ code: 'unreachable' }));
});
afterEach(() => jest.useRealTimers());

test('a later session opens, and its file holds its texts whole and an alarm', async () => {
    const later = {
        ...GATHERING,
        id: '00000000-0000-4000-8000-0000000000a2',
        title: 'لقاء: شاي, قهوة; و/أو 😀',
        topic: `نقاش، وأسئلة; a,b \\ "c"\nEND:VEVENT\n${'سطر طويل 😀 '.repeat(15)}${'x'.repeat(80)}`,
        placeName: 'قاعة ب, الدور 2; Hall',
        startsAt: fromNow(9 * DAY),
        endsAt: fromNow(9 * DAY + HOUR),
    };
    await showScreen(GatheringsScreen, {
        stored: storeGatherings(later, { ...GATHERING, startsAt: fromNow(-HOUR) }),
    });
    expect(screen.getByText('Later sessions')).toBeOnTheScreen();
    await press(/^Details of .لقاء/);
    expect(screen.getByText('Remind me')).toBeOnTheScreen();
    await press('Add to calendar');

    const { uri, text, event } = await takeFile();
    expect(event).toMatchObject({
        uid: later.id,
        summary: later.title,
        description: later.topic,
        location: later.placeName,
        geo: { lat: later.lat, lon: later.lng },
        alarms: [{ action: 'DISPLAY', trigger: '-PT1H', description: later.title }],
    });
    expect([event.start, event.end].map((time) => time.toISOString())).toEqual([
        later.startsAt,
        later.endsAt,
    ]);
    const lines = text.split('\r\n');
    expect(lines.filter((line) => Buffer.byteLength(line) > 75 || /[\n\uFFFD]/.test(line))).toEqual(
        []
    );
    expect(uri).toMatch(/\/لقاء_ شاي, قهوة; و_أو 😀\.ics$/);
    if (Platform.OS === 'ios') expect(shareAsync).toHaveBeenCalledWith(uri);
    else expect(startActivityAsync.mock.lastCall[1].type).toBe('text/calendar');
});

test('a reminder is the same event each time, with its alarm at its time', async () => {
    const store = createOpenStore();
    setReminders(store, CALL, { ...CALL, id: 'past', title: 'Past call', fireAt: fromNow(-DAY) });
    await showScreen(ReminderListScreen, { store });

    for (let round = 0; round < 2; round += 1) {
        await press(/^Add to calendar/);
        const { event } = await takeFile();
        expect(event).toMatchObject({
            uid: CALL.id,
            summary: 'Call',
            alarms: [{ trigger: 'PT0S' }],
        });
        expect([event.start.toISOString(), event.rrule]).toEqual([CALL.fireAt, undefined]);
    }
});

test.each([
    ['Africa/Cairo', '2027-04-24T16:00', '2027-05-01T15:00'],
    ['Europe/London', '2027-10-24T23:30', '2027-11-01T00:30'],
    ['UTC', '2027-03-27T01:30', '2027-04-03T01:30'],
])('a weekly reminder keeps its time on the clocks of %s', async (timeZone, first, second) => {
    await addReminderToCalendar({ ...CALL, repeat: 'weekly', fireAt: `${first}:00Z`, timeZone });

    const { text, event } = await takeFile();
    const times = event.rrule.between(new Date('2027-01-01'), new Date('2027-12-31'));
    expect(times.slice(0, 2).map((time) => time.toISOString().slice(0, 16))).toEqual([
        first,
        second,
    ]);
    expect(text).toContain(`BEGIN:VTIMEZONE\r\nTZID:${/DTSTART;TZID=([^:]+)/.exec(text)[1]}\r\n`);
});

test('with notifications off, a due reminder shows in the app once, when the member is there', async () => {
    jest.useFakeTimers({ now: Date.parse(fromNow(0)) });
    const store = createOpenStore();
    const takeNoticeAfter = async (milliseconds) => {
        await jest.advanceTimersByTimeAsync(milliseconds);
        const notice = selectNotice(store.getState());
        store.dispatch(noticeDismissed());
        return notice?.replace(/\p{Cf}/gu, '');
    };
    const at = (title, hours) => ({ ...CALL, id: title, title, fireAt: fromNow(hours * HOUR) });
    const kept = [
        at('Old', -7),
        at('Just missed', -0.1),
        at('Tea', 1),
        { ...at('Walk', 1), gatheringCancelled: true },
        at('Study', 2),
        at('Bus', 3),
    ];
    setReminders(store, ...kept, at('Deleted', 1));
    let stop = showDueReminders(store);
    expect(await takeNoticeAfter(0)).toBeUndefined();
    store.dispatch(permissionRead('denied'));
    await jest.advanceTimersByTimeAsync(0);
    store.dispatch(noticeShown('Copied'));
    expect(await takeNoticeAfter(0)).toBe('Copied');
    expect(await takeNoticeAfter(HOUR - 1)).toBe('Reminder: Just missed');

    setReminders(store, ...kept);
    expect(await takeNoticeAfter(1)).toBe('Reminder: Tea\nCancelled: Walk');

    // It waits for the member, also across a restart.
    AppState.currentState = 'background';
    expect(await takeNoticeAfter(HOUR)).toBeUndefined();
    stop();
    AppState.currentState = 'active';
    stop = showDueReminders(store);
    expect(await takeNoticeAfter(0)).toBe('Reminder: Study');

    // What the system has told is not told again.
    store.dispatch(permissionRead('granted'));
    expect(await takeNoticeAfter(2 * HOUR)).toBeUndefined();
    store.dispatch(permissionRead('denied'));
    expect(await takeNoticeAfter(0)).toBeUndefined();
    stop();
});
