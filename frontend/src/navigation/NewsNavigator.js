import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS } from '../constants/screens';
import { selectIsEditor } from '../store/account/accountSlice';

import { Stack, STACK_PROPS } from './featureStack';
import { lazyScreen } from './lazyScreen';

const NewsListScreen = lazyScreen(() => import('../screens/news/NewsListScreen'));
const NewsItemScreen = lazyScreen(() => import('../screens/news/NewsItemScreen'));
const NewsEditorScreen = lazyScreen(() => import('../screens/news/NewsEditorScreen'));

export const NEWS_LINKS = {
    initialRouteName: SCREENS.newsList,
    screens: {
        [SCREENS.newsList]: 'news',
        [SCREENS.newsItem]: 'news/:id',
        [SCREENS.newsEditor]: 'news-editor/:id?',
    },
};

// A link to another item opens a screen of its own.
const getItemId = ({ params }) => params?.id;

const NewsNavigator = () => {
    const { t } = useTranslation();
    const isEditor = useSelector(selectIsEditor);
    return (
        <Stack.Navigator {...STACK_PROPS}>
            <Stack.Screen
                name={SCREENS.newsList}
                component={NewsListScreen}
                options={{ title: t('common.tabs.news'), headerShown: false }}
            />
            <Stack.Screen
                name={SCREENS.newsItem}
                component={NewsItemScreen}
                getId={getItemId}
                options={{ title: t('common.tabs.news') }}
            />
            {isEditor && (
                <Stack.Screen
                    name={SCREENS.newsEditor}
                    component={NewsEditorScreen}
                    getId={getItemId}
                    options={({ route }) => ({
                        title: t(route.params?.id ? 'news.edit' : 'news.add'),
                    })}
                />
            )}
        </Stack.Navigator>
    );
};

export default NewsNavigator;
