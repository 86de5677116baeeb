// The part of `more` that visitors see too.
export default {
    communityRules: 'Community rules',
    privacy: 'Privacy notice',
    claimEditorHelp:
        'This forum has no editor yet. If you run it, enter the set-up code that the server printed when it started.',
    setUpCode: 'Set-up code',
    language: 'Language',
    languages: { system: 'System', ar: 'العربية', en: 'English' },
    contact: 'Contact the organisers',
    builtInRules: [
        'Be kind. No bullying, threats or hate, however it is meant.',
        'Protect each other. Don’t post anyone’s phone number, address or photo without asking them.',
        'Keep it fit for everyone. Members are young: nothing sexual, violent or illegal.',
        'No spam, advertising or pretending to be somebody else.',
        'If a message worries you, press and hold it to report it or to block its sender. They won’t know that it was you.',
        'Editors remove messages that break these rules, and may suspend whoever sent them.',
    ].join('\n\n'),
};
