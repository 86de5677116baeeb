import { act, screen } from '@testing-library/react-native';

import { MB } from '../../../common/limits';
import ChangeEmailScreen from '../../src/screens/more/ChangeEmailScreen';
import ChangePasswordScreen from '../../src/screens/more/ChangePasswordScreen';
import MemberListScreen from '../../src/screens/more/MemberListScreen';
import MoreMenuScreen from '../../src/screens/more/MoreMenuScreen';
import MyProfileScreen from '../../src/screens/more/MyProfileScreen';
import { putEmail, putPassword } from '../../src/services/api/accountService';
import { destroyMessagesOf, fetchMembers, patchMember } from '../../src/services/api/forumService';
import { accountUpdated } from '../../src/store/account/accountActions';
import { selectAccount } from '../../src/store/account/accountSlice';
import { forumLoaded } from '../../src/store/forumSlice';
import { hostChecked, selectHostNeedsCare } from '../../src/store/hostFeature';
import { selectNotice } from '../../src/store/noticeSlice';
import { Failure } from '../../src/utils/failures';
import { createOpenStore, EDITOR, MEMBER, renderScreen } from '../support/renderScreen';
import { press, settle, type } from '../support/steps';

jest.mock('../../src/services/api/accountService');
jest.mock('../../src/services/api/forumService');

const UNREACHABLE = new Failure({ code: 'unreachable' });
const WRONG = new Failure({ code: 'bad_credentials' });

beforeEach(() => jest.clearAllMocks());

describe('Members', () => {
    const SUSPENDED = { ...MEMBER, suspended: true };

    const showMember = (member) => {
        fetchMembers.mockResolvedValue({ items: [member], nextCursor: null });
        return renderScreen(MemberListScreen, { account: { ...EDITOR, id: 'editor' } });
    };

    const suspend = async ({ clears }) => {
        await press('Manage Example member');
        await press('Suspend');
        await screen.findByText(/signed out at once/);
        if (clears) await press(/Remove all their messages/, 'switch');
        await press('Suspend');
    };

    test('removes messages only if asked, and only once the suspension holds', async () => {
        const store = showMember(MEMBER);
        patchMember.mockResolvedValueOnce(MEMBER).mockRejectedValueOnce(UNREACHABLE);
        await suspend({ clears: false });
        await suspend({ clears: true });
        expect(destroyMessagesOf).not.toHaveBeenCalled();

        patchMember.mockResolvedValue(SUSPENDED);
        await suspend({ clears: true });
        expect(destroyMessagesOf.mock.calls).toEqual([[MEMBER.id]]);
        expect(selectNotice(store.getState())).toMatch(/^All messages of .*were removed/);
    });

    test('says that an editor who is stood down still knows the invitations', async () => {
        showMember({ ...MEMBER, role: 'editor' });
        await press('Manage Example member');
        await press('Remove editor role');
        expect(await screen.findByText(/have seen the invitations/)).toBeOnTheScreen();
    });

    test('lists the suspended with their bio, and says when a later removal was cut short', async () => {
        const store = showMember({ ...SUSPENDED, bio: 'Likes chess' });
        await press('Suspended members', 'radio');
        expect(fetchMembers.mock.lastCall[0].suspended).toBe(true);
        expect(await screen.findByText('Likes chess')).toBeOnTheScreen();

        destroyMessagesOf.mockRejectedValueOnce(UNREACHABLE);
        await press('Manage Example member');
        await press('Remove all their messages');
        await screen.findByText(/erased for everyone/);
        await press('Remove all their messages');
        expect(patchMember).not.toHaveBeenCalled();
        expect(selectNotice(store.getState())).toMatch(/may be left. Remove them again/);
    });
});

test('Profile says who sees each field', async () => {
    renderScreen(MyProfileScreen);
    expect(await screen.findByText('All members see your name and photo')).toBeOnTheScreen();
    expect(screen.getAllByText(/Only you and the forum’s editors see this/)).toHaveLength(3);
});

test('More tells editors alone of the disk and the backup, and warns when either is bad', async () => {
    const store = renderScreen(MoreMenuScreen, { account: EDITOR });
    const check = (changes) => {
        const host = { freeBytes: 10_240 * MB, totalBytes: 20_480 * MB, lastBackupAt: null };
        return settle(() => store.dispatch(hostChecked({ ...host, ...changes })));
    };
    await check({});
    expect(screen.getByText('10 GB of 20 GB')).toBeOnTheScreen();
    expect(screen.getByText(/^None yet/)).toBeOnTheScreen();
    expect(selectHostNeedsCare(store.getState())).toBe(false);

    await check({ freeBytes: 700 * MB, isDiskLow: true });
    expect(screen.getByText(/nearly full: 700 MB left.*enlarge the disk/)).toBeOnTheScreen();
    await check({ lastBackupAt: '2026-03-04T12:00:00Z', isBackupLate: true });
    expect(screen.getByText(/made on 4 March 2026.*youth-forum backup/)).toBeOnTheScreen();
    expect(screen.queryByText(/nearly full/)).toBeNull();
    expect(selectHostNeedsCare(store.getState())).toBe(true);

    act(() => void store.dispatch(accountUpdated({ ...EDITOR, role: 'member' })));
    expect(screen.queryByText(/backup/)).toBeNull();
    expect(selectHostNeedsCare(store.getState())).toBe(false);
});

describe('a change of password', () => {
    const submit = (password, newPassword) => {
        type('Current password', password);
        type('New password', newPassword);
        return press('Change password');
    };

    beforeEach(() => {
        renderScreen(ChangePasswordScreen);
        return settle();
    });

    test('blames the current one when that is wrong', async () => {
        putPassword.mockRejectedValue(WRONG);
        await submit('a guess', 'the new password');
        expect(await screen.findByText('That isn’t your password')).toBeOnTheScreen();
        expect(putPassword).toHaveBeenCalledTimes(1);
    });

    test('succeeds after a lost answer, also with another new password', async () => {
        putPassword
            .mockRejectedValueOnce(UNREACHABLE)
            .mockRejectedValueOnce(WRONG)
            .mockResolvedValue('');
        await submit('the old password', 'the first choice');
        expect(await screen.findByText(/may have changed all the same/)).toBeOnTheScreen();

        await submit('the old password', 'the second choice');
        expect(await screen.findByText('Password changed')).toBeOnTheScreen();
        expect(putPassword).toHaveBeenLastCalledWith({
            password: 'the first choice',
            newPassword: 'the second choice',
        });
    });
});

test('with no mail set up, the email changes with the password', async () => {
    const store = createOpenStore();
    store.dispatch(forumLoaded({ mailEnabled: false }));
    renderScreen(ChangeEmailScreen, { store });
    await settle();
    expect(screen.queryByText(/organisers/)).toBeNull();

    putEmail.mockResolvedValue({ ...MEMBER, email: 'new@example.org' });
    type('New email', 'New@example.org ');
    type('Password', 'my password');
    await press('Change email');
    expect(await screen.findByText('Email changed')).toBeOnTheScreen();
    expect(putEmail).toHaveBeenCalledWith({ email: 'new@example.org', password: 'my password' });
    expect(selectAccount(store.getState()).email).toBe('new@example.org');
});
