export default {
    discuss: 'Discuss in chat',
    waitsForEdit: 'The link is in your draft. It will show once you finish editing.',
    news: { unread: 'A news item', unavailable: 'This news item isn’t available' },
    gathering: { unread: 'A gathering', unavailable: 'This gathering isn’t available' },
    separator: ', ',
};
