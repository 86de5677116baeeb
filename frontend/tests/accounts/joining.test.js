import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import CreateAccountScreen from '../../src/screens/auth/CreateAccountScreen';
import InvitationsScreen from '../../src/screens/more/InvitationsScreen';
import MoreMenuScreen from '../../src/screens/more/MoreMenuScreen';
import { postRegistration } from '../../src/services/api/accountService';
import { fetchForum, patchForum } from '../../src/services/api/forumService';
import {
    checkInvitation,
    deleteInvitation,
    fetchInvitations,
    postInvitation,
} from '../../src/services/api/invitationService';
import { accountClosed, accountOpened } from '../../src/store/account/accountActions';
import { invitationReceived, selectVisitorInvitation } from '../../src/store/joining/joiningSlice';
import { Failure } from '../../src/utils/failures';
import { expectFitForPhone } from '../support/nativeRules';
import { createOpenStore, EDITOR, MEMBER, showScreen } from '../support/renderScreen';
import { control, press, settle, type } from '../support/steps';

jest.mock('../../src/services/api/accountService');
jest.mock('../../src/services/api/forumService');
jest.mock('../../src/services/api/invitationService');

const CODE = 'ABCD-EFGH-JKMN';
const URL = `https://forum.example.org/app/register#invitation=${CODE}`;
const FORUM = { name: 'Safi {{name}}', rules: null, registrationOpen: false };

const refuseAs = (reason) => new Failure({ code: 'forbidden', reason });

describe('Register', () => {
    const open = (invitation) =>
        showScreen(CreateAccountScreen, { account: null, params: { invitation } });

    const expectRegistration = async (invitation) => {
        type('Display name', MEMBER.displayName);
        type('Email', MEMBER.email);
        type('Password', 'an example password');
        postRegistration.mockReset().mockRejectedValue(new Failure({ code: 'unavailable' }));
        await press('Create account');
        expect(postRegistration).toHaveBeenCalledWith(expect.objectContaining({ invitation }));
    };

    beforeEach(() => fetchForum.mockResolvedValue(FORUM));

    test.each([
        ['expired', /has expired/],
        ['used_up', /been used up/],
        ['revoked', /was revoked/],
        ['unknown', /no such invitation/],
    ])('says first that an invitation is %s', async (state, words) => {
        checkInvitation.mockRejectedValue(refuseAs(`invitation_${state}`));
        await open(CODE);
        expect(screen.getByText(words)).toBeOnTheScreen();
        expect(control('Create account')).toBeDisabled();
    });

    test('welcomes the holder of a link at once, and keeps a mistyped code', async () => {
        let refuse;
        checkInvitation.mockImplementation(() => new Promise((_, reject) => (refuse = reject)));
        await open(CODE);
        expect(screen.getByText(/invited to join/)).toBeOnTheScreen();
        expect(screen.queryByLabelText('Invitation link or code')).toBeNull();

        await settle(() => refuse(refuseAs('invitation_expired')));
        type('Invitation link or code', 'typo');
        await press('Use this invitation');
        expect(screen.queryByText(/invited to join/)).toBeNull();
        await settle(() => refuse(refuseAs('invitation_unknown')));
        expect(screen.getByLabelText('Invitation link or code')).toHaveDisplayValue('typo');
    });

    test('takes a pasted message in place of a link that failed', async () => {
        checkInvitation.mockRejectedValueOnce(refuseAs('invitation_expired')).mockResolvedValue('');
        await open('OLD');
        type('Invitation link or code', `انضم إلينا\n${URL}.`);
        await press('Use this invitation');
        expect(screen.getByText(/invited to join \u2068Safi {{name}}/)).toBeOnTheScreen();
        await expectRegistration(CODE);
    });

    test.each([
        ['is stale, in an open forum', true, refuseAs('invitation_revoked')],
        ['could not be checked', false, new Failure({ code: 'unreachable' })],
    ])('goes on with an invitation that %s', async (_, registrationOpen, failure) => {
        fetchForum.mockResolvedValue({ ...FORUM, registrationOpen });
        checkInvitation.mockRejectedValue(failure);
        await open(CODE);
        expect(screen.queryByText(/organisers/)).toBeNull();
        await expectRegistration(CODE);
    });
});

test('the device forgets an invitation once somebody is in', () => {
    const store = createOpenStore({ account: null });
    store.dispatch(invitationReceived(CODE));
    store.dispatch(accountOpened({ account: MEMBER, stored: {} }));
    expect(selectVisitorInvitation(store.getState())).toBeNull();
});

test('an editor makes, shares, shows and revokes an invitation', async () => {
    const made = { id: 'new', code: CODE, url: URL, uses: 0, maxUses: 25, expiresAt: null };
    const expired = { ...made, id: 'old', code: 'OLD', expiresAt: '2020-01-01T00:00:00.000Z' };
    fetchInvitations.mockResolvedValue({ items: [expired], nextCursor: null });
    postInvitation.mockRejectedValueOnce({ code: 'unreachable' }).mockResolvedValue(made);
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await showScreen(InvitationsScreen, { account: EDITOR });
    expect(await screen.findByText('Expired')).toBeOnTheScreen();
    expect(screen.queryByText('QR code')).toBeNull();

    await press('New invitation');
    type('Number of uses (optional)', 'many');
    await press('Create invitation');
    await settle(() => type('Number of uses (optional)', ' ٢٥'));
    await press('Create invitation');
    await press('Create invitation');
    const [[sent]] = postInvitation.mock.calls;
    expect(sent).toEqual({ id: expect.any(String), expiresAt: null, maxUses: 25 });
    expect(postInvitation.mock.calls).toEqual([[sent], [sent]]);

    await press('Share link');
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`\n${URL}`) });
    await press('QR code');
    expect(screen.getByLabelText('Scan to join')).toBeOnTheScreen();
    expect(screen.getByText(/register at \u2068forum\.example\.org\u2069/)).toBeOnTheScreen();
    expectFitForPhone();

    await press(`Revoke ${CODE}`);
    await press('Revoke');
    expect(deleteInvitation).toHaveBeenCalledWith('new');
    expect(screen.queryByText(CODE)).toBeNull();
});

test('each new editor is shown who can join until they are done, and a phone offers no install', async () => {
    patchForum.mockResolvedValue(FORUM);
    const store = await showScreen(MoreMenuScreen, { account: EDITOR });
    const switchTo = (account) =>
        settle(() => {
            store.dispatch(accountClosed({ reason: null }));
            store.dispatch(accountOpened({ account, stored: {} }));
        });
    expect(screen.queryByText('Install the app')).toBeNull();
    expect(control(/^Anyone/, 'radio')).toBeChecked();
    await press(/^By invitation only/, 'radio');
    expect(patchForum).toHaveBeenCalledWith({ registrationOpen: false });
    await press('That’s all set');

    for (const account of [EDITOR, { ...MEMBER, id: 'other' }]) {
        await switchTo(account);
        expect(screen.queryByText('Who can join?')).toBeNull();
    }
    await switchTo({ ...EDITOR, id: 'other' });
    expect(control(/^By invitation only/, 'radio')).toBeChecked();
});
