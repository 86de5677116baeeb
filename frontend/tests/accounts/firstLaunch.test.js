import { act, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardScroll } from '../../src/components/ui/keyboardViews';
import { callAsVisitor } from '../../src/services/api/transport';
import { Failure } from '../../src/utils/failures';
import { server } from '../support/fakeForumSocket';
import { MEMBER } from '../support/renderScreen';
import { press, type } from '../support/steps';
import { launchApp, openLink, signOut } from '../support/wholeApp';

jest.mock('expo-secure-store');
jest.mock('../../src/services/api/transport');
jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));

const claims = Buffer.from(JSON.stringify({ sub: MEMBER.id, iat: 0, exp: 900 }));
const SIGN_IN = {
    user: MEMBER,
    accessToken: `header.${claims.toString('base64url')}.signature`,
    refreshToken: 'example-token',
};
const ANSWERS = {
    '/invitations/check': '',
    '/auth/register': SIGN_IN,
    '/auth/login': SIGN_IN,
    '/auth/logout': '',
    '/auth/password-reset/check': {},
    '/news': { items: [], nextCursor: null },
};

test('a fresh install opens on Sign in, and registering leads to the empty news', async () => {
    callAsVisitor.mockImplementation(
        async ({ url }) => ANSWERS[url] ?? Promise.reject(new Failure({ code: 'unreachable' }))
    );
    useSafeAreaInsets.mockReturnValue({ top: 24, bottom: 48, left: 0, right: 0 });
    launchApp();
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(KeyboardScroll).props.contentContainerStyle).toContainEqual({
        paddingBottom: 16 + 48,
    });

    await openLink('reset-password?token=example', 'New password');
    await openLink('confirm-email?token=example', 'Use this address?');
    await openLink('forgot-password', 'Send the link');
    await openLink('register/rules', 'Couldn’t load this');
    expect(screen.queryByText(/Be kind/)).toBeNull();
    callAsVisitor.mockResolvedValueOnce({ rules: null, contact: 'organisers@example.org' });
    await press('Try again');
    expect(await screen.findByText(/Be kind/)).toBeOnTheScreen();
    expect(screen.getByText('organisers@example.org')).toBeOnTheScreen();
    await openLink('register?invitation=ABCD-EFGH-JKMN', /You’re invited/);

    type('Display name', MEMBER.displayName);
    type('Email', MEMBER.email);
    await press('Create account');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Fill this in');

    type('Password', 'a long password');
    await press('Create account');
    await screen.findByRole('heading', { name: 'News' });
    await act(async () => server.emit('connect'));
    expect(await screen.findByText('No news yet')).toBeOnTheScreen();
    expect(SecureStore.setItem.mock.lastCall[1]).toBe('example-token');
    await signOut();

    // A link that needs a sign-in waits for it, and has its tab's first screen beneath it.
    await openLink('settings', 'Register');
    type('Email', MEMBER.email);
    type('Password', 'a long password');
    await press('Sign in');
    expect(await screen.findByText('Theme')).toBeOnTheScreen();
    await press('Back');
    expect(await screen.findByText('Saved messages')).toBeOnTheScreen();
    await signOut();
});
