import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

const REPORT_EVERY_SEC = 0.1;

/** A player with no controls. Each new `cue`, a `{ seconds, plays }`, moves it and starts or stops it. */
const TrimSurface = ({ uri, cue, onProgress, onEnded, onError }) => {
    const player = useVideoPlayer(uri, (created) => {
        created.timeUpdateEventInterval = REPORT_EVERY_SEC;
    });
    useEventListener(player, 'timeUpdate', ({ currentTime }) => onProgress(currentTime));
    useEventListener(player, 'playToEnd', onEnded);
    useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());

    useEffect(() => {
        // Unlike seekBy, this lands on the very frame.
        player.currentTime = cue.seconds;
        if (cue.plays) player.play();
        else player.pause();
    }, [cue, player]);

    return (
        <VideoView
            player={player}
            nativeControls={false}
            surfaceType="textureView"
            style={StyleSheet.absoluteFill}
        />
    );
};

export default TrimSurface;
