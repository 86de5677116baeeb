import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { FlatList } from 'react-native';

import SignOutRow from '../../src/components/accounts/SignOutRow';
import MessageSheets from '../../src/components/chat/actions/MessageSheets';
import ReportSheet from '../../src/components/chat/actions/ReportSheet';
import BlockedMembersScreen from '../../src/screens/more/BlockedMembersScreen';
import OpenReportsScreen from '../../src/screens/more/OpenReportsScreen';
import * as service from '../../src/services/api/safetyService';
import { networkChanged, socketChanged } from '../../src/store/connectionSlice';
import { followListVersions } from '../../src/store/lists/listsFeature';
import { selectNotice } from '../../src/store/noticeSlice';
import { queueReport, runOutbox } from '../../src/store/room/outbox/outboxTask';
import { applyUpdates } from '../../src/store/room/roomFeed';
import { selectRowById } from '../../src/store/room/roomSelectors';
import { selectBlockList } from '../../src/store/safety/safetySlice';
import { Failure } from '../../src/utils/failures';
import { examplePoll, exampleRoom, NEIGHBOUR } from '../support/exampleRoom';
import { server } from '../support/fakeForumSocket';
import { createOpenStore, EDITOR, renderScreen } from '../support/renderScreen';
import { removedMessage, serverMessage, serverMessages } from '../support/serverMessages';

jest.mock('../../src/services/api/safetyService');
jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));

const UNREACHABLE = new Failure({ code: 'unreachable' });
const FULL = new Error('Full');
const REMOVED_AT = '2027-01-01T12:01:00.000Z';

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const press = async (name, role = 'button') => {
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
    await settle();
};

let stopOutbox;

const openWithOutbox = (stored) => {
    const store = createOpenStore({ stored });
    store.dispatch(networkChanged(false));
    stopOutbox = runOutbox(store);
    return store;
};

// Long enough for the first retry.
const connect = (store) =>
    act(async () => {
        store.dispatch(networkChanged(true));
        store.dispatch(socketChanged('connected'));
        await jest.advanceTimersByTimeAsync(3000);
    });

const openMenu = async (content) => {
    const sheets = createRef();
    const store = renderScreen(() => <MessageSheets ref={sheets} />, {
        stored: { room: exampleRoom([content]) },
    });
    await settle();
    act(() => sheets.current.open(selectRowById(store.getState(), 'm1')));
    await settle();
    return store;
};

const reportOf = (message, details) => ({
    id: `report-${message.id}`,
    messageId: message.id,
    createdAt: message.createdAt,
    reportCount: 1,
    reports: [{ id: 'only', reason: 'spam', reporter: null, createdAt: message.createdAt }],
    copies: [message],
    ...details,
});

const expectResolution = ({ id, messageId, reports }, action) =>
    expect(service.postResolution).toHaveBeenLastCalledWith(id, {
        action,
        messageId,
        upTo: reports[0].createdAt,
    });

let stopFollowing;

const openReports = async (language) => {
    stopFollowing = followListVersions(
        renderScreen(OpenReportsScreen, { account: EDITOR, language })
    );
    await settle();
};

const showReports = (items) => {
    service.fetchReportedMessages.mockResolvedValue({ items });
    return openReports();
};

beforeEach(() => {
    jest.useFakeTimers();
    service.postResolution.mockResolvedValue();
});
afterEach(() => [stopOutbox, stopFollowing].forEach((stop) => stop?.()));

test('a report needs a reason, is kept while it cannot be stored, and waits for the server', async () => {
    const message = serverMessage(1);
    const onClose = jest.fn();
    service.postReport.mockRejectedValueOnce(UNREACHABLE);
    const store = openWithOutbox();
    const Screen = () => (
        <>
            <SignOutRow />
            <ReportSheet message={message} onClose={onClose} />
        </>
    );
    renderScreen(Screen, { store });
    await settle();

    await press('Send report');
    expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
    await press('Spam or a scam', 'radio');
    fireEvent.changeText(screen.getByLabelText('Anything to add? (optional)'), ' Again ');
    AsyncStorage.setItem.mockRejectedValueOnce(FULL).mockRejectedValueOnce(FULL);
    await press('Send report');
    expect(screen.getByText(/This device has no room left/)).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();

    await press('Send report');
    expect(onClose).toHaveBeenCalled();
    expect(selectNotice(store.getState())).toMatch(/as soon as you’re connected/);
    fireEvent.press(screen.getByText('Sign out'));
    expect(screen.getByText(/A block or a report hasn’t reached/)).toBeOnTheScreen();

    await connect(store);
    const report = { messageId: message.id, reason: 'spam', note: 'Again' };
    expect(service.postReport.mock.calls).toEqual([[report], [report]]);
});

test('a removed message can be reported, with a warning that it leaves no copy', async () => {
    await openMenu({ deletedAt: REMOVED_AT });
    await press('Report');
    expect(screen.getByText(/the editors will get no copy/)).toBeOnTheScreen();
});

test('the report sheet quotes its message, and warns when that is removed meanwhile', async () => {
    const store = await openMenu({ text: 'Unkind words' });
    await press('Report');
    expect(screen.getByText('Unkind words')).toBeOnTheScreen();
    expect(screen.queryByText(/no copy/)).toBeNull();

    const removal = { kind: 'message', message: removedMessage(1, { id: 'm1', rev: 2 }) };
    act(() => applyUpdates(store, [removal]));
    await settle();
    expect(screen.getByText(/the editors will get no copy/)).toBeOnTheScreen();
});

test('leaving the report sheet asks first only if a note was typed', async () => {
    const onClose = jest.fn();
    renderScreen(() => <ReportSheet message={serverMessage(1)} onClose={onClose} />);
    await settle();
    await press('Cancel');
    expect(onClose).toHaveBeenCalledTimes(1);

    fireEvent.changeText(screen.getByLabelText('Anything to add? (optional)'), 'A long story');
    fireEvent.press(screen.getByLabelText('Close', { includeHiddenElements: true }));
    await settle();
    await press('Keep editing');
    expect(screen.getByDisplayValue('A long story')).toBeOnTheScreen();
    expect(onClose).toHaveBeenCalledTimes(1);

    await press('Cancel');
    await press('Discard');
    expect(onClose).toHaveBeenCalledTimes(2);
});

test('a report that the server refuses says so', async () => {
    const store = openWithOutbox();
    service.postReport.mockRejectedValueOnce(
        new Failure({ code: 'conflict', reason: 'too_many_reports' })
    );
    await store.dispatch(queueReport({ messageId: serverMessage(1).id, reason: 'spam' }));
    await connect(store);
    expect(selectNotice(store.getState())).toMatch(/^Your report wasn’t sent.*three reports/);
});

test('the question before a block says to report first', async () => {
    await openMenu({ text: 'Unkind words' });
    await press('Block');
    expect(screen.getByText(/To report a message, do that first/)).toBeOnTheScreen();
});

test('a member is unblocked at once, and the server is told when it can be', async () => {
    const store = openWithOutbox({ blocked: [NEIGHBOUR] });
    renderScreen(BlockedMembersScreen, { store });
    await press('Unblock Example neighbour');
    expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();

    service.destroyBlock.mockRejectedValueOnce(UNREACHABLE);
    await connect(store);
    expect(service.destroyBlock.mock.calls).toEqual([[NEIGHBOUR.id], [NEIGHBOUR.id]]);
    expect(selectBlockList(store.getState())).toEqual([]);
});

test('an editor sees a new report at once, in Arabic too, and removes its message', async () => {
    const message = serverMessage(1, { ...examplePoll([0, 0]), text: null });
    const report = reportOf(message);
    service.fetchReportedMessages.mockResolvedValue({ items: [] });
    await openReports('ar');

    const removed = serverMessage(2, { text: null, deletedAt: message.createdAt });
    const late = reportOf(removed, { messageRemoved: true });
    service.fetchReportedMessages.mockResolvedValueOnce({ items: [report, late] });
    act(() => void server.emit('reports.changed', {}));
    await settle();
    expect(screen.getByText('Place 1')).toBeOnTheScreen();
    expect(screen.getByText(/قبل وصول البلاغ/)).toBeOnTheScreen();

    await press('حذف الرسالة');
    await press('حذف الرسالة');
    expect(service.postResolution).toHaveBeenCalledTimes(1);
    expectResolution(report, 'remove');
    expect(screen.queryByText('Place 1')).toBeNull();

    act(() => void server.emit('reports.changed', {}));
    await settle();
    expect(screen.getByText('لا توجد بلاغات مفتوحة')).toBeOnTheScreen();
});

test('the reports of one message share a card, which shows each wording', async () => {
    const message = serverMessage(1, { text: 'Cruel words' });
    const reports = [5, 4, 3, 2, 1].map((number) => ({
        id: `report-${number}`,
        reason: 'other',
        note: `Remark ${number}`,
        createdAt: `2027-01-01T12:0${number}:00.000Z`,
    }));
    const copies = [message, { ...message, text: 'Kind words' }];
    const reported = reportOf(message, { reportCount: 5, reports, copies });
    await showReports([reported]);
    for (const words of ['5 reports of this message', 'Cruel words', 'Kind words']) {
        expect(screen.getByText(words)).toBeOnTheScreen();
    }
    expect(screen.getAllByText(/^Remark/)).toHaveLength(3);
    await press('Show earlier reports');
    expect(screen.getAllByText(/^Remark/)).toHaveLength(5);

    await press('Dismiss');
    await press('Dismiss');
    expectResolution(reported, 'dismiss');
});

test('a dismissed report goes, even if the list cannot be read again', async () => {
    await showReports([2, 1].map((seq) => reportOf(serverMessage(seq))));
    service.fetchReportedMessages.mockRejectedValue(UNREACHABLE);
    await press('Dismiss');
    await press('Dismiss');
    expect(screen.queryByText('Note 1')).toBeNull();
    expect(screen.getByText('Note 2')).toBeOnTheScreen();
});

test('a report of the editor’s own message is left to another editor', async () => {
    await showReports([reportOf(serverMessage(1), { needsOtherEditor: true })]);
    expect(screen.getByText(/another editor must deal with it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Dismiss|Remove message/ })).toBeNull();
});

test('new reports leave a question open, however far they push its card', async () => {
    let reports = [3, 2, 1].map((seq) => reportOf(serverMessage(seq)));
    service.fetchReportedMessages.mockImplementation(async ({ cursor = 0 }) => ({
        items: reports.slice(cursor, cursor + 1),
        nextCursor: cursor + 1 < reports.length ? cursor + 1 : null,
    }));
    await openReports();
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await settle();
    await press('Dismiss');

    const arrivals = serverMessages(4, 40).map((message) => reportOf(message));
    reports = [...arrivals.reverse(), ...reports];
    act(() => void server.emit('reports.changed', {}));
    await settle();
    expect(screen.queryByText('Note 2')).toBeNull();
    expect(screen.getByText('Dismiss this report?')).toBeOnTheScreen();
    await press('Dismiss');
    expectResolution(reports.at(-2), 'dismiss');
});

test('a message is removed although another editor dismisses its report meanwhile', async () => {
    const report = reportOf(serverMessage(1));
    await showReports([report]);
    await press('Remove message');
    service.fetchReportedMessages.mockResolvedValue({ items: [] });
    act(() => void server.emit('message.deleted', { id: 'another' }));
    await settle();
    expect(screen.queryByText('Note 1', { includeHiddenElements: true })).toBeNull();
    await press('Remove message');
    expectResolution(report, 'remove');
});

test('a long reported message is folded', async () => {
    await showReports([reportOf(serverMessage(1, { text: `First${'\n'.repeat(3900)}Last` }))]);
    expect(screen.queryByText(/Last/)).toBeNull();
    await press('Read more');
    expect(screen.getByText(/Last/)).toBeOnTheScreen();
});

test('an open report follows its message’s removal, and is then closed, not dismissed', async () => {
    const report = reportOf(serverMessage(1));
    await showReports([report]);
    service.fetchReportedMessages.mockResolvedValue({
        items: [{ ...report, messageRemoved: true }],
    });
    act(() => void server.emit('message.deleted', { id: report.messageId }));
    await settle();
    expect(screen.getByText(/Already removed/)).toBeOnTheScreen();

    await press('Close report');
    await press('Close report');
    expectResolution(report, 'dismiss');
});
