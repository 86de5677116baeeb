import { useEffect, useRef } from 'react';

import { WEB_VIDEO_STYLE } from '../../../styles/components/chat/media/VideoClipStyles';

// An iPhone has only the last two, and an iPad before iPadOS 16.4 the prefixed change.
const FULL_SCREEN_EVENTS = {
    fullscreenchange: (element) => document.fullscreenElement === element,
    webkitfullscreenchange: (element) => document.webkitFullscreenElement === element,
    webkitbeginfullscreen: () => true,
    webkitendfullscreen: () => false,
};

// expo-video's web side leaves each refused play as an uncaught error.
const VideoSurface = ({ source, startSec, label, onFullScreenChange, onProgress, onError }) => {
    const video = useRef(null);
    const isFullScreen = useRef(false);

    // It replaces the button that had the focus.
    useEffect(() => video.current.focus({ preventScroll: true }), []);

    useEffect(() => {
        const element = video.current;
        const listening = new AbortController();
        for (const [event, readFullScreen] of Object.entries(FULL_SCREEN_EVENTS)) {
            const report = () => {
                isFullScreen.current = readFullScreen(element);
                onFullScreenChange(isFullScreen.current);
            };
            element.addEventListener(event, report, { signal: listening.signal });
        }
        return () => listening.abort();
    }, [onFullScreenChange]);

    // The list keeps rows far off the screen, where nobody could stop the sound.
    useEffect(() => {
        const observer = new IntersectionObserver((entries) => {
            const { target, isIntersecting } = entries.at(-1);
            const isShownApart =
                isFullScreen.current || document.pictureInPictureElement === target;
            if (!isIntersecting && !isShownApart) target.pause();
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
