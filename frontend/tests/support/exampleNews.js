export const makeMedia = (name) => ({
    url: `/media/${name}.jpg`,
    previewUrl: `/media/${name}.webp`,
    placeholder: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
    width: 400,
    height: 300,
});

/** The higher its number, the later it was published. */
export const makeNewsItem = (number, { images = [makeMedia(number)], ...details } = {}) => {
    const publishedAt = new Date(Date.UTC(2025, 0, 1, 12, number)).toISOString();
    return {
        id: `item-${number}`,
        title: `Item ${number}`,
        body: 'Example text',
        publishedAt,
        updatedAt: publishedAt,
        images,
        imageUrls: images.map(({ url }) => url),
        ...details,
    };
};

/** What the device kept of a list that held just these. */
export const asStoredNews = (items) => ({
    lists: [{ name: 'news', items, updatedAt: Date.UTC(2025, 0, 2, 12) }],
});
