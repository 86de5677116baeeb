export default {
    discuss: 'Discuss in chat',
    waitsForEdit: 'The link is in your draft. It will show once you finish editing.',
    news: { kind: 'News', unavailable: 'This news item isn’t available' },
    gathering: { kind: 'Gathering', unavailable: 'This gathering isn’t available' },
    notLoaded: 'Not loaded yet',
};
