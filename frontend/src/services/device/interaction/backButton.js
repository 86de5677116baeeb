import { BackHandler } from 'react-native';

export const TAB_BACK_BEHAVIOUR = 'firstRoute';

// A phone has no addresses to go back to.
export const redirectHistory = () => () => {};

/** Android's back button calls `onBack` and does nothing else, until this is stopped. */
export const takeBackButton = (onBack) => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
    });
    return () => subscription.remove();
};
