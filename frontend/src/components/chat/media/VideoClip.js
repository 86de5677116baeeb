import { useCallback, useContext, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { colors } from '../../../constants/theme';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { useFileAction } from '../../../hooks/media/useFileAction';
import { useMediaSource } from '../../../hooks/media/useMediaSource';
import { takeAudioFocus } from '../../../services/audioFocus';
import { SAVING, saveMedia } from '../../../services/device/media/mediaSaving';
import { selectConnectionStatus } from '../../../store/connectionSlice';
import { styles as shared } from '../../../styles/components/chat/media/MessageMediaStyles';
import { styles } from '../../../styles/components/chat/media/VideoClipStyles';
import { toNamedFile } from '../../../utils/media/fileNames';
import { formatDuration } from '../../../utils/media/mediaFormats';
import { isOnServer } from '../../../utils/media/mediaUrls';
import Picture from '../../pictures/Picture';
import AppText from '../../ui/AppText';
import PillButton from '../../ui/buttons/PillButton';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';

import { FullScreenContext } from './mediaContexts';
import TransferButton from './TransferButton';
import VideoSurface from './VideoSurface';

/** Nothing, unless the video is being saved. */
const Saving = ({ url }) => {
    const { t } = useRowTranslation();
    const { isBusy, progress, cancel } = useFileAction(toNamedFile({ url }));
    return (
        isBusy && (
            <TransferButton
                icon="close"
                label={t('attachments.cancelDownload')}
                progress={progress}
                progressLabel={t('attachments.downloading')}
                color={colors.onPrimary}
                onPress={cancel}
                style={[shared.corner, styles.saving]}
            />
        )
    );
};

// Players don't tell a lost connection from a format that they lack, but the socket does.
const Unplayable = ({ url, onRetry }) => {
    const { t } = useRowTranslation();
    const isCutOff = useSelector(selectConnectionStatus) !== 'connected' && isOnServer(url);
    const { isBusy, run } = useFileAction(toNamedFile({ url }));
    const action = isCutOff
        ? { label: t('common.tryAgain'), onPress: onRetry }
        : { label: t(SAVING.labelKey), icon: SAVING.icon, onPress: () => run(saveMedia) };
    return (
        <View style={[shared.cover, styles.problem]}>
            <AppText role="alert" variant="small" tone="inverse" isCentred>
                {t(isCutOff ? 'common.unreachable' : 'attachments.video.unplayable')}
            </AppText>
            {isOnServer(url) && !isBusy && <PillButton look="onNavy" {...action} />}
        </View>
    );
};

// Otherwise the bubble would take a slow drag along the timeline for a long press.
const leaveToPlayer = (event) => void event.stopPropagation();

const Playing = ({ url, onStop }) => {
    const { t } = useRowTranslation();
    // The server may replace a video with a copy. The original plays on for as long as it can.
    const [playedUrl, setPlayedUrl] = useState(url);
    const isReplaced = playedUrl !== url;
    const { source, attempt, hasFailed, onError, onLoad, retry } = useMediaSource(playedUrl);
    const reachedSec = useRef(0);
    const [startSec, setStartSec] = useState(0);
    const [, setFullScreen] = useContext(FullScreenContext);

    // A player that is replaced or removed leaves full screen without saying so.
    useEffect(() => () => setFullScreen(false), [attempt, hasFailed, setFullScreen]);

    useEffect(() => {
        if (hasFailed && isReplaced) onStop();
    }, [hasFailed, isReplaced, onStop]);

    if (hasFailed) return <Unplayable url={url} onRetry={retry} />;
    return (
        <View onStartShouldSetResponder={leaveToPlayer} style={[shared.cover, styles.screen]}>
            <VideoSurface
                key={attempt}
                source={source}
                startSec={startSec}
                label={t('attachments.video.name')}
                onFullScreenChange={setFullScreen}
                onProgress={(seconds) => {
                    if (seconds > 0) reachedSec.current = seconds;
                    // Only headway earns another try, or a damaged video would load for ever.
                    if (seconds > startSec + 2) onLoad();
                }}
                onError={() => {
                    setStartSec(reachedSec.current);
                    if (isReplaced) setPlayedUrl(url);
                    else onError();
                }}
            />
        </View>
    );
};

/** A poster until it is played; only then is there a player. `children` go over the poster. */
const VideoClip = ({ media, fit, playsAtOnce = false, onLongPress, style, children }) => {
    const { t } = useRowTranslation();
    const [isPlaying, setPlaying] = useState(playsAtOnce);
    const stop = useCallback(() => setPlaying(false), []);
    const duration = formatDuration(media.durationSec ?? 0);

    useLayoutEffect(() => {
        if (isPlaying) takeAudioFocus(stop);
    }, [isPlaying, stop]);

    return (
        <View style={[style, styles.screen]}>
            {media.previewUrl && (
                <Picture
                    media={{ url: media.previewUrl, placeholder: media.placeholder }}
                    fit={fit}
                    style={[shared.cover, styles.screen]}
                />
            )}
            {isPlaying ? (
                <Playing url={media.url} onStop={stop} />
            ) : (
                <>
                    <Tappable
                        aria-label={t('attachments.video.play', { duration })}
                        onPress={() => setPlaying(true)}
                        onLongPress={onLongPress}
                        style={shared.cover}
                    >
                        <View style={styles.playMark}>
                            <Glyph name="play" size={32} color={colors.onPrimary} />
                        </View>
                        <View style={styles.duration}>
                            <Glyph name="video" size={14} color={colors.onPrimary} />
                            <AppText variant="caption" tone="inverse">
                                {duration}
                            </AppText>
                        </View>
                    </Tappable>
                    {children}
                </>
            )}
            <Saving url={media.url} />
        </View>
    );
};

export default VideoClip;
