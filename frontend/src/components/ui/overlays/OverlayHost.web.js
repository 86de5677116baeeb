import { useEffect, useRef } from 'react';
import { Modal } from 'react-native';

import { useLatest } from '../../../hooks/useLatest';
import { useOverlayLayer } from '../../../hooks/useOverlayStack';
import { interceptBrowserBack } from '../../../services/device/interaction/backButton.web';

import ShownNotice from './ShownNotice';

// Unlike Paper's portal, this holds the keyboard's focus and closes on Escape.
const OverlayHost = ({ label, onClose, children }) => {
    const isOnTop = useOverlayLayer();
    const close = useLatest(onClose);
    useEffect(() => interceptBrowserBack(close), [close]);

    // The modal acts as Escape comes up. A field or an input method may have used it going down.
    const keyDown = useRef(null);
    const closeOnEscape = () => {
        if (!keyDown.current?.defaultPrevented && !keyDown.current?.isComposing) onClose();
        keyDown.current = null;
    };

    return (
        <Modal
            transparent
            aria-label={label}
            onKeyDownCapture={({ nativeEvent }) => (keyDown.current = nativeEvent)}
            onRequestClose={closeOnEscape}
        >
            {children}
            {isOnTop && <ShownNotice />}
        </Modal>
    );
};

export default OverlayHost;
