import { useTranslation } from 'react-i18next';

import { useFreshForum } from '../hooks/useFreshForum';
import SignInScreen from '../screens/auth/SignInScreen';
import CommunityRulesScreen from '../screens/more/CommunityRulesScreen';

import { renderScreen, Stack, STACK_PROPS } from './featureStack';
import { lazyScreen } from './lazyScreen';

const CreateAccountScreen = lazyScreen(() => import('../screens/auth/CreateAccountScreen'));
const ForgotPasswordScreen = lazyScreen(() => import('../screens/auth/ForgotPasswordScreen'));

const VisitorNavigator = () => {
    const { t } = useTranslation();
    useFreshForum();

    return (
        <Stack.Navigator {...STACK_PROPS}>
            {renderScreen('signIn', SignInScreen, { title: t('auth.signIn'), headerShown: false })}
            {renderScreen('createAccount', CreateAccountScreen, { title: t('auth.register') })}
            {renderScreen('forgotPassword', ForgotPasswordScreen, { title: t('auth.forgot') })}
            {renderScreen('communityRules', CommunityRulesScreen, {
                title: t('more.communityRules'),
            })}
        </Stack.Navigator>
    );
};

export default VisitorNavigator;
