import { act, screen } from '@testing-library/react-native';
import { Appearance, Platform } from 'react-native';

import { callAsVisitor } from '../../src/services/api/transport';
import { deviceKey, writeValue } from '../../src/services/device/storage/keyValueStore';
import { Failure } from '../../src/utils/failures';
import { tellKeyboard } from '../support/keyboard';
import { MEMBER } from '../support/renderScreen';
import { press } from '../support/steps';
import { launchApp, openLink, signOut } from '../support/wholeApp';

jest.mock('../../src/services/api/transport');
jest.mock('../../src/services/forumSocket', () => require('../support/fakeForumSocket'));

test('a phone takes the chosen theme on the same screen, and makes room for its keyboard', async () => {
    callAsVisitor.mockRejectedValue(new Failure({ code: 'unreachable' }));
    const setScheme = jest.spyOn(Appearance, 'setColorScheme');
    const watchScheme = jest.spyOn(Appearance, 'addChangeListener');
    await writeValue(deviceKey('signedIn'), MEMBER);
    launchApp();
    await screen.findByRole('heading', { name: 'News' });
    expect(setScheme).toHaveBeenLastCalledWith('unspecified');

    // Not by its own link, which must not be followed again when Android makes new views.
    await openLink('more', 'Settings');
    await press('Settings');
    await press('Dark', 'radio');
    expect(setScheme).toHaveBeenLastCalledWith('dark');
    const title = screen.getByText('Theme');
    await act(async () =>
        watchScheme.mock.calls.forEach(([listener]) => listener({ colorScheme: 'dark' }))
    );
    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
    const hasNewViews = screen.getByText('Theme') !== title;
    expect(hasNewViews).toBe(Platform.OS === 'android');

    await openLink('chat', 'Voice');
    await tellKeyboard('keyboardWillShow', 300);
    expect(screen.queryByText('Voice')).toBeNull();
    expect(screen.queryByText('Reminders')).toBeNull();
    await tellKeyboard('keyboardWillHide', 0);
    expect(screen.getByText('Voice')).toBeOnTheScreen();
    expect(screen.getByText('Reminders')).toBeOnTheScreen();
    await signOut();
});
