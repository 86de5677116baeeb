export const SENT_EVENTS = {
    sendMessage: 'message.send',
    votePoll: 'poll.vote',
    closePoll: 'poll.close',
    editMessage: 'message.edit',
    pinMessage: 'message.pin',
    deleteMessage: 'message.delete',
    saveMessage: 'message.save',
    reactToMessage: 'message.react',
    checkRoom: 'room.check',
};

export const RECEIVED_EVENTS = {
    messageCreated: 'message.created',
    messageDeleted: 'message.deleted',
    messageUpdated: 'message.updated',
    pollUpdated: 'poll.updated',
    personUpdated: 'person.updated',
    newsChanged: 'news.changed',
    newsReacted: 'news.reacted',
    gatheringChanged: 'gathering.changed',
    gatheringCancelled: 'gathering.cancelled',
    gatheringMoved: 'gathering.moved',
    forumChanged: 'forum.changed',

    // Only the devices of the member concerned hear these.
    accountChanged: 'account.changed',
    savedChanged: 'saved.changed',
    choiceChanged: 'choice.changed',
    readChanged: 'read.changed',
    unreadNewsChanged: 'news.read',
    blocksChanged: 'blocks.changed',
    remindersChanged: 'reminders.changed',

    // Only editors hear these.
    invitationsChanged: 'invitations.changed',
    reportsChanged: 'reports.changed',
};
