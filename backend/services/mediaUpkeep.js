export const startMediaUpkeep = async () => async () => {};
