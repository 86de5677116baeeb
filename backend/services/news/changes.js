import { findGathering } from '../../models/gatherings.js';
import Refusal from '../../utils/Refusal.js';

const NO_ITEM = { imageUrls: [], captions: [] };

/**
 * The whole item that `changes` make of `before`, or of nothing. Captions and the focus belong to
 * their pictures. Refuses fields that do not fit together.
 */
export const applyNewsChanges = async (db, changes, before = NO_ITEM) => {
    const item = { ...before, ...changes };
    const { imageUrls } = item;

    if (item.translation && !item.language) {
        throw Refusal.invalid({ language: { code: 'required' } });
    }
    if (changes.captions?.length > imageUrls.length) {
        throw Refusal.invalid({ captions: { code: 'too_many_items', count: imageUrls.length } });
    }
    if (changes.gatheringId && !(await findGathering(db, changes.gatheringId))) {
        throw Refusal.invalid({ gatheringId: { code: 'malformed' } });
    }

    const captions =
        changes.captions ?? imageUrls.map((url) => before.captions[before.imageUrls.indexOf(url)]);
    const hasSameCover = imageUrls[0] === before.imageUrls[0];
    return {
        ...item,
        captions: imageUrls.map((_, index) => captions[index] ?? ''),
        coverFocus: hasSameCover ? item.coverFocus : (changes.coverFocus ?? null),
    };
};
