import { BackHandler } from 'react-native';

/** Android's back button calls `onBack` and does nothing else, until this is stopped. */
export const takeBackButton = (onBack) => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
    });
    return () => subscription.remove();
};
