import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import i18n from '../../src/locales/i18n';

import { expectFitForPhone } from './nativeRules';

/** Loading App starts its store, so whatever the device keeps must be in place by now. */
export const launchApp = () => {
    // The libraries have platform branches too, so the whole app always runs as both.
    globalThis.hasReadPlatform = true;
    const App = require('../../src/App').default;
    render(<App />);
};

/** Opens `youthforum://app/PATH` in the running app, and waits for the screen with `text`. */
export const openLink = async (path, text) => {
    const [, onLink] = Linking.addEventListener.mock.lastCall;
    await act(async () => onLink({ url: `youthforum://app/${path}` }));
    expect(await screen.findAllByText(text)).not.toHaveLength(0);
    expectFitForPhone();
};

/** Also ends the account's timers, which would keep Jest from exiting. */
export const signOut = async () => {
    await openLink('more', i18n.t('more.signOut'));
    await act(async () => fireEvent.press(screen.getByText(i18n.t('more.signOut'))));
    expect(await screen.findByText(i18n.t('auth.tagline'))).toBeOnTheScreen();
};
