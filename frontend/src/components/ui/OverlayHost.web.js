import { useEffect } from 'react';
import { Modal } from 'react-native';

// Unlike Paper's portal, this holds the keyboard's focus and closes on Escape.
const OverlayHost = ({ label, onClose, children }) => {
    // The browser's Back button would leave it open over another tab.
    useEffect(() => {
        const close = () => onClose();
        window.addEventListener('popstate', close);
        return () => window.removeEventListener('popstate', close);
    }, [onClose]);

    return (
        <Modal transparent aria-label={label} onRequestClose={onClose}>
            {children}
        </Modal>
    );
};

export default OverlayHost;
