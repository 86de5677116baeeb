import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS } from '../constants/screens';
import { selectIsEditor } from '../store/account/accountSlice';

import { Stack, STACK_PROPS } from './featureStack';

// A link to another item opens a screen of its own.
const getItemId = ({ params }) => params?.id;

const NewsNavigator = () => {
    const { t } = useTranslation();
    const isEditor = useSelector(selectIsEditor);
    return (
        <Stack.Navigator {...STACK_PROPS}>
            <Stack.Screen
                name={SCREENS.newsList}
                getComponent={() => require('../screens/news/NewsListScreen').default}
                options={{ title: t('common.tabs.news'), headerShown: false }}
            />
            <Stack.Screen
                name={SCREENS.newsItem}
                getComponent={() => require('../screens/news/NewsItemScreen').default}
                getId={getItemId}
                options={{ title: t('common.tabs.news') }}
            />
            {isEditor && (
                <Stack.Screen
                    name={SCREENS.newsEditor}
                    getComponent={() => require('../screens/news/NewsEditorScreen').default}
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
