import { screen } from '@testing-library/react-native';

import SignOutRow from '../../src/components/accounts/SignOutRow';
import { keepFile } from '../../src/services/device/storage/keptFiles';
import { accountKey, writeValue } from '../../src/services/device/storage/keyValueStore';
import { accountClosed, accountOpened } from '../../src/store/account/accountActions';
import { FILE_DRAFTS, openFileDrafts } from '../../src/store/fileDrafts';
import { mediaFeature } from '../../src/store/mediaFeature';
import { disk, File, listKept, putFile } from '../support/fakeFileSystem';
import { createOpenStore, MEMBER, renderScreen } from '../support/renderScreen';
import { press } from '../support/steps';

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    disk.clear();
});

test('a file that is being copied as the account changes reaches neither account', async () => {
    const store = createOpenStore();
    const drafts = openFileDrafts(store, 'example');
    const copy = jest.spyOn(File.prototype, 'copy');
    const keeping = drafts.keep({ id: 'a', file: putFile('a.jpg') });
    while (copy.mock.calls.length === 0) await Promise.resolve();
    store.dispatch(accountClosed({ reason: null }));
    store.dispatch(accountOpened({ account: { id: 'other' }, stored: {} }));
    await keeping;

    expect(store.getState().drafts).toEqual({});
    expect(listKept()).toEqual([]);
});

test('after a start, only the kept files that no record holds are swept up', async () => {
    const keep = (name) => keepFile(MEMBER.id, putFile(name));
    const [held, undoable] = await Promise.all(['held.jpg', 'undo.jpg', 'stray.jpg'].map(keep));
    const record = accountKey(MEMBER.id, 'outbox:a');
    await writeValue(record, { attachment: { file: undoable } });
    const [sweep] = mediaFeature.tasks;
    sweep(createOpenStore());
    await jest.advanceTimersByTimeAsync(55_000);
    const later = await keep('later.jpg');
    await writeValue(record, { attachment: { file: held } });

    await jest.runAllTimersAsync();
    expect(listKept()).toEqual(
        [held, undoable, later].map(({ id }) => expect.stringContaining(id))
    );
});

test.each(Object.values(FILE_DRAFTS))('signing out warns of what waits in %s', async (name) => {
    const value = [{ id: 'a', file: putFile('a.jpg') }];
    renderScreen(SignOutRow, { stored: { drafts: { [name]: { value } } } });
    await press('Sign out');
    expect(screen.getByText(/You have a draft/)).toBeOnTheScreen();
});
