import { reloadAppAsync } from 'expo';

export const restartApp = () => reloadAppAsync();
