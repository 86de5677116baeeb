import { useEffect, useRef } from 'react';

import { useLatest } from '../../../hooks/useLatest';
import { WEB_VIDEO_STYLE } from '../../../styles/components/chat/trimmer/VideoTrimmerStyles';

const TrimSurface = ({ uri, cue, onProgress, onEnded, onError }) => {
    const video = useRef(null);
    const end = useLatest(onEnded);

    // An iPhone loads nothing unasked.
    useEffect(() => video.current.load(), []);

    useEffect(() => {
        video.current.currentTime = cue.seconds;
        if (cue.plays) video.current.play().catch(({ name }) => name === 'AbortError' || end());
        else video.current.pause();
    }, [cue, end]);

    // Given a picture that it can't decode, a browser plays the sound alone.
    return (
        <video
            ref={video}
            aria-hidden
            src={uri}
            playsInline
            preload="auto"
            onLoadedMetadata={({ target }) => target.videoWidth === 0 && onError()}
            onTimeUpdate={({ target }) => onProgress(target.currentTime)}
            onEnded={onEnded}
            onError={onError}
            style={WEB_VIDEO_STYLE}
        />
    );
};

export default TrimSurface;
