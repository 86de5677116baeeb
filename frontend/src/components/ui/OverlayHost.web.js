import { Modal } from 'react-native';

// Unlike Paper's portal, this holds the keyboard's focus and closes on Escape.
const OverlayHost = ({ label, onClose, children }) => (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
        {children}
    </Modal>
);

export default OverlayHost;
