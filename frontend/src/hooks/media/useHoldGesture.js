import { useRef, useState } from 'react';

import { vibrate } from '../../services/device/interaction/haptics';
import { useDirection } from '../useDirection';

export const CANCEL_DISTANCE = 110;
const LOCK_DISTANCE = 70;

const AT_REST = { towardsStart: 0, up: 0 };

/**
 * Touch handlers for a button that is held, and slid towards the line's start to cancel or up to
 * lock. `onPress` says whether a hold began; if not, letting go nearby is an `onTap`.
 */
export const useHoldGesture = ({ onPress, onTap, onRelease, onCancel, onLock, onTaken }) => {
    const startSide = useDirection() === 'rtl' ? 1 : -1;
    const touch = useRef(null);
    const [slide, setSlide] = useState(AT_REST);

    const end = (outcome) => {
        touch.current = null;
        setSlide(AT_REST);
        outcome?.();
    };

    const endWithVibration = (outcome) => {
        vibrate();
        end(outcome);
    };

    const handlers = {
        onStartShouldSetResponder: () => true,
        onResponderTerminationRequest: () => false,
        onResponderGrant: ({ nativeEvent: { pageX, pageY } }) => {
            touch.current = { pageX, pageY, isHold: onPress() };
            if (touch.current.isHold) vibrate();
            // Keeps Android's scroll views from taking the touch.
            return true;
        },
        onResponderMove: ({ nativeEvent: { pageX, pageY } }) => {
            if (!touch.current) return;
            const sideways = (pageX - touch.current.pageX) * startSide;
            const up = touch.current.pageY - pageY;
            if (!touch.current.isHold) {
                if (Math.hypot(sideways, up) > LOCK_DISTANCE) end();
            } else if (sideways >= CANCEL_DISTANCE) endWithVibration(onCancel);
            else if (up >= LOCK_DISTANCE) endWithVibration(onLock);
            else setSlide({ towardsStart: Math.max(sideways, 0), up: Math.max(up, 0) });
        },
        onResponderRelease: () => touch.current && end(touch.current.isHold ? onRelease : onTap),
        onResponderTerminate: () => end(touch.current?.isHold ? onTaken : null),
    };

    return { handlers, slide: { ...slide, x: slide.towardsStart * startSide } };
};
