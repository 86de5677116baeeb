import { useEffect } from 'react';
import { Modal } from 'react-native';

import { useLatest } from '../../hooks/useLatest';
import { holdBrowserHistory } from '../../services/device/backButton.web';

// Unlike Paper's portal, this holds the keyboard's focus and closes on Escape.
const OverlayHost = ({ label, onClose, children }) => {
    const close = useLatest(onClose);
    useEffect(() => holdBrowserHistory(close), [close]);

    return (
        <Modal transparent aria-label={label} onRequestClose={onClose}>
            {children}
        </Modal>
    );
};

export default OverlayHost;
