import { screen } from '@testing-library/react-native';

import { setClockOffset } from '../../../common/clock';
import GatheringEditorScreen from '../../src/screens/gatherings/GatheringEditorScreen';
import GatheringsScreen from '../../src/screens/gatherings/GatheringsScreen';
import * as server from '../../src/services/api/gatheringService';
import { selectDraft } from '../../src/store/draftsSlice';
import { selectGathering } from '../../src/store/gatherings/gatheringLists';
import { Failure } from '../../src/utils/failures';
import { DAY, fromNow, GATHERING, HOUR, storeGatherings } from '../support/exampleGathering';
import { pickTime } from '../support/pickTime';
import { EDITOR, endApp, showScreen } from '../support/renderScreen';
import { press, settle, type } from '../support/steps';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey: {} } } }));
jest.mock('react-native-maps', () => ({}));
jest.mock('../../src/services/api/gatheringService');

const navigation = { isFocused: () => true, goBack: jest.fn(), popTo: jest.fn() };
const Editor = (props) => <GatheringEditorScreen {...props} navigation={navigation} />;

const editExample = () =>
    showScreen(Editor, {
        account: EDITOR,
        params: { id: GATHERING.id },
        stored: storeGatherings(GATHERING),
    });

beforeEach(() => {
    jest.clearAllMocks();
    server.fetchGatherings.mockRejectedValue(new Failure({ code: 'unreachable' }));
});

afterEach(() => {
    Intl.DateTimeFormat.prototype.resolvedOptions.mockRestore?.();
    setClockOffset(0);
});

test('announcing again after a lost answer and a restart names the same gathering', async () => {
    const { title, topic, startsAt, endsAt, placeName } = GATHERING;
    const value = { title, topic, startsAt, endsAt, placeName, location: '30.0444, 31.2357' };
    const store = await showScreen(Editor, {
        account: EDITOR,
        stored: { drafts: { 'gathering:new': { value } } },
    });
    server.postGathering.mockRejectedValueOnce(new Failure({ code: 'unreachable' }));
    await press('Announce');
    const [[sent]] = server.postGathering.mock.calls;
    const arrived = { ...GATHERING, id: sent.id };

    const restarted = await showScreen(Editor, {
        account: EDITOR,
        stored: { ...endApp(store), ...storeGatherings(arrived) },
    });
    expect(screen.getByText(/^This is already announced/)).toBeOnTheScreen();
    server.postGathering.mockResolvedValue(arrived);
    await press('Announce');
    expect(server.postGathering.mock.calls).toEqual([[sent], [sent]]);
    expect(selectDraft(restarted.getState(), 'gathering:new')).toBeUndefined();
});

test.each([
    ['2027-04-24T16:00', '2027-04-20', '2027-05-01T15:00'],
    ['2027-04-03T16:00', '2027-04-25', '2027-05-01T15:00'],
])(
    'after one at %s, a new gathering on %s starts at the same hour in Cairo',
    async (last, today, next) => {
        const atHour = (time, hours = 0) =>
            new Date(Date.parse(`${time}Z`) + hours * HOUR).toISOString();
        jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({
            timeZone: 'Africa/Cairo',
        });
        setClockOffset(Date.parse(today) - Date.now());
        const previous = { ...GATHERING, startsAt: atHour(last), endsAt: atHour(last, 3) };
        const store = await showScreen(Editor, {
            account: EDITOR,
            stored: storeGatherings(previous),
        });
        expect(selectDraft(store.getState(), 'gathering:new')).toBeUndefined();
        server.postGathering.mockRejectedValueOnce(new Failure({ code: 'unreachable' }));
        await press('Announce');

        const [[sent]] = server.postGathering.mock.calls;
        const { title, topic, placeName, lat, lng } = previous;
        const times = { startsAt: atHour(next), endsAt: atHour(next, 3) };
        expect(sent).toEqual({
            id: expect.any(String),
            title,
            topic,
            placeName,
            lat,
            lng,
            ...times,
        });

        // It had arrived, and must not become the one that the form starts from.
        const restarted = await showScreen(Editor, {
            account: EDITOR,
            stored: { ...endApp(store), ...storeGatherings({ ...GATHERING, ...sent }, previous) },
        });
        expect(screen.getByText(/^This is already announced/)).toBeOnTheScreen();
        server.postGathering.mockRejectedValueOnce(new Failure({ code: 'unreachable' }));
        await press('Announce');
        expect(server.postGathering).toHaveBeenLastCalledWith(sent);

        await press('Discard');
        expect(selectDraft(restarted.getState(), 'gathering:new')).toBeUndefined();
        server.postGathering.mockImplementationOnce(async (values) => ({
            ...GATHERING,
            ...values,
        }));
        await press('Announce');
        expect(server.postGathering.mock.lastCall[0].startsAt).toBe(atHour(next, 7 * 24));
        expect(selectDraft(restarted.getState(), 'gathering:new')).toBeUndefined();
    }
);

test('a start that has passed is saved only when the editor says so', async () => {
    server.patchGathering.mockResolvedValue(GATHERING);
    await editExample();
    await pickTime('Starts', fromNow(-DAY));
    await press('Save');
    await press('Change it');
    expect(server.patchGathering).not.toHaveBeenCalled();

    await press('Save');
    await press('Save anyway');
    expect(server.patchGathering.mock.lastCall[1].startsAt).toBe(fromNow(-DAY));
    expect(navigation.goBack).toHaveBeenCalledTimes(1);
});

test.each([
    ['cancelled', { code: 'invalid', current: { ...GATHERING, status: 'cancelled' } }],
    ['deleted', { code: 'not_found' }],
])('the open form of one that was %s keeps its text, and saves no more', async (word, refusal) => {
    server.patchGathering.mockRejectedValue(new Failure(refusal));
    await editExample();
    await settle(() => type('Topic', 'Rewritten'));
    await press('Save');
    expect(await screen.findByText(new RegExp(`has been ${word}`))).toBeOnTheScreen();
    expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Rewritten');
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('deleting asks first, and takes the gathering and its draft', async () => {
    server.destroyGathering.mockResolvedValue();
    const store = await editExample();
    await settle(() => type('Topic', 'Rewritten'));
    await press('Delete gathering');
    expect(server.destroyGathering).not.toHaveBeenCalled();
    await press('Delete');
    expect(selectGathering(store.getState(), GATHERING.id)).toBeUndefined();
    expect(selectDraft(store.getState(), `gathering:${GATHERING.id}`)).toBeUndefined();
    expect(navigation.popTo).toHaveBeenCalledTimes(1);
});

test('a session that has begun offers no reminder', async () => {
    const begun = { ...GATHERING, startsAt: fromNow(-2 * HOUR), endsAt: fromNow(2 * HOUR) };
    await showScreen(GatheringsScreen, { stored: storeGatherings(begun) });
    expect(screen.getByText('Open in maps')).toBeOnTheScreen();
    expect(screen.queryByText('Remind me')).toBeNull();
});
