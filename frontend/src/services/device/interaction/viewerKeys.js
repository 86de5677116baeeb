import { takeBackButton } from './backButton';

/** Listens for the keys of a full-screen viewer. Gives a function that stops. */
export const watchViewerKeys = ({ onClose }) => takeBackButton(onClose);
