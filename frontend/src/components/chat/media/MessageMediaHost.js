import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useLoadedNote } from '../../../hooks/media/useVoicePlayback';
import { silenceSound } from '../../../services/audioFocus';
import { playOnWith } from '../../../services/voicePlayback';
import { styles } from '../../../styles/components/chat/media/MessageMediaStyles';
import { getShownMedia, toNote } from '../../../utils/media/shownMedia';
import PictureViewer from '../../pictures/PictureViewer';

import NowPlayingBar from './NowPlayingBar';

export const OpenPhotoContext = createContext(null);

/** `[isFullScreen, setFullScreen]`. A video plays in its row, so the list must hold still for it. */
export const FullScreenContext = createContext([false, () => {}]);

const isShown = (row) => !row.deletedAt && !row.isBlocked;

const findNextNote = (rows, { key }) => {
    const shown = rows.filter(isShown);
    const next = shown.find((_, index) => shown[index - 1]?.key === key);
    // An unsent note has no `url` if its file is lost.
    return next?.type === 'voice' && toNote(next).url ? toNote(next) : null;
};

// It keeps to the photos that were there on opening, so that loading older ones moves nothing.
const PhotoViewer = ({ rows, firstKey, onClose }) => {
    const photos = rows.filter((row) => row.type === 'image' && isShown(row));
    const [keys] = useState(() => photos.map(({ key }) => key));
    const pictures = photos
        .filter(({ key }) => keys.includes(key))
        .map((row) => ({ ...getShownMedia(row), key: row.key, caption: row.text }));
    return (
        <PictureViewer pictures={pictures} startIndex={keys.indexOf(firstKey)} onClose={onClose} />
    );
};

/** Holds what must outlive a list's recycled rows: the photo viewer and the playing voice note. */
const MessageMediaHost = ({ rows, children }) => {
    const isFocused = useIsFocused();
    const [photoKey, setPhotoKey] = useState(null);
    const fullScreen = useState(false);
    const note = useLoadedNote();

    useEffect(() => (isFocused ? silenceSound : undefined), [isFocused]);
    useEffect(() => {
        if (isFocused) return playOnWith((ended) => findNextNote(rows, ended));
    }, [isFocused, rows]);

    return (
        <OpenPhotoContext value={setPhotoKey}>
            <View style={styles.host}>
                <FullScreenContext value={fullScreen}>{children}</FullScreenContext>
                {isFocused && note && !note.isDraft && (
                    <NowPlayingBar
                        note={note}
                        row={rows.find((row) => row.key === note.key && isShown(row))}
                    />
                )}
            </View>
            {photoKey && (
                <PhotoViewer rows={rows} firstKey={photoKey} onClose={() => setPhotoKey(null)} />
            )}
        </OpenPhotoContext>
    );
};

export default MessageMediaHost;
