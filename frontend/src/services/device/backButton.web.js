// A browser's back button belongs to its history.
export const TAB_BACK_BEHAVIOUR = 'fullHistory';

export const takeBackButton = () => () => {};
