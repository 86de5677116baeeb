// The features, as the account's life cycle takes them. Loading this adds them to the store,
// and the members' texts to the languages.
import '../locales/memberTexts';

import { extendStore } from './appStore';
import { collectFromFeatures } from './features';
import { protectUnsentWork } from './unsentWork';

extendStore({
    slices: collectFromFeatures('slices'),
    middleware: collectFromFeatures('middleware'),
});

export { checkForum } from './push/backgroundCheck';

export const stored = collectFromFeatures('stored');
export const tasks = [...collectFromFeatures('tasks'), protectUnsentWork];
export const erasers = collectFromFeatures('erase');
