import { listClashes } from '../../common/edits.js';
import Refusal from '../utils/Refusal.js';

/** Gives an edit's changes, unless they would overwrite something that its editor has not seen. */
export const acceptEdit = (edit, current) => {
    if (listClashes(edit, current).length > 0) {
        throw new Refusal('conflict', 'Another editor has changed this.', {
            reason: 'changed_meanwhile',
            current,
        });
    }
    const { expected: _, ...changes } = edit;
    return changes;
};
