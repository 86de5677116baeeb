import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { deviceKey, readValue, removeValue, writeValue } from '../storage/keyValueStore';

const RELOAD_KEY = deviceKey('reload');

let lastReload = null;

/** The navigation state from before a reload that changed the direction, if there was one. */
export const takeStateBeforeReload = async () => {
    lastReload = await readValue(RELOAD_KEY);
    await removeValue(RELOAD_KEY);
    return lastReload?.navigationState;
};

/** A phone mirrors only at start-up. `prepareReload` saves all work and gives the navigation state. */
export const applyLayoutDirection = async ({ direction, prepareReload }) => {
    const isRightToLeft = direction === 'rtl';
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);

    // If the last reload did not bring this direction, another would only loop.
    if (I18nManager.isRTL === isRightToLeft || lastReload?.direction === direction) return;
    await writeValue(RELOAD_KEY, { direction, navigationState: await prepareReload() });
    await reloadAppAsync('The layout direction changed');
};
