import morgan from 'morgan';

import { log } from '../config/log.js';

// Query strings hold link tokens and what members search for, so they are left out.
morgan.token('path', (req) => req.originalUrl.split('?')[0]);

export const logRequests = morgan(':method :path :status :response-time ms', {
    skip: () => !log.isLevelEnabled('http'),
    stream: { write: (line) => log.http(line.trimEnd()) },
});
