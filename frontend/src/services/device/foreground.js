import { AppState } from 'react-native';

/** Tells when the app comes to the front (true) or leaves it (false). */
export const watchForeground = (onChange) => {
    const subscription = AppState.addEventListener('change', (state) =>
        onChange(state === 'active')
    );
    return () => subscription.remove();
};
