import { setClockOffset, watchClock } from '../../../common/clock';

import { callAsVisitor } from './api/transport';
import { watchForeground } from './device/foreground';
import { deviceKey, readValue, writeValue } from './device/storage/keyValueStore';

const OFFSET_KEY = deviceKey('clockOffset');

// Every later answer corrects the clock again.
const ignore = () => {};

/** Keeps the server's time across restarts, so that it holds offline too. */
export const keepClockSet = async () => {
    setClockOffset((await readValue(OFFSET_KEY)) ?? 0);
    watchClock((offset) => writeValue(OFFSET_KEY, offset).catch(ignore));
    // The member may have been away to set the device's clock.
    watchForeground((isInFront) => isInFront && callAsVisitor({ url: '/health' }).catch(ignore));
};
