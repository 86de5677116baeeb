import fs from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { SENT_EVENTS } from '../../../common/events';
import SignOutRow from '../../src/components/accounts/SignOutRow';
import { profileQueued } from '../../src/store/account/accountSlice';
import { draftChanged, draftDiscarded } from '../../src/store/draftsSlice';
import { startNewsDraft } from '../../src/store/news/publishing';
import { recordsRead } from '../../src/store/reminders/remindersSlice';
import { itemsStored } from '../../src/store/room/outbox/outboxSlice';
import { textChanged } from '../../src/store/room/roomDraft';
import { selectHasUnsentWork } from '../../src/store/unsentWork';
import { createOpenStore, renderScreen } from '../support/renderScreen';
import { press } from '../support/steps';

const VOTE = { id: 'vote', event: SENT_EVENTS.votePoll, payload: { messageId: 'poll' }, order: 1 };

test.each([
    [/You have a draft/, textChanged('Half a thought')],
    [/You have a draft/, draftChanged({ name: 'aFormYetToBeWritten', value: { title: 'Half' } })],
    [/A news draft/, startNewsDraft()],
    [/your profile/, profileQueued({ phone: null })],
    [/A vote/, itemsStored({ items: [VOTE] })],
    [/your reminders/, recordsRead({ synced: [], added: [], deleted: [{ id: 'gone' }] })],
])('signing out warns: %s', async (warning, action) => {
    const store = createOpenStore();
    store.dispatch(action);
    renderScreen(SignOutRow, { store });
    await press('Sign out');
    expect(screen.getByText(warning)).toBeOnTheScreen();
});

test('an emptied or discarded draft is no unsent work', () => {
    const store = createOpenStore();
    store.dispatch(textChanged(' '));
    store.dispatch(draftChanged({ name: 'roomAttachments', value: [] }));
    store.dispatch(draftDiscarded('poll'));
    expect(selectHasUnsentWork(store.getState())).toBe(false);
});

// A file that joins this list keeps something that signing out erases. Use a feature's `stored`
// instead, or declare it in the feature's `unsent`.
test('nothing else reaches a member’s storage behind the warning’s back', () => {
    const source = path.join(__dirname, '../../src');
    const files = fs
        .readdirSync(source, { recursive: true })
        .filter((file) => file.endsWith('.js'))
        .filter((file) => /\baccountKey\b/.test(fs.readFileSync(path.join(source, file), 'utf8')));
    expect(files.map((file) => path.basename(file, '.js')).sort()).toEqual([
        'accountLifecycle',
        'keyValueStore',
        'outboxStorage',
        'pushService',
        'reminderRecords',
        'waitingFiles',
    ]);
});
