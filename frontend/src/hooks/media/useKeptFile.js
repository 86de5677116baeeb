import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { openKeptFile } from '../../services/device/storage/keptFiles';
import { selectAccountId } from '../../store/account/accountSlice';

/** The `uri` of a kept file, or null until it is open or if it is gone. */
export const useKeptFile = (kept) => {
    const accountId = useSelector(selectAccountId);
    const [opened, setOpened] = useState(null);
    const id = kept?.id;
    const mimeType = kept?.mimeType;

    useEffect(() => {
        if (!id) return;
        // Whoever sends the file reports that it is gone.
        openKeptFile(accountId, { id, mimeType }).then(
            ({ uri }) => setOpened({ id, uri }),
            () => {}
        );
    }, [accountId, id, mimeType]);

    return opened && opened.id === id ? opened.uri : null;
};
