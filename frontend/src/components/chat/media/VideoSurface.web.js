import { useEffect, useRef } from 'react';

import { WEB_VIDEO_STYLE } from '../../../styles/components/chat/media/VideoClipStyles';

// expo-video's web side leaves each refused play as an uncaught error.
const VideoSurface = ({ source, startSec, label, onFullScreenChange, onProgress, onError }) => {
    const video = useRef(null);

    // It replaces the button that had the focus.
    useEffect(() => video.current.focus({ preventScroll: true }), []);

    useEffect(() => {
        const element = video.current;
        element.onfullscreenchange = () =>
            onFullScreenChange(document.fullscreenElement === element);
    }, [onFullScreenChange]);

    // The list keeps rows far off the screen, where nobody could stop the sound.
    useEffect(() => {
        const observer = new IntersectionObserver((entries) => {
            const { target, isIntersecting } = entries.at(-1);
            if (!isIntersecting && document.pictureInPictureElement !== target) target.pause();
        });
        observer.observe(video.current);
        return () => observer.disconnect();
    }, []);

    const begin = ({ target }) => {
        // Given a picture that it can't decode, a browser plays the sound alone.
        if (target.videoWidth === 0) return onError();
        if (startSec > 0) target.currentTime = startSec;
    };
    return (
        <video
            ref={video}
            aria-label={label}
            src={source.uri}
            autoPlay
            controls
            playsInline
            dir="ltr"
            onLoadedMetadata={begin}
            onTimeUpdate={({ target }) => onProgress(target.currentTime)}
            onError={onError}
            style={WEB_VIDEO_STYLE}
        />
    );
};

export default VideoSurface;
