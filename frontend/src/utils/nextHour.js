import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';

/** Where a choice of time starts from. */
export const getNextHour = () => startOfHour(addHours(Date.now(), 1)).toISOString();
