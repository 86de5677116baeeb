import { GATHERING_FIELDS } from './fields.js';
import { findLink, listPairs } from './mapLinks.js';
import { accept, chain, checkFields, line, refuse } from './rules.js';
import { toWesternDigits } from './text.js';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
// 30.0444, -30.0444, 30.0444° N or 30°02'39.8"N
const ANGLE = String.raw`([+-]?)(${NUMBER})(?: ?°(?: ?(${NUMBER})'(?: ?(${NUMBER})")?)?)?(?: ?([NSEW]))?`;
const PAIR = new RegExp(`^${ANGLE}(?: ?[,;] ?| )${ANGLE}$`);
const DECIMAL_COMMA = /(\d),(\d)/g;

const toPlainSigns = (text) =>
    toWesternDigits(text)
        .toUpperCase()
        .replace(/[\p{Cf}()[\]]/gu, '')
        .replace(/[\p{Pd}−]/gu, '-')
        .replace(/٫/g, '.')
        .replace(/،/g, ',')
        .replace(/؛/g, ';')
        .replace(/[′’]/g, "'")
        .replace(/[″”]/g, '"')
        .replace(/\s+/g, ' ')
        .trim();

// Six decimals are about ten centimetres.
const round = (degrees) => Number(degrees.toFixed(6));

const readAngle = ([sign, degrees, minutes = 0, seconds = 0, side], [positive, negative]) => {
    const hasFittingSide = !side || (!sign && [positive, negative].includes(side));
    if (!hasFittingSide || minutes >= 60 || seconds >= 60) return NaN;
    const size = Number(degrees) + minutes / 60 + seconds / 3600;
    return round(sign === '-' || side === negative ? -size : size);
};

const readPair = (typed) => {
    const text = toPlainSigns(typed);
    const parts = PAIR.exec(text) ?? PAIR.exec(text.replace(DECIMAL_COMMA, '$1.$2'));
    const { lat, lng } = GATHERING_FIELDS;
    return checkFields(
        { lat, lng },
        parts && { lat: readAngle(parts.slice(1, 6), 'NS'), lng: readAngle(parts.slice(6), 'EW') }
    ).values;
};

/** The rule for "latitude, longitude", or a maps link that holds them. Gives `{ lat, lng }`. */
export const coordinates = chain(line({ max: 2000 }), (typed) => {
    const link = findLink(typed);
    const place = (link ? listPairs(link) : [typed]).map(readPair).find(Boolean);
    return place ? accept(place) : refuse(link ? 'link_without_place' : 'coordinates');
});

export const formatCoordinates = ({ lat, lng }, separator = ', ') =>
    [lat, lng].map(round).join(separator);
