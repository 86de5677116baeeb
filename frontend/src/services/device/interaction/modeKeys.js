import { takeBackButton } from './backButton';

/** Until this is stopped, Back calls `onLeave`. An overlay that opens later takes Back first. */
export const watchModeKeys = takeBackButton;
