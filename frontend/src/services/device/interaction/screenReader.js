import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this, after whatever it is saying now. */
export const announce = (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });

/** Takes a screen reader, and on the web the keyboard, to this mounted control. */
export const moveFocus = (control) => AccessibilityInfo.sendAccessibilityEvent(control, 'focus');

/** A phone would read out a tab's icon and badge too, so the tab is given its name. */
export const toTabLabel = (title) => title;
