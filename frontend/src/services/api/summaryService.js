import { coalesce } from '../../utils/coalesce';

import { api } from './memberCalls';

/** All who ask at the same moment, as the listeners of a connection do, share one call. */
export const fetchSummary = coalesce(() => api.get('/summary'));
