// The screens that need no sign-in, in the form that featureStack.js describes.
import { useFreshForum } from '../hooks/useFreshForum';
import SignInScreen from '../screens/auth/SignInScreen';
import CommunityRulesScreen from '../screens/more/CommunityRulesScreen';

import { createStack } from './featureStack';
import { lazyScreen } from './lazyScreen';

export const VisitorNavigator = createStack({
    signIn: { path: 'sign-in', component: SignInScreen, title: 'auth.signIn' },
    createAccount: {
        path: 'register',
        component: lazyScreen(() => import('../screens/auth/CreateAccountScreen')),
        title: 'auth.register',
    },
    forgotPassword: {
        path: 'forgot-password',
        component: lazyScreen(() => import('../screens/auth/ForgotPasswordScreen')),
        title: 'auth.forgot',
    },
    communityRules: { path: 'register/rules', component: CommunityRulesScreen },
});

export const VisitorApp = () => {
    useFreshForum();
    return <VisitorNavigator />;
};

/** Members have these too, above their tabs. */
export const OPEN_SCREENS = {
    newPassword: {
        path: 'reset-password',
        component: lazyScreen(() => import('../screens/auth/NewPasswordScreen')),
        title: 'auth.newPasswordTitle',
    },
    confirmEmail: {
        path: 'confirm-email',
        component: lazyScreen(() => import('../screens/auth/ConfirmEmailScreen')),
        title: 'auth.confirmEmailTitle',
    },
    privacy: {
        path: 'privacy',
        component: lazyScreen(() => import('../screens/auth/PrivacyScreen')),
    },
};
