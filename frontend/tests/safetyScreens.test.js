import { act, fireEvent, screen } from '@testing-library/react-native';

import ReportSheet from '../src/components/chat/actions/ReportSheet';
import BlockedMembersScreen from '../src/screens/more/BlockedMembersScreen';
import OpenReportsScreen from '../src/screens/more/OpenReportsScreen';
import * as service from '../src/services/api/safetyService';
import { selectNotice } from '../src/store/noticeSlice';
import { reportsCounted } from '../src/store/safety/safetySlice';
import { Failure } from '../src/utils/failures';

import { examplePoll, NEIGHBOUR } from './support/exampleRoom';
import { EDITOR, renderScreen } from './support/renderScreen';
import { serverMessage } from './support/serverMessages';

jest.mock('../src/services/api/safetyService');

const UNREACHABLE = new Failure({ code: 'unreachable' });

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const press = async (name, role = 'button') => {
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
    await settle();
};

beforeEach(() => jest.useFakeTimers());

test('a report needs a reason, and keeps what was typed when sending fails', async () => {
    const message = serverMessage(1);
    const onClose = jest.fn();
    service.postReport.mockRejectedValueOnce(UNREACHABLE);
    renderScreen(() => <ReportSheet message={message} onClose={onClose} />);
    await settle();

    await press('Send report');
    expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
    await press('Spam or a scam', 'radio');
    fireEvent.changeText(screen.getByLabelText('Anything to add? (optional)'), ' Again ');
    await press('Send report');
    expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();

    await press('Send report');
    const report = { messageId: message.id, reason: 'spam', note: 'Again' };
    expect(service.postReport.mock.calls).toEqual([[report], [report]]);
    expect(onClose).toHaveBeenCalled();
});

test('a member stays blocked until the server has unblocked them', async () => {
    service.destroyBlock.mockRejectedValueOnce(UNREACHABLE);
    const store = renderScreen(BlockedMembersScreen, { stored: { blocked: [NEIGHBOUR] } });
    await press('Unblock Example neighbour');
    expect(selectNotice(store.getState())).toMatch(/Can’t reach the server/);

    await press('Unblock Example neighbour');
    expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
});

test('an editor sees a new report at once, in Arabic too, and removes its message', async () => {
    const message = serverMessage(1, { ...examplePoll([0, 0]), text: null });
    const report = {
        id: 'r1',
        reason: 'spam',
        reporter: null,
        createdAt: message.createdAt,
        message,
    };
    service.fetchOpenReports.mockResolvedValue({ items: [] });
    const store = renderScreen(OpenReportsScreen, { account: EDITOR, language: 'ar' });
    await settle();

    service.fetchOpenReports.mockResolvedValueOnce({ items: [report] });
    act(() => void store.dispatch(reportsCounted(1)));
    await settle();
    expect(screen.getByText('• Place 1')).toBeOnTheScreen();

    await press('حذف الرسالة');
    await press('حذف الرسالة');
    expect(service.postResolution.mock.calls).toEqual([['r1', 'remove']]);
    expect(screen.getByText('لا بلاغات مفتوحة')).toBeOnTheScreen();
});
