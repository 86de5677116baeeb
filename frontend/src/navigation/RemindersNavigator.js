import { useTranslation } from 'react-i18next';

import { SCREENS } from '../constants/screens';

import { Stack, STACK_PROPS } from './featureStack';
import { lazyScreen } from './lazyScreen';

const ReminderListScreen = lazyScreen(() => import('../screens/reminders/ReminderListScreen'));
const ReminderFormScreen = lazyScreen(() => import('../screens/reminders/ReminderFormScreen'));

export const REMINDER_LINKS = {
    initialRouteName: SCREENS.reminderList,
    screens: { [SCREENS.reminderList]: 'reminders', [SCREENS.reminderForm]: 'reminders/new' },
};

const RemindersNavigator = () => {
    const { t } = useTranslation();
    return (
        <Stack.Navigator {...STACK_PROPS}>
            <Stack.Screen
                name={SCREENS.reminderList}
                component={ReminderListScreen}
                options={{ title: t('common.tabs.reminders'), headerShown: false }}
            />
            <Stack.Screen
                name={SCREENS.reminderForm}
                component={ReminderFormScreen}
                options={{ title: t('reminders.newTitle') }}
            />
        </Stack.Navigator>
    );
};

export default RemindersNavigator;
