export default {
    mention: '{{name}} mentioned you',
    reply: '{{name}} replied to you',
    toYou_one: 'A new message for you',
    toYou_other: '{{count}} new messages for you',
    messages_one: 'A new message in the chat',
    messages_other: '{{count}} new messages in the chat',
    news_one: 'News from the forum',
    news_other: '{{count}} new items in News',
    moved: 'New time or place: {{title}}',

    offer: 'Someone wrote to you while you were away. Get a notification next time?',
    decline: 'No, thanks',

    hint: 'Reminders, news, gatherings and the chat, on this device',
    chatLevel: 'Chat notifications',
    chatLevels: { all: 'All messages', mentions: 'Mentions and replies', none: 'None' },
    showText: 'Show names and messages',
    showTextHint: 'Turn this off if others can see your lock screen',
    offBecause: {
        switchedOff: 'This device won’t alert you until you allow notifications.',
        denied: 'Allow notifications for this app in the phone’s settings.',
        blockedInBrowser:
            'The browser blocks them for this site. Open the site’s settings from the icon beside the address, and allow notifications.',
        unsupported:
            'This browser can’t show them here. On an iPhone, add the forum to the Home Screen first.',
    },
    onlyWhileOpen: 'In a browser, notifications come only while this page is open.',
    whileClosed:
        'With the app closed, reminders come on time. The rest come when the phone lets the app check: every 15 minutes at best, and often much later.',
};
