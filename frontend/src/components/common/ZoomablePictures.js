import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery } from 'react-native-zoom-toolkit';

import { spacing } from '../../constants/theme';
import { useDirection } from '../../hooks/useDirection';
import { styles } from '../../styles/components/common/PictureViewerStyles';
import { fitInside } from '../../utils/pictureSizes';

import Picture from './Picture';

const MAX_ZOOM = 4;
const CLOSING_PULL = 110;
const CLOSING_SPEED = 900;
const TURNING_SPEED = 200;
const FADING_PULL = 300;
const MOST_FADE = 0.6;

// The gallery keeps the first callbacks that it is given.
const useLatest = (callback) => {
    const latest = useRef(callback);
    latest.current = callback;
    return useCallback((...args) => latest.current(...args), []);
};

const ZoomablePictures = ({ ref, pictures, index, onIndexChange, onStep, onTap, onPulledAway }) => {
    const { t } = useTranslation();
    const isRightToLeft = useDirection() === 'rtl';
    const [stage, setStage] = useState(null);
    const tap = useLatest(onTap);
    const pullAway = useLatest(onPulledAway);
    const pull = useSharedValue(0);
    const fading = useAnimatedStyle(() => ({
        opacity: 1 - Math.min(pull.value / FADING_PULL, 1) * MOST_FADE,
    }));

    const followPull = useCallback(
        ({ translateY, velocityY, released }) => {
            'worklet';
            pull.value = Math.max(0, translateY);
            const isFarOrFast = translateY > CLOSING_PULL || velocityY > CLOSING_SPEED;
            if (released && isFarOrFast) scheduleOnRN(pullAway);
        },
        [pull, pullAway]
    );

    // The gallery misses a pull that starts abruptly, and a swipe that is neither brief nor long.
    const isZoomedOut = () => ref.current?.getState().scale === 1;
    const finishSwipe = useLatest((side) => side === 'down' && isZoomedOut() && onPulledAway());
    const finishPan = useLatest(({ translationX, translationY, velocityX }) => {
        if (!isZoomedOut()) return;
        const across = Math.abs(translationX);
        const isStillMoving = velocityX * Math.sign(translationX) > TURNING_SPEED;
        if (translationY > Math.max(across, CLOSING_PULL)) onPulledAway();
        else if (isStillMoving && across > Math.abs(translationY) && across < stage.width / 2) {
            onStep(Math.sign(translationX) * (isRightToLeft ? 1 : -1));
        }
    });

    const renderPicture = (picture, at) => (
        <View aria-hidden={at !== index}>
            <Picture
                media={picture}
                isFull
                fit="contain"
                label={t('pictures.position', { number: at + 1, total: pictures.length })}
                style={picture.width ? fitInside(picture, stage, Infinity) : stage}
            />
        </View>
    );

    const measure = ({ nativeEvent: { layout } }) =>
        setStage({ width: layout.width, height: layout.height });

    return (
        <View testID="viewer-stage" onLayout={measure} style={styles.stage}>
            <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fading]} />
            {stage && (
                <Gallery
                    ref={ref}
                    data={pictures}
                    renderItem={renderPicture}
                    initialIndex={index}
                    rtl={isRightToLeft}
                    gap={spacing.md}
                    windowSize={3}
                    maxScale={MAX_ZOOM}
                    tapOnEdgeToItem={false}
                    onIndexChange={onIndexChange}
                    onTap={tap}
                    onSwipe={finishSwipe}
                    onPanEnd={finishPan}
                    onVerticalPull={followPull}
                />
            )}
        </View>
    );
};

export default ZoomablePictures;
