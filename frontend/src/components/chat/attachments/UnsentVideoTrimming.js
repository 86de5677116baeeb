import { createContext, useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useNotices } from '../../../hooks/useNotices';
import { dropScratchFile } from '../../../services/device/files/localFiles';
import { openUnsentFile, replaceVideo } from '../../../store/room/outbox/outboxTask';

/** `trim(Trimmer, clientId)`, with what TrimButton loads. */
export const TrimUnsentContext = createContext(null);

/** Trims a refused video for the rows in `children`, which a list may recycle meanwhile. */
const UnsentVideoTrimming = ({ children }) => {
    const dispatch = useDispatch();
    const { attempt, notifyFailure } = useNotices();
    const [{ Trimmer, clientId, file }, setTrimming] = useState({});
    const close = () => setTrimming({});

    const trim = useCallback(
        (loaded, id) =>
            dispatch(openUnsentFile(id)).then(
                (opened) => setTrimming({ Trimmer: loaded, clientId: id, file: opened }),
                notifyFailure
            ),
        [dispatch, notifyFailure]
    );

    const send = async (part) => {
        await attempt(replaceVideo(clientId, part));
        dropScratchFile(part);
        close();
    };

    return (
        <TrimUnsentContext value={trim}>
            {children}
            {Trimmer && <Trimmer mustFitAsItIs file={file} onTrimmed={send} onClose={close} />}
        </TrimUnsentContext>
    );
};

export default UnsentVideoTrimming;
