import { AppState } from 'react-native';

import { watchForeground } from '../foreground';

/** An iPhone is "inactive" under the app switcher or a system dialog, with the member still there. */
export const isMemberPresent = () => AppState.currentState !== 'background';

export const watchPresence = (onChange) => watchForeground(() => onChange(isMemberPresent()));
