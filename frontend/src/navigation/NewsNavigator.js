import { lazy } from 'react';
import { useTranslation } from 'react-i18next';

import { SCREENS } from '../constants/screens';

import { Stack, STACK_PROPS } from './featureStack';

const NewsListScreen = lazy(() => import('../screens/news/NewsListScreen'));

export const NEWS_LINKS = {
    initialRouteName: SCREENS.newsList,
    screens: { [SCREENS.newsList]: 'news' },
};

const NewsNavigator = () => {
    const { t } = useTranslation();
    return (
        <Stack.Navigator {...STACK_PROPS}>
            <Stack.Screen
                name={SCREENS.newsList}
                component={NewsListScreen}
                options={{ title: t('common.tabs.news'), headerShown: false }}
            />
        </Stack.Navigator>
    );
};

export default NewsNavigator;
