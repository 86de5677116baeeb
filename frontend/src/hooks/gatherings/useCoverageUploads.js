import { useSelector } from 'react-redux';

import { createRandomId } from '../../services/device/randomId';
import { FILE_DRAFTS } from '../../store/fileDrafts';
import { selectCoverageUploads } from '../../store/gatherings/coverageUploads';
import { useFileDrafts } from '../media/useFileDrafts';

/** The photos on their way to a gathering's coverage. Those that `failed` wait for `retry`. */
export const useCoverageUploads = (gatheringId) => {
    const { keep, note, drop } = useFileDrafts(FILE_DRAFTS.coverage);
    const photos = useSelector(selectCoverageUploads).filter(
        (photo) => photo.gatheringId === gatheringId
    );
    const failed = photos.filter(({ failure }) => failure);

    return {
        failed,
        waitingCount: photos.length - failed.length,
        add: (picked) =>
            Promise.all(
                picked.map(({ file }) => keep({ id: createRandomId(), gatheringId, file }))
            ),
        retry: () => failed.forEach((photo) => note({ ...photo, failure: null })),
        discard: () => failed.forEach(({ id }) => drop(id)),
    };
};
