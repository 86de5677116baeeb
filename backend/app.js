import compression from 'compression';
import cookieParser from 'cookie-parser';
import express from 'express';

import { getNow, SERVER_TIME_HEADER } from '../common/clock.js';

import { describeUploads } from './controllers/uploadController.js';
import { allowDevelopmentOrigin, setSecurityHeaders } from './middleware/browserPolicy.js';
import { refuseUnknownPath, sendRefusal } from './middleware/refusals.js';
import { logRequests } from './middleware/requestLog.js';
import { queueRequest } from './middleware/requestQueue.js';
import apiRoutes from './routes/index.js';
import { createWebAppRoutes } from './routes/webAppRoutes.js';

// Media is served in ranges, which count the bytes as they are stored.
const isWorthCompressing = (req, res) =>
    !req.originalUrl.startsWith('/media/') && compression.filter(req, res);

// Members' data must not outlive a sign-out in a shared browser. Files set their own rule.
const forbidCaching = (_req, res, next) => {
    res.set('Cache-Control', 'no-store');
    next();
};

const tellTime = (_req, res, next) => {
    res.set(SERVER_TIME_HEADER, getNow());
    next();
};

export const createApp = (settings) =>
    express()
        .set('trust proxy', settings.trustProxy)
        .set('etag', false)
        .use(queueRequest)
        .use(logRequests)
        .use(setSecurityHeaders(settings))
        .options('/uploads', describeUploads)
        .use(allowDevelopmentOrigin)
        .use(compression({ filter: isWorthCompressing }))
        .use(forbidCaching)
        .use(tellTime)
        .use(cookieParser())
        .use(express.json({ limit: '256kb' }))
        .use(apiRoutes)
        .use(createWebAppRoutes(settings.webDir))
        .use(refuseUnknownPath)
        .use(sendRefusal);
