import { useTranslation } from 'react-i18next';

import { SCREENS } from '../constants/screens';

import { Stack, STACK_PROPS } from './featureStack';

const ChatNavigator = () => {
    const { t } = useTranslation();
    return (
        <Stack.Navigator {...STACK_PROPS}>
            <Stack.Screen
                name={SCREENS.generalRoom}
                getComponent={() => require('../screens/chat/GeneralRoomScreen').default}
                options={{ title: t('common.tabs.chat'), headerShown: false }}
            />
            <Stack.Screen
                name={SCREENS.pollComposer}
                getComponent={() => require('../screens/chat/PollComposerScreen').default}
                options={{ title: t('chat.poll.create') }}
            />
            <Stack.Screen
                name={SCREENS.savedMessages}
                getComponent={() => require('../screens/chat/SavedMessagesScreen').default}
                options={{ title: t('more.savedMessages') }}
            />
        </Stack.Navigator>
    );
};

export default ChatNavigator;
