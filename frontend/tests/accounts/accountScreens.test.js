import { act, screen, waitFor } from '@testing-library/react-native';

import ConfirmEmailScreen from '../../src/screens/auth/ConfirmEmailScreen';
import CreateAccountScreen from '../../src/screens/auth/CreateAccountScreen';
import ForgotPasswordScreen from '../../src/screens/auth/ForgotPasswordScreen';
import NewPasswordScreen from '../../src/screens/auth/NewPasswordScreen';
import SignInScreen from '../../src/screens/auth/SignInScreen';
import ChangeEmailScreen from '../../src/screens/more/ChangeEmailScreen';
import ClaimEditorScreen from '../../src/screens/more/ClaimEditorScreen';
import CommunityRulesScreen from '../../src/screens/more/CommunityRulesScreen';
import DeleteAccountScreen from '../../src/screens/more/DeleteAccountScreen';
import ForumSettingsScreen from '../../src/screens/more/ForumSettingsScreen';
import MemberListScreen from '../../src/screens/more/MemberListScreen';
import MoreMenuScreen from '../../src/screens/more/MoreMenuScreen';
import MyProfileScreen from '../../src/screens/more/MyProfileScreen';
import SettingsScreen from '../../src/screens/more/SettingsScreen';
import {
    checkResetLink,
    patchAccount,
    postCredentials,
    postRegistration,
} from '../../src/services/api/accountService';
import {
    fetchForum,
    fetchMembers,
    patchForum,
    patchMember,
} from '../../src/services/api/forumService';
import {
    accountClosed,
    accountOpened,
    accountUpdated,
} from '../../src/store/account/accountActions';
import { selectAccount } from '../../src/store/account/accountSlice';
import { selectDraft } from '../../src/store/draftsSlice';
import { forumLoaded } from '../../src/store/forumSlice';
import { languageChosen, selectUnsentLanguage } from '../../src/store/preferencesSlice';
import { Failure } from '../../src/utils/failures';
import { createOpenStore, EDITOR, MEMBER, renderScreen } from '../support/renderScreen';
import { control, press, type } from '../support/steps';

jest.mock('../../src/services/api/accountService');
jest.mock('../../src/services/api/forumService');

const FORUM = { rules: null, contact: 'organisers@example.org', registrationOpen: true };

beforeEach(() => fetchForum.mockResolvedValue(FORUM));

test.each([
    ['تسجيل الدخول', SignInScreen],
    ['إنشاء الحساب', CreateAccountScreen],
    ['إرسال الرابط', ForgotPasswordScreen],
    ['كلمة المرور الجديدة', NewPasswordScreen],
    ['هل تريد اعتماد هذا البريد؟', ConfirmEmailScreen],
    ['البريد الإلكتروني الجديد', ChangeEmailScreen],
    ['رمز الإعداد', ClaimEditorScreen],
    [/كن لطيفًا/, CommunityRulesScreen],
    ['احذف حسابي', DeleteAccountScreen],
    ['من يمكنه الانضمام؟', ForumSettingsScreen],
    ['للمحرّرين', MoreMenuScreen],
    ['نبذة', MyProfileScreen],
    ['لغة النظام', SettingsScreen],
])('the screen with %s renders in Arabic', async (text, Screen) => {
    checkResetLink.mockResolvedValue('');
    fetchMembers.mockResolvedValue({ items: [EDITOR], nextCursor: null });
    renderScreen(Screen, { account: EDITOR, language: 'ar', params: { token: 'example' } });
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('wrong credentials show inline', async () => {
    postCredentials.mockRejectedValue(new Failure({ code: 'bad_credentials' }));
    renderScreen(SignInScreen, { account: null });
    type('Email', ' Member@Example.org ');
    type('Password', 'not the password');
    await press('Sign in');

    expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
    expect(postCredentials).toHaveBeenCalledWith({
        email: 'member@example.org',
        password: 'not the password',
    });
});

test('a name of invisible marks is refused before the server is asked', async () => {
    renderScreen(CreateAccountScreen, { account: null });
    type('Display name', '\u200b\u200f ');
    type('Email', MEMBER.email);
    type('Password', 'a long password');
    await press('Create account');

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
    expect(postRegistration).not.toHaveBeenCalled();
});

test('the profile saves a phone number typed in Arabic digits', async () => {
    patchAccount.mockImplementation(async (changes) => ({ ...MEMBER, ...changes }));
    const store = renderScreen(MyProfileScreen);
    type('Phone (optional)', '٠٥٠ ١٢٣-٤٥٦٧');
    await press('Save');

    await waitFor(() => expect(selectAccount(store.getState()).phone).toBe('0501234567'));
});

test('a draft of the profile is announced, and undoes no change from another device', async () => {
    patchAccount.mockImplementation(async (changes) => ({ ...MEMBER, ...changes }));
    const store = renderScreen(MyProfileScreen);
    type('Bio', 'Unfinished');
    screen.unmount();
    const renamed = { ...MEMBER, displayName: 'Renamed elsewhere' };
    store.dispatch(accountUpdated(renamed));

    renderScreen(MyProfileScreen, { store });
    expect(screen.getByText(/unsaved changes/)).toBeOnTheScreen();
    act(() => void store.dispatch(accountUpdated({ ...renamed, phone: '0501234567', bio: 'Old' })));
    await press('Save');

    expect(patchAccount).toHaveBeenLastCalledWith({ bio: 'Unfinished' });
    expect(screen.queryByText(/unsaved changes/)).toBeNull();
    expect(selectDraft(store.getState(), 'profile')).toBeUndefined();
});

test('discarding a draft brings back what is saved', async () => {
    const stored = { drafts: { profile: { value: { displayName: 'Unfinished' }, changedAt: 1 } } };
    const store = renderScreen(MyProfileScreen, { stored });
    await press('Discard');

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue(MEMBER.displayName);
    expect(selectDraft(store.getState(), 'profile')).toBeUndefined();
});

test('a language chosen offline is not sent to the next member’s account', () => {
    const store = createOpenStore();
    store.dispatch(languageChosen('ar'));
    store.dispatch(accountClosed({ reason: null }));
    store.dispatch(accountOpened({ account: { ...MEMBER, id: 'next' }, stored: {} }));
    expect(selectUnsentLanguage(store.getState())).toBeNull();
});

test('only editors see the editors’ menu', async () => {
    renderScreen(MoreMenuScreen);
    expect(await screen.findByText('Settings')).toBeOnTheScreen();
    expect(screen.queryByText('Members')).toBeNull();
});

test('an editor suspends a member after confirming, and is not offered it for themselves', async () => {
    const editor = { ...EDITOR, id: 'editor' };
    fetchMembers.mockResolvedValue({ items: [MEMBER, editor], nextCursor: null });
    patchMember.mockResolvedValue({ ...MEMBER, suspended: true });
    renderScreen(MemberListScreen, { account: editor });
    await press('Manage Example member');
    await press('Suspend');
    await screen.findByText(/signed out at once/);
    await press('Suspend');

    expect(await screen.findByText('Suspended')).toBeOnTheScreen();
    expect(patchMember).toHaveBeenCalledWith(MEMBER.id, { suspended: true });

    await press('Manage Example editor');
    expect(await screen.findByText('Remove editor role')).toBeOnTheScreen();
    expect(screen.queryByText('Suspend')).toBeNull();
});

test('Create account is off while registration is paused, and on once that has ended', async () => {
    const store = createOpenStore({ account: null });
    store.dispatch(forumLoaded({ ...FORUM, registrationOpen: false }));
    renderScreen(CreateAccountScreen, { store });
    expect(control('Create account')).toBeDisabled();
    await waitFor(() => expect(control('Create account')).toBeEnabled());
});

test('each line of rules in both languages runs its own way', async () => {
    const store = createOpenStore();
    store.dispatch(forumLoaded({ ...FORUM, rules: 'Be kind.\n \nكن لطيفًا.\n3. No ads!' }));
    renderScreen(CommunityRulesScreen, { store });
    expect(await screen.findByText('كن لطيفًا.')).toHaveStyle({ writingDirection: 'rtl' });
    expect(screen.getByText('3. No ads!')).toHaveStyle({ writingDirection: 'ltr' });
});

test('a suspended member is given the forum’s present contact', async () => {
    const store = createOpenStore({ account: null });
    store.dispatch(forumLoaded({ ...FORUM, contact: 'old@example.org' }));
    postCredentials.mockRejectedValueOnce(new Failure({ code: 'suspended' }));
    renderScreen(SignInScreen, { store });
    type('Email', MEMBER.email);
    type('Password', 'an example password');
    await press('Sign in');
    expect(await screen.findByText(FORUM.contact)).toBeOnTheScreen();
});

test('the built-in rules are a starting text, and become the forum’s own only if changed', async () => {
    patchForum.mockImplementation(async ({ rules }) => ({ ...FORUM, rules }));
    renderScreen(ForumSettingsScreen, { account: EDITOR });
    await press('Start from the built-in rules');
    await press('Save');
    expect(patchForum).not.toHaveBeenCalled();

    await press('Start from the built-in rules');
    const rules = `${screen.getByDisplayValue(/^Be kind/).props.value} Be on time.`;
    type('Community rules', rules);
    await press('Save');
    expect(patchForum).toHaveBeenCalledWith({ rules, expected: { rules: null } });
});
