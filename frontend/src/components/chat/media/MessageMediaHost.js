import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLoadedNote } from '../../../hooks/media/useVoicePlayback';
import { silenceSound } from '../../../services/audioFocus';
import { playOnWith } from '../../../services/voicePlayback';
import { styles } from '../../../styles/components/chat/media/MessageMediaStyles';
import { getShownMedia, toNote } from '../../../utils/media/shownMedia';
import PictureViewer from '../../pictures/PictureViewer';
import WrittenText from '../../ui/WrittenText';
import PreviewFrame from '../attachments/PreviewFrame';

import { FullScreenContext, OpenMediaContext } from './mediaContexts';
import NowPlayingBar from './NowPlayingBar';
import VideoClip from './VideoClip';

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

/** Plays a video whose tile is too small for a player. */
const VideoViewer = ({ row, onClose }) => (
    <PreviewFrame
        label={useTranslation().t('attachments.video.name')}
        foot={
            row.text && (
                <WrittenText
                    text={row.text}
                    tone="inverse"
                    numberOfLines={4}
                    style={styles.caption}
                />
            )
        }
        onClose={onClose}
    >
        <VideoClip media={getShownMedia(row)} fit="contain" playsAtOnce style={styles.stage} />
    </PreviewFrame>
);

const Viewer = ({ rows, firstKey, onClose }) => {
    const row = rows.find(({ key }) => key === firstKey);
    const [isVideo] = useState(row?.type === 'video');
    const isGone = isVideo && !(row && isShown(row));
    useEffect(() => {
        if (isGone) onClose();
    }, [isGone, onClose]);

    if (!isVideo) return <PhotoViewer rows={rows} firstKey={firstKey} onClose={onClose} />;
    return !isGone && <VideoViewer row={row} onClose={onClose} />;
};

/** Holds what must outlive a list's recycled rows: the viewers and the playing voice note. */
const MessageMediaHost = ({ rows, children }) => {
    const isFocused = useIsFocused();
    const [openKey, setOpenKey] = useState(null);
    const fullScreen = useState(false);
    const note = useLoadedNote();

    useEffect(() => (isFocused ? silenceSound : undefined), [isFocused]);
    useEffect(() => {
        if (isFocused) return playOnWith((ended) => findNextNote(rows, ended));
    }, [isFocused, rows]);

    return (
        <OpenMediaContext value={setOpenKey}>
            <View style={styles.host}>
                <FullScreenContext value={fullScreen}>{children}</FullScreenContext>
                {isFocused && note && !note.isDraft && (
                    <NowPlayingBar
                        note={note}
                        row={rows.find((row) => row.key === note.key && isShown(row))}
                    />
                )}
            </View>
            {openKey && <Viewer rows={rows} firstKey={openKey} onClose={() => setOpenKey(null)} />}
        </OpenMediaContext>
    );
};

export default MessageMediaHost;
