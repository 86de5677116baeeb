import { BackHandler } from 'react-native';

/** Listens for the keys of a full-screen viewer. Gives a function that stops. */
export const watchViewerKeys = ({ onClose }) => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
    });
    return () => subscription.remove();
};
