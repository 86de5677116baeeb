import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

/** Plays at once with the system's controls, which seek and go full screen. */
const VideoSurface = ({ source, startSec, label, onFullScreenChange, onProgress, onError }) => {
    const player = useVideoPlayer(source, (created) => {
        created.timeUpdateEventInterval = 1;
        created.play();
    });
    useEventListener(player, 'sourceLoad', () => startSec > 0 && player.seekBy(startSec));
    useEventListener(player, 'timeUpdate', ({ currentTime }) => onProgress(currentTime));
    useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());

    // Android's default surface ignores rounded corners, and shows through what scrolls over it.
    return (
        <VideoView
            aria-label={label}
            player={player}
            surfaceType="textureView"
            fullscreenOptions={{ enable: true }}
            onFullscreenEnter={() => onFullScreenChange(true)}
            onFullscreenExit={() => onFullScreenChange(false)}
            style={StyleSheet.absoluteFill}
        />
    );
};

export default VideoSurface;
