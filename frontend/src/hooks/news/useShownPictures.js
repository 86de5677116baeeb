import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { openKeptFile } from '../../services/device/storage/keptFiles';
import { selectAccountId } from '../../store/account/accountSlice';

/** For each picture of a draft, the `media` that Picture takes, or nothing while there is none. */
export const useShownPictures = (pictures) => {
    const accountId = useSelector(selectAccountId);
    const [uris, setUris] = useState({});
    const files = JSON.stringify(pictures.flatMap(({ kept }) => kept ?? []));

    useEffect(() => {
        for (const file of JSON.parse(files)) {
            // Whoever sends the file reports that it is gone.
            openKeptFile(accountId, file).then(
                ({ uri }) => setUris((before) => ({ ...before, [file.id]: uri })),
                () => {}
            );
        }
    }, [accountId, files]);

    // The copy here shows at once and offline. It has no size if only the server can read it.
    return pictures.map(({ kept, media }) =>
        kept?.width
            ? uris[kept.id] && { url: uris[kept.id], width: kept.width, height: kept.height }
            : media
    );
};
