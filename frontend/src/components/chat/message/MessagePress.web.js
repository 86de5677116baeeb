import { useRef, useState } from 'react';
import { Pressable } from 'react-native';

import { getDeviceTime } from '../../../../../common/clock';
import { isTouchFirst } from '../../../services/device/interaction/pointer';
import { browserStyles, styles } from '../../../styles/components/chat/message/MessagePressStyles';

const LONG_PRESS_MS = 450;

// A mouse drag selects text instead of swiping the row.
const keepMouseDrag = (event) => event.pointerType === 'mouse' && event.stopPropagation();

const isForBrowser = ({ target }) => target.closest('a') || !window.getSelection().isCollapsed;

/** Catches a tap, a long press and a right click. Active while the mouse or the focus is on it. */
const MessagePress = ({ onPress, onLongPress, style, children }) => {
    const [isHovered, setHovered] = useState(false);
    const [hasFocus, setFocus] = useState(false);

    const touchedAt = useRef(0);

    // Lifting the finger would otherwise click the menu that has opened beneath it.
    const endTouch = (event) => {
        if (event.cancelable && getDeviceTime() - touchedAt.current >= LONG_PRESS_MS)
            event.preventDefault();
    };

    const openMenu = (event) => {
        const { target, currentTarget } = event;
        if (!currentTarget.contains(target) || isForBrowser(event)) return;
        event.preventDefault();
        onLongPress();
    };

    return (
        <div
            data-tappable={onPress && ''}
            onContextMenuCapture={openMenu}
            onTouchStart={() => (touchedAt.current = getDeviceTime())}
            onTouchEnd={endTouch}
            onPointerDown={keepMouseDrag}
            onPointerEnter={({ pointerType }) => setHovered(pointerType === 'mouse')}
            onPointerLeave={() => setHovered(false)}
            onFocus={({ target }) => setFocus(target.matches(':focus-visible'))}
            onBlur={() => setFocus(false)}
            style={isTouchFirst() ? browserStyles.touched : browserStyles.selectable}
        >
            <Pressable
                tabIndex={-1}
                delayLongPress={LONG_PRESS_MS}
                onPress={onPress && ((event) => isForBrowser(event) || onPress())}
                onLongPress={onLongPress}
                style={[styles.pressable, style]}
            >
                {children(isHovered || hasFocus)}
            </Pressable>
        </div>
    );
};

export default MessagePress;
