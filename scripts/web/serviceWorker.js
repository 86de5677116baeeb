import path from 'node:path';

import { generateSW } from 'workbox-build';

export const writeServiceWorker = (folder) =>
    generateSW({
        globDirectory: folder,
        globPatterns: ['**/*.{html,js,css,ttf,png}'],
        globIgnores: [],
        dontCacheBustURLsMatching: /^(_expo|assets)\//,
        maximumFileSizeToCacheInBytes: 10_000_000,
        swDest: path.join(folder, 'sw.js'),
        inlineWorkboxRuntime: true,
        sourcemap: false,
        importScripts: ['notificationTaps.js'],
        clientsClaim: true,
        cleanupOutdatedCaches: true,
        navigateFallback: '/index.html',
        navigateFallbackAllowlist: [/^\/(app(\/|$)|$|\?)/],
        runtimeCaching: [
            {
                // It holds the forum's name, which changes between releases.
                urlPattern: ({ url }) => url.pathname === '/manifest.json',
                handler: 'NetworkFirst',
                options: { cacheName: 'manifest' },
            },
            {
                urlPattern: ({ url, request }) =>
                    request.destination === 'image' && url.pathname.startsWith('/media/'),
                handler: 'CacheFirst',
                options: {
                    cacheName: 'pictures',
                    matchOptions: { ignoreVary: true },
                    // The app can erase this cache, but not the browser's own.
                    fetchOptions: { cache: 'no-store' },
                    expiration: { maxEntries: 600, purgeOnQuotaError: true },
                },
            },
        ],
    });
