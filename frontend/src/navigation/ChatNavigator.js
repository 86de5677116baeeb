import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { SCREENS } from '../constants/screens';

import { Stack, STACK_PROPS } from './featureStack';
import { lazyScreen } from './lazyScreen';

const GeneralRoomScreen = lazyScreen(() => import('../screens/chat/GeneralRoomScreen'));
const PollComposerScreen = lazyScreen(() => import('../screens/chat/PollComposerScreen'));
const SavedMessagesScreen = lazyScreen(() => import('../screens/chat/SavedMessagesScreen'));

export const CHAT_LINKS = {
    initialRouteName: SCREENS.generalRoom,
    screens: {
        [SCREENS.generalRoom]: 'chat',
        [SCREENS.pollComposer]: 'chat/poll',
        [SCREENS.savedMessages]: 'chat/saved',
    },
};

const ChatNavigator = () => {
    const { t } = useTranslation();
    // A poll can be queued offline, also where no service worker keeps the app's code.
    useEffect(() => PollComposerScreen.preload(), []);
    return (
        <Stack.Navigator {...STACK_PROPS}>
            <Stack.Screen
                name={SCREENS.generalRoom}
                component={GeneralRoomScreen}
                options={{ title: t('common.tabs.chat'), headerShown: false }}
            />
            <Stack.Screen
                name={SCREENS.pollComposer}
                component={PollComposerScreen}
                options={{ title: t('chat.poll.create') }}
            />
            <Stack.Screen
                name={SCREENS.savedMessages}
                component={SavedMessagesScreen}
                options={{ title: t('more.savedMessages') }}
            />
        </Stack.Navigator>
    );
};

export default ChatNavigator;
