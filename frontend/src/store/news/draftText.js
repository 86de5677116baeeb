// All of a news draft but its pictures, as the form holds it. The second version is two fields
// there, so that half of one can be kept.

/** The form's values for an item. */
export const toDraftText = ({ translation, ...item } = {}) => ({
    title: item.title ?? '',
    body: item.body ?? '',
    language: item.language ?? null,
    translatedTitle: translation?.title ?? '',
    translatedBody: translation?.body ?? '',
    format: item.format ?? 'plain',
    gatheringId: item.gatheringId ?? null,
    publishAt: item.publishAt ?? null,
});

/** The item's fields for the form's values. */
export const toItemText = ({ translatedTitle: title, translatedBody: body, ...text }) => ({
    ...text,
    translation: title || body ? { title, body } : null,
});

/** What the form of the draft `key` starts from. Earlier releases wrote their drafts as plain text. */
export const getStartingText = (key, original) =>
    toDraftText(original ?? { format: key.startsWith('new-') ? 'markdown' : 'plain' });

const count = (text, letters) => text.match(letters)?.length ?? 0;

/** The first version's language: the chosen one, or that of most of its letters, or `fallback`. */
export const findLanguage = ({ language, title, body }, fallback) => {
    if (language) return language;
    const words = `${title} ${body}`.replace(/(https?:\/\/|mailto:)\S+/gi, '');
    const lead = count(words, /[\u0621-\u064A]/g) - count(words, /[a-z]/gi);
    if (lead === 0) return fallback;
    return lead > 0 ? 'ar' : 'en';
};
