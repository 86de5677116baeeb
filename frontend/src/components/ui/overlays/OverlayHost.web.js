import { useEffect } from 'react';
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

    return (
        <Modal transparent aria-label={label} onRequestClose={onClose}>
            {children}
            {isOnTop && <ShownNotice />}
        </Modal>
    );
};

export default OverlayHost;
