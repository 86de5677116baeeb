<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="theme-color" content="#1E3A8A" />
        <title>%WEB_TITLE%</title>
        <link rel="manifest" href="/manifest.json" />
        <link rel="icon" href="/favicon.png" />
        <link rel="apple-touch-icon" href="/icon-192.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            /* The splash's ground, until the app has set its theme's. */
            html {
                --splash: #1e3a8a;
                background: var(--background, var(--splash));
            }
            @media (prefers-color-scheme: dark) {
                html {
                    --splash: #0b1120;
                }
            }
            body {
                margin: 0;
                overflow: hidden;
                overscroll-behavior: none;
            }
            #root {
                display: flex;
            }
            #root:empty {
                background: url('/splash-mark.png') center / 96px no-repeat;
            }
            /* A spinner until the app shows. It needs no script, and turns while one is read. */
            #root:empty::after {
                content: '';
                position: fixed;
                top: calc(50% + 72px);
                left: calc(50% - 17px);
                width: 28px;
                height: 28px;
                border: 3px solid #ffffff40;
                border-top-color: #fff;
                border-radius: 50%;
                animation: turn 1s linear infinite;
            }
            @keyframes turn {
                to {
                    transform: rotate(1turn);
                }
            }
        </style>
    </head>
    <body>
        <noscript>This app needs JavaScript. يحتاج هذا التطبيق إلى JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
