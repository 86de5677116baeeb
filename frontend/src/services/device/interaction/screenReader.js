import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this, after whatever it is saying now. */
export const announce = (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
