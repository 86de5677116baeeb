import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';

import { getNow } from '../../../common/clock';

/** Where a choice of time starts from. */
export const getNextHour = () => startOfHour(addHours(getNow(), 1)).toISOString();
