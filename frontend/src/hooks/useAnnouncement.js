import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say each new `text`. Unlike a browser, it ignores `role="alert"`. */
export const useAnnouncement = (text) =>
    useEffect(() => {
        if (text) AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
