import { PAGE_SIZES } from '../../common/limits.js';
import { accept, chain, integerWithin, listOf, oneOf, optional, uuid } from '../../common/rules.js';
import { MESSAGE_TYPES } from '../../common/vocabulary.js';
import { flag, pageFields, queryInteger, searchText } from '../utils/paging.js';

const position = integerWithin(0, Number.MAX_SAFE_INTEGER);
const positionInQuery = queryInteger(0, Number.MAX_SAFE_INTEGER);

const commaSeparatedIds = chain(
    (input) => accept(String(input).split(',')),
    listOf(uuid, { max: PAGE_SIZES.max, dropsRepeats: true })
);

const FILTER_FIELDS = {
    type: optional(oneOf(MESSAGE_TYPES)),
    mine: flag,
};

export const HISTORY_QUERY = {
    ...FILTER_FIELDS,
    ...pageFields(PAGE_SIZES.messages, [oneOf(['before', 'after']), position]),
    q: optional(searchText),
    pinned: flag,
    toMe: flag,
    withPins: flag,
    before: optional(positionInQuery),
    after: optional(positionInQuery),
};

export const CHANGES_QUERY = {
    since: positionInQuery,
    limit: pageFields(PAGE_SIZES.max, []).limit,
};

export const SAVED_QUERY = {
    ...FILTER_FIELDS,
    ...pageFields(PAGE_SIZES.messages, [position, uuid]),
    ids: optional(commaSeparatedIds),
};

export const PEOPLE_QUERY = {
    ...pageFields(PAGE_SIZES.standard, [position, uuid]),
    q: optional(searchText),
};

export const READ_MARK_FIELDS = { seq: position };
