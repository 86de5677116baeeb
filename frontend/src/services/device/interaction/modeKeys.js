import { takeBackButton } from './backButton';

/** Until this is stopped, Back calls `onLeave`. An overlay that opens later takes Back first. */
export const watchModeKeys = takeBackButton;

/** Listens for the keys of a full-screen viewer. Gives a function that stops. */
export const watchViewerKeys = ({ onClose }) => takeBackButton(onClose);
