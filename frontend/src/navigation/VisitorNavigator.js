import { useTranslation } from 'react-i18next';

import { SCREENS } from '../constants/screens';
import { useFreshForum } from '../hooks/useFreshForum';
import SignInScreen from '../screens/auth/SignInScreen';
import CommunityRulesScreen from '../screens/more/CommunityRulesScreen';

import { Stack, STACK_PROPS } from './featureStack';
import { lazyScreen } from './lazyScreen';

const CreateAccountScreen = lazyScreen(() => import('../screens/auth/CreateAccountScreen'));
const ForgotPasswordScreen = lazyScreen(() => import('../screens/auth/ForgotPasswordScreen'));

const VisitorNavigator = () => {
    const { t } = useTranslation();
    useFreshForum();

    return (
        <Stack.Navigator {...STACK_PROPS}>
            <Stack.Screen
                name={SCREENS.signIn}
                component={SignInScreen}
                options={{ title: t('auth.signIn'), headerShown: false }}
            />
            <Stack.Screen
                name={SCREENS.createAccount}
                component={CreateAccountScreen}
                options={{ title: t('auth.register') }}
            />
            <Stack.Screen
                name={SCREENS.forgotPassword}
                component={ForgotPasswordScreen}
                options={{ title: t('auth.forgot') }}
            />
            <Stack.Screen
                name={SCREENS.communityRules}
                component={CommunityRulesScreen}
                options={{ title: t('more.communityRules') }}
            />
        </Stack.Navigator>
    );
};

export default VisitorNavigator;
