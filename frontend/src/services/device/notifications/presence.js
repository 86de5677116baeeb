import { AppState, Platform } from 'react-native';

import { watchForeground } from '../foreground';

/** An iPhone is "inactive" under the app switcher or a system dialog, with the member still there. */
export const isMemberPresent = () => AppState.currentState !== 'background';

/** Android stops them in the background, where the app still runs and hears its socket. */
export const areTimersStopped = () => Platform.OS === 'android' && !isMemberPresent();

export const watchPresence = (onChange) => watchForeground(() => onChange(isMemberPresent()));
