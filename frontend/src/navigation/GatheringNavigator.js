import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS } from '../constants/screens';
import { selectIsEditor } from '../store/account/accountSlice';

import { Stack, STACK_PROPS } from './featureStack';

const GatheringNavigator = () => {
    const { t } = useTranslation();
    const isEditor = useSelector(selectIsEditor);
    return (
        <Stack.Navigator {...STACK_PROPS}>
            <Stack.Screen
                name={SCREENS.gatherings}
                getComponent={() => require('../screens/gatherings/GatheringsScreen').default}
                options={{ title: t('common.tabs.gathering'), headerShown: false }}
            />
            <Stack.Screen
                name={SCREENS.coverage}
                getComponent={() => require('../screens/gatherings/CoverageScreen').default}
                options={{ title: t('gatherings.coverage') }}
            />
            {isEditor && (
                <Stack.Screen
                    name={SCREENS.gatheringEditor}
                    getComponent={() =>
                        require('../screens/gatherings/GatheringEditorScreen').default
                    }
                    options={({ route }) => ({
                        title: t(route.params?.id ? 'gatherings.edit' : 'gatherings.add'),
                    })}
                />
            )}
        </Stack.Navigator>
    );
};

export default GatheringNavigator;
