// A notification's id says what it is about, and so where a tap on it leads.
export const PREFIXES = { chat: 'chat:', news: 'news:', moved: 'moved:', cancelled: 'cancelled:' };

const PATHS = {
    [PREFIXES.chat]: (seq) => `chat?seq=${seq}`,
    [PREFIXES.news]: (id) => (id ? `news/${id}` : 'news'),
    [PREFIXES.moved]: (id) => `gathering/${id}`,
    [PREFIXES.cancelled]: (id) => `gathering/${id}`,
};

/** A reminder's id has no prefix. */
export const getNotificationPath = (id) => {
    const prefix = Object.keys(PATHS).find((each) => id.startsWith(each));
    return `/app/${prefix ? PATHS[prefix](id.slice(prefix.length)) : 'reminders'}`;
};
