// Reads a place out of a maps link's own text. A link is never fetched, so a short one has none.
import { toWesternDigits } from './text.js';

const NUMBER = String.raw`[+-]?\d+(?:\.\d+)?`;
const PAIR = String.raw`(?<pair>[+-]?\d[\d.°'" NSEW+-]*?[, ] ?[+-]?\d[\d.°'"NSEW]*)(?= ?\(|[&#/;,?@]|\s*$)`;

const LINK = /(?:https?:\/\/|geo:|\b(?:www|maps)\.|\bgoo\.gl\/)[^]*/i;

// Pins come before the centre of the view, which is only where the sender had scrolled to.
const PATTERNS = [
    // Google: the last place that was opened, and the end of a route
    String.raw`.*!3d(?<lat>${NUMBER})!4d(?<lng>${NUMBER})`,
    String.raw`/dir/.*!1d(?<lng>${NUMBER})!2d(?<lat>${NUMBER})`,
    // OpenStreetMap
    String.raw`^(?=.*[?&]mlat=(?<lat>${NUMBER}))(?=.*[?&]mlon=(?<lng>${NUMBER}))`,
    // Google, Apple and geo:
    String.raw`[?&](?:q|query|coordinate|destination|daddr)=(?:loc: ?|[^&@]*@)?${PAIR}`,
    String.raw`/maps/(?:place|search|dir/[^/]*)/${PAIR}`,
    // "geo:0,0?q=an address" names no point
    String.raw`^geo:(?!0,0\?)${PAIR}`,
    String.raw`[?&](?:ll|center)=${PAIR}`,
    String.raw`/@${PAIR}`,
    String.raw`[#&]map=[\d.]+/(?<lat>${NUMBER})/(?<lng>${NUMBER})`,
].map((source) => new RegExp(source, 'i'));

const decode = (link) =>
    link.replace(/\+/g, ' ').replace(/(?:%[\da-f]{2})+/gi, (escaped) => {
        try {
            return decodeURIComponent(escaped);
        } catch {
            return escaped;
        }
    });

/** The link in what was pasted, which may begin with the place's name, or undefined. */
export const findLink = (text) => LINK.exec(text)?.[0];

/** The texts in `link` that may be its "latitude, longitude", the likeliest first. */
export const listPairs = (link) => {
    const text = toWesternDigits(decode(link)).replace(/\p{Cf}/gu, '');
    return PATTERNS.flatMap((pattern) => {
        const found = pattern.exec(text)?.groups;
        return found ? (found.pair ?? `${found.lat}, ${found.lng}`) : [];
    });
};
