// A change to what is stored, or to who sees it, changes this notice in both languages.
export default [
    {
        title: 'In short',
        paragraphs: [
            'This forum runs on its organisers’ own server, and they are responsible for your data. The app has no advertising, does not track you, and never asks where you are.',
        ],
    },
    {
        title: 'What the server keeps',
        paragraphs: [
            'Your account: display name, email, language, role, when you joined, whether you are suspended, and when your email, password, role or suspension last changed. Also your phone number, photo and bio if you add them. Your password is kept only in a scrambled form that cannot be read back.',
            'What you send and do: messages, photos, videos, voice notes, files, polls, votes, reactions, saved messages, reminders and their time zone, blocks, reports, how far you have read the chat, which news you have read, and how much you upload each day.',
            'For each sign-in: when it was last used, the kind of device, and a random code for notifications.',
            'The location is removed from photos and videos in the usual formats. Other files are kept as you sent them, with any details inside them.',
            'A video that some devices can’t play is replaced by a copy that the server makes itself. An upload that you don’t finish or don’t send is kept for about a day, and then removed.',
        ],
    },
    {
        title: 'Who sees it',
        paragraphs: [
            'Every member, including those who join later, sees your name and photo, whether you are an editor, and all that you send to the chat. They can save copies. Votes and reactions show only as totals.',
            'Editors also see the details of your account, including your email and phone number, but never your password. They see your reports with your name, except an editor whom the report is about. A report keeps a copy of the message until an editor deals with it.',
            'In the app, only you see your reminders, saved messages, blocks, which news you have read, and which vote or reaction is yours.',
            'Messages are not end-to-end encrypted. Whoever runs the server can read what it keeps.',
        ],
    },
    {
        title: 'Other companies',
        paragraphs: [
            'If the organisers have set up maps, Google Maps gets your internet address and details of your device whenever a map is shown.',
            'If they have set up crash reports, the phone app sends them to Google’s Firebase Crashlytics: the kind of error, where in the app it happened, details of your device, and a code for that installation. The app adds neither your name nor your messages.',
            'If the forum sends mail, its mail provider handles your email address and what is sent to you: links, and changes to gatherings that you have a reminder for. The server’s hosting company holds the machine that it runs on.',
        ],
    },
    {
        title: 'Logs and backups',
        paragraphs: [
            'The server logs faults, and can log which pages are asked for, without who asked. It holds your internet address briefly in memory, to limit repeated attempts. The hosting company or a web server in front of the forum may log that address.',
            'The organisers’ backups hold all that the server keeps. What you delete stays in older backups until the organisers remove those.',
        ],
    },
    {
        title: 'On your device',
        paragraphs: [
            'The app keeps your sign-in, your drafts and a copy of recent content, so that it works offline. Signing out removes them. In a browser, the forum’s cookies are used only to keep you signed in and to let you open pictures and files. One of them says only that you are signed in.',
            'Notifications are made on your device and pass through no other company. They can show names and messages on your lock screen, which you can turn off in Settings. While you are signed in, the phone app also contacts the forum’s server from time to time when it is closed, to check for anything new and to send what is waiting.',
        ],
    },
    {
        title: 'Deleting your account',
        paragraphs: [
            'Sign in, in the app or on this website, and open More → Profile → Delete account. If you can’t sign in, use “Forgot password” or contact the organisers.',
            'This at once removes your profile and photo, contact details, reminders, saved messages, blocks and sign-ins. Until then they are kept.',
            'Your messages and their attachments stay, under “Former member”, so first delete any that you don’t want to leave. They stay hidden from anyone who had blocked you. Your votes and reactions stay in the totals. Your open reports, and anything you published as an editor, stay without your name.',
            'You can correct your details in More → Profile. For a copy of your data or any question, ask the organisers. If you are under 18, read this with a parent or guardian.',
        ],
    },
];
