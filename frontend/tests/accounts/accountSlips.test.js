import { screen, within } from '@testing-library/react-native';

import PersonName from '../../src/components/accounts/PersonName';
import arabicNotice from '../../src/locales/ar/privacy';
import englishNotice from '../../src/locales/en/privacy';
import ConfirmEmailScreen from '../../src/screens/auth/ConfirmEmailScreen';
import CreateAccountScreen from '../../src/screens/auth/CreateAccountScreen';
import NewPasswordScreen from '../../src/screens/auth/NewPasswordScreen';
import SignInScreen from '../../src/screens/auth/SignInScreen';
import DeleteAccountScreen from '../../src/screens/more/DeleteAccountScreen';
import {
    checkResetLink,
    confirmEmailChange,
    fetchAccount,
    postEditorClaim,
    setNewPassword,
} from '../../src/services/api/accountService';
import { fetchForum, fetchMembers } from '../../src/services/api/forumService';
import { createAccount, expectSignIn, signIn } from '../../src/store/account/accountLifecycle';
import { selectIsEditor } from '../../src/store/account/accountSlice';
import { claimEditorRole } from '../../src/store/account/accountThunks';
import { preferencesRestored } from '../../src/store/preferencesSlice';
import { Failure } from '../../src/utils/failures';
import { splitIntoParts } from '../../src/utils/text/textParts';
import { createOpenStore, EDITOR, MEMBER, showScreen } from '../support/renderScreen';
import { press, type } from '../support/steps';

jest.mock('../../src/services/api/accountService');
jest.mock('../../src/services/api/forumService');
jest.mock('../../src/store/account/accountLifecycle');

const CREDENTIALS = { email: MEMBER.email, password: 'a long password' };
const LOST = { code: 'unreachable' };
const TAKEN = { code: 'conflict', fields: { email: { code: 'email_taken' } } };
const USED = { code: 'invalid', reason: 'link_expired' };

const succeed = () => async () => {};
const failWith = (details) => () => () => Promise.reject(new Failure(details));

beforeEach(() => {
    jest.clearAllMocks();
    fetchForum.mockResolvedValue({ rules: null, registrationOpen: true });
    createAccount.mockImplementation(succeed);
    signIn.mockImplementation(succeed);
    expectSignIn.mockImplementation(succeed);
});

const typeCredentials = () => {
    type('Email', CREDENTIALS.email);
    type('Password', CREDENTIALS.password);
};

describe('registering', () => {
    const fillIn = async (store = createOpenStore({ account: null })) => {
        await showScreen(CreateAccountScreen, { store });
        type('Display name', MEMBER.displayName);
        typeCredentials();
    };

    test('keeps the language that the device was left in', async () => {
        const store = createOpenStore({ account: null });
        store.dispatch(preferencesRestored({ language: 'ar' }));
        await fillIn(store);
        await press('Create account');
        expect(createAccount).toHaveBeenCalledWith(expect.objectContaining({ language: 'ar' }));
    });

    test('again after a lost answer signs in', async () => {
        createAccount
            .mockImplementationOnce(failWith(LOST))
            .mockImplementationOnce(failWith(TAKEN));
        await fillIn();
        await press('Create account');
        await press('Create account');
        expect(signIn).toHaveBeenCalledWith(CREDENTIALS);
        expect(screen.queryByText(/already has an account/)).toBeNull();
    });

    test('a taken address points to signing in', async () => {
        createAccount.mockImplementation(failWith(TAKEN));
        await fillIn();
        await press('Create account');
        expect(await screen.findByText('Go to sign-in')).toBeOnTheScreen();
        expect(signIn).not.toHaveBeenCalled();
    });

    test('while paused takes the set-up code of a forum with no editor', async () => {
        fetchForum.mockResolvedValue({ rules: null, registrationOpen: false, needsEditor: true });
        await fillIn();
        type('Set-up code', 'ABCD');
        await press('Create account');
        expect(createAccount).toHaveBeenCalledWith(expect.objectContaining({ setupCode: 'ABCD' }));
    });
});

test('a lockout says how long', async () => {
    signIn.mockImplementation(failWith({ code: 'rate_limited', retryAfterMs: 850_000 }));
    await showScreen(SignInScreen, { account: null });
    typeCredentials();
    await press('Sign in');
    expect(await screen.findByText(/Try again in 15 minutes/)).toBeOnTheScreen();
});

test('a used reset link asks for no password', async () => {
    checkResetLink.mockRejectedValue(new Failure(USED));
    await showScreen(NewPasswordScreen, { params: { token: 'used' } });
    expect(screen.getByText(/was already used/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('New password')).toBeNull();
});

test('a link that was spent by a try with no answer is not called expired', async () => {
    checkResetLink.mockResolvedValue('');
    setNewPassword.mockRejectedValueOnce(new Failure(LOST)).mockRejectedValue(new Failure(USED));
    await showScreen(NewPasswordScreen, { params: { token: 'good' } });
    type('New password', CREDENTIALS.password);
    await press('Save');
    await press('Save');
    expect(await screen.findByText(/earlier try seems to have worked/)).toBeOnTheScreen();
});

test.each([
    [USED, /email seems to have changed/],
    [TAKEN, /Use this address/],
])('confirming an email again after a lost answer: %j', async (refusal, words) => {
    confirmEmailChange
        .mockRejectedValueOnce(new Failure(LOST))
        .mockRejectedValue(new Failure(refusal));
    await showScreen(ConfirmEmailScreen, { params: { token: 'good' } });
    await press('Confirm');
    await press('Confirm');
    expect(screen.getByText(words)).toBeOnTheScreen();
});

test('a set-up code whose answer was lost counts if the account says so', async () => {
    const store = createOpenStore();
    const claim = () => store.dispatch(claimEditorRole({ code: 'ABCD' }));
    postEditorClaim.mockRejectedValue(new Failure(LOST));
    fetchAccount.mockResolvedValueOnce(MEMBER).mockResolvedValue({ ...MEMBER, role: 'editor' });
    await expect(claim()).rejects.toMatchObject(LOST);
    await claim();
    expect(selectIsEditor(store.getState())).toBe(true);
});

test.each([
    [true, 1],
    [false, 0],
])(
    'an editor who leaves is warned only if the other is suspended: %s',
    async (suspended, count) => {
        fetchMembers.mockResolvedValue({ items: [EDITOR, { ...EDITOR, id: 'other', suspended }] });
        await showScreen(DeleteAccountScreen, { account: EDITOR });
        expect(screen.getByText('Delete my account')).toBeOnTheScreen();
        expect(screen.queryAllByText(/You are the only editor/)).toHaveLength(count);
    }
);

test.each([
    [{ displayName: 'Example', isEditor: true }, 'Editor'],
    [null, 'Former member'],
])('%j has a badge, which the same words in a name do not get', async (person, words) => {
    await showScreen(() => (
        <>
            <PersonName person={person} />
            <PersonName person={{ displayName: words, isEditor: false }} />
        </>
    ));
    expect(screen.getAllByText(words)).toHaveLength(2);
    expect(within(screen.getByTestId('badge')).getByText(words)).toBeOnTheScreen();
});

test('a name inside a phrase keeps its badge', async () => {
    const person = { displayName: 'Example', isEditor: true };
    await showScreen(() => <PersonName person={person} phrase="chat.replyingTo" />);
    expect(screen.getByText(/^Replying to .Example/)).toBeOnTheScreen();
    expect(within(screen.getByTestId('badge')).getByText('Editor')).toBeOnTheScreen();
});

test('a link shows the address that it opens', () => {
    const parts = splitIntoParts('\u202Ehttps://example.org/\u202Egpj.exe', { hasLinks: true });
    const href = 'https://example.org/gpj.exe';
    expect(parts).toMatchObject([{ href, pieces: [{ text: href }] }]);
});

test('the privacy notice has the same paragraphs in both languages', () => {
    const outline = (notice) => notice.map(({ paragraphs }) => paragraphs.length);
    expect(outline(arabicNotice)).toEqual(outline(englishNotice));
});
