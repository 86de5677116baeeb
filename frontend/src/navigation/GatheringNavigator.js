import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS } from '../constants/screens';
import { selectIsEditor } from '../store/account/accountSlice';

import { Stack, STACK_PROPS } from './featureStack';
import { lazyScreen } from './lazyScreen';

const GatheringsScreen = lazyScreen(() => import('../screens/gatherings/GatheringsScreen'));
const CoverageScreen = lazyScreen(() => import('../screens/gatherings/CoverageScreen'));
const GatheringEditorScreen = lazyScreen(
    () => import('../screens/gatherings/GatheringEditorScreen')
);

export const GATHERING_LINKS = {
    initialRouteName: SCREENS.gatherings,
    screens: {
        [SCREENS.gatherings]: 'gathering',
        [SCREENS.coverage]: 'gathering/:id',
        [SCREENS.gatheringEditor]: 'gathering/editor',
    },
};

const GatheringNavigator = () => {
    const { t } = useTranslation();
    const isEditor = useSelector(selectIsEditor);
    return (
        <Stack.Navigator {...STACK_PROPS}>
            <Stack.Screen
                name={SCREENS.gatherings}
                component={GatheringsScreen}
                options={{ title: t('common.tabs.gathering'), headerShown: false }}
            />
            <Stack.Screen
                name={SCREENS.coverage}
                component={CoverageScreen}
                options={{ title: t('gatherings.coverage') }}
            />
            {isEditor && (
                <Stack.Screen
                    name={SCREENS.gatheringEditor}
                    component={GatheringEditorScreen}
                    options={({ route }) => ({
                        title: t(route.params?.id ? 'gatherings.edit' : 'gatherings.add'),
                    })}
                />
            )}
        </Stack.Navigator>
    );
};

export default GatheringNavigator;
