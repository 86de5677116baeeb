import { useTranslation } from 'react-i18next';

import { SCREENS } from '../constants/screens';

import { Stack, STACK_PROPS } from './featureStack';

const RemindersNavigator = () => {
    const { t } = useTranslation();
    return (
        <Stack.Navigator {...STACK_PROPS}>
            <Stack.Screen
                name={SCREENS.reminderList}
                getComponent={() => require('../screens/reminders/ReminderListScreen').default}
                options={{ title: t('common.tabs.reminders'), headerShown: false }}
            />
            <Stack.Screen
                name={SCREENS.reminderForm}
                getComponent={() => require('../screens/reminders/ReminderFormScreen').default}
                options={{ title: t('reminders.newTitle') }}
            />
        </Stack.Navigator>
    );
};

export default RemindersNavigator;
