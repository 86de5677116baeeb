import { lazy } from 'react';
import { useTranslation } from 'react-i18next';

import { SCREENS } from '../constants/screens';

import { Stack, STACK_PROPS } from './featureStack';

const GatheringsScreen = lazy(() => import('../screens/gatherings/GatheringsScreen'));

export const GATHERING_LINKS = {
    initialRouteName: SCREENS.gatherings,
    screens: { [SCREENS.gatherings]: 'gathering' },
};

const GatheringNavigator = () => {
    const { t } = useTranslation();
    return (
        <Stack.Navigator {...STACK_PROPS}>
            <Stack.Screen
                name={SCREENS.gatherings}
                component={GatheringsScreen}
                options={{ title: t('common.tabs.gathering'), headerShown: false }}
            />
        </Stack.Navigator>
    );
};

export default GatheringNavigator;
