export default {
    reportMessage: 'Report this message',
    reportHelp: 'The forum’s editors will look at it. The sender won’t learn who reported it.',
    reason: 'Reason',
    reasons: {
        harassment: 'Bullying or harassment',
        inappropriate: 'Inappropriate content',
        spam: 'Spam or a scam',
        personal_data: 'Shares personal details',
        other: 'Something else',
    },
    chooseReason: 'Choose a reason.',
    note: 'Anything to add? (optional)',
    sendReport: 'Send report',
    reportSent: 'Thank you. The editors have your report.',

    blocked: 'You blocked {{name}}',
    unblocked: 'Member unblocked',
    unblock: 'Unblock',
    unblockMember: 'Unblock {{name}}',
    noBlocks: 'Nobody is blocked',
    noBlocksHelp: 'To block a member, press and hold one of their messages in the chat.',

    noReports: 'No open reports',
    noReportsHelp: 'Messages that members report appear here.',
    reportedBy: 'Reported by {{name}} · {{when}}',
    reportedAt: 'Reported: {{when}}',
    alreadyRemoved: 'Already removed from the chat. Only editors see this copy.',
    remove: {
        label: 'Remove message',
        question: 'Remove this message?',
        effect: 'It is erased for everyone, and all reports about it are closed.',
    },
    dismiss: {
        label: 'Dismiss',
        question: 'Dismiss this report?',
        effect: 'The report and its copy of the message are deleted. The chat stays as it is.',
    },
};
