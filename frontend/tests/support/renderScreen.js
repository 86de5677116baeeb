import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';

import PlatformRoot from '../../src/components/common/PlatformRoot';
import { paperTheme } from '../../src/constants/theme';
import i18n from '../../src/locales/i18n';
import { Stack, STACK_PROPS } from '../../src/navigation/featureStack';
import { accountOpened } from '../../src/store/account/accountActions';
import { createAppStore } from '../../src/store/appStore';
import * as memberStore from '../../src/store/memberStore';

import { settle } from './steps';

export const MEMBER = {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'member@example.org',
    phone: null,
    displayName: 'Example member',
    avatarUrl: null,
    bio: null,
    role: 'member',
    language: 'system',
    suspended: false,
};

export const EDITOR = { ...MEMBER, displayName: 'Example editor', role: 'editor' };

/** A store with `account` open and `stored` as what the device kept. No task runs. */
export const createOpenStore = ({ account = MEMBER, stored = {} } = {}) => {
    const store = createAppStore(async () => memberStore);
    if (account) store.dispatch(accountOpened({ account, stored }));
    return store;
};

/** Renders a screen, a navigator or any component as the only screen of a stack. Gives the store. */
export const renderScreen = (Screen, { params, language = 'en', store, ...opening } = {}) => {
    const screenStore = store ?? createOpenStore(opening);
    i18n.changeLanguage(language);
    render(
        <Provider store={screenStore}>
            <PlatformRoot>
                <PaperProvider theme={paperTheme}>
                    <NavigationContainer>
                        <Stack.Navigator {...STACK_PROPS}>
                            <Stack.Screen
                                name="UnderTest"
                                component={Screen}
                                initialParams={params}
                            />
                        </Stack.Navigator>
                    </NavigationContainer>
                </PaperProvider>
            </PlatformRoot>
        </Provider>
    );
    return screenStore;
};

/** The same, once what the screen loads at first has arrived. */
export const showScreen = async (...args) => {
    const store = renderScreen(...args);
    await settle();
    return store;
};

/** Ends the app, and gives what a later start would find of the store's drafts. */
export const endApp = (store) => {
    const stored = JSON.parse(JSON.stringify({ drafts: store.getState().drafts }));
    screen.unmount();
    return stored;
};
