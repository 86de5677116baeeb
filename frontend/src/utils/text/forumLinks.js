import { findLinks } from './textParts';
import { cutAt } from './textRanges';

const MOST_CARDS = 3;
const NO_CARDS = [];
const KINDS = { news: 'news', 'news/album': 'gathering', gathering: 'gathering' };
const OWN_PATH = /^\/app\/(?:chat\/)?(news|news\/album|gathering)\/([\da-f-]{36})\/?(?:[?#]|$)/;

const dropScheme = (url) => url.toLowerCase().replace(/^https?:\/\//, '');

/** The `{ kind, id }` that `href` names, if it leads to a news item or a gathering at `serverUrl`. */
export const readForumLink = (href, serverUrl) => {
    const [address, host] = [href, serverUrl].map(dropScheme);
    const match = address.startsWith(host) && OWN_PATH.exec(address.slice(host.length));
    return match ? { kind: KINDS[match[1]], id: match[2] } : null;
};

export const getForumPath = ({ kind, id }) => `/app/${kind}/${id}`;

const standsAlone = (text, { start, end }) =>
    /(^|\n)\s*$/.test(text.slice(0, start)) && /^\s*(\n|$)/.test(text.slice(end));

/**
 * A message's `cards`, each a `{ kind, id }`, and the `words` that are shown with them. An address
 * on a line of its own gives way to its card, and one in a sentence stays.
 */
export const splitOffCards = (text, serverUrl) => {
    if (!text?.includes('/app/')) return { cards: NO_CARDS, words: text };

    const cards = new Map();
    const replaced = [];
    for (const link of findLinks(text)) {
        const card = readForumLink(link.href, serverUrl);
        if (card && cards.size < MOST_CARDS) cards.set(card.id, card);
        if (cards.has(card?.id) && standsAlone(text, link)) replaced.push(link);
    }
    const words = cutAt(replaced, 0, text.length)
        .map(({ start, end, range }) => (range ? '' : text.slice(start, end).trim()))
        .filter(Boolean)
        .join('\n');
    return { cards: [...cards.values()], words };
};
