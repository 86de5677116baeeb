import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery } from 'react-native-zoom-toolkit';

import { spacing } from '../../constants/theme';
import { useDirection } from '../../hooks/useDirection';
import { useLatest } from '../../hooks/useLatest';
import { styles } from '../../styles/components/pictures/PictureViewerStyles';
import {
    fitInside,
    getReadingSize,
    isLongPicture,
    MOST_ENLARGEMENT,
} from '../../utils/media/pictureSizes';

import Picture from './Picture';

const MAX_ZOOM = 4;
const CLOSING_PULL = 110;
const CLOSING_SPEED = 900;
const TURNING_SHARE = 0.25;
const COASTING_SEC = 0.2;
const FADING_PULL = 300;
const MOST_FADE = 0.6;

// A browser's first frame can be stamped before the start, which Easing would turn into a jerk back.
const easeOut = (share) => {
    'worklet';
    return 1 - (1 - Math.max(0, share)) ** 3;
};
const GLIDE = { duration: 250, easing: easeOut };

// The gallery itself jumps to a picture that it is told to show.
const makeGlide =
    (width, forward) =>
    ({ index, activeIndex, scroll, gap, gallerySize }) => {
        'worklet';
        const place = (at) => at * (width + gap);
        const isAtRest = gallerySize.width !== width || Math.abs(scroll - place(activeIndex)) < 0.5;
        const translateX = isAtRest
            ? withTiming(forward * place(index - activeIndex), GLIDE)
            : forward * (place(index) - scroll);
        return { transform: [{ translateX }] };
    };

// A long picture is only passing through: the viewer shows it in a scroller once it has arrived.
const getSize = (picture, stage) => {
    if (!picture.width) return stage;
    if (!isLongPicture(picture)) return fitInside(picture, stage, MOST_ENLARGEMENT);
    const { width, height } = getReadingSize(picture, stage);
    return { width, height: Math.min(height, stage.height) };
};

// A panorama zooms until it is as high as the stage is wide.
const getMaxZoom = ({ width, height }) => Math.max(MAX_ZOOM, width / height || 0);

const ZoomablePictures = ({ ref, pictures, index, onIndexChange, onStep, onTap, onPulledAway }) => {
    const { t } = useTranslation();
    const isRightToLeft = useDirection() === 'rtl';
    const [stage, setStage] = useState(null);
    const forward = isRightToLeft ? -1 : 1;
    const { width, height } = stage ?? { width: 0, height: 0 };
    const glide = useMemo(() => makeGlide(width, forward), [width, forward]);

    // The gallery keeps the first callbacks that it is given.
    const changeIndex = useLatest(onIndexChange);
    const tap = useLatest(onTap);
    const pullAway = useLatest(onPulledAway);

    const pull = useSharedValue(0);
    const isLeaving = useSharedValue(false);
    const gone = useSharedValue(0);
    const fading = useAnimatedStyle(() => ({
        opacity: (1 - Math.min(pull.value / FADING_PULL, 1) * MOST_FADE) * (1 - gone.value),
    }));
    const falling = useAnimatedStyle(() => ({ transform: [{ translateY: gone.value * height }] }));

    const leave = useCallback(() => {
        'worklet';
        if (isLeaving.value) return;
        isLeaving.value = true;
        gone.value = withTiming(1, GLIDE, () => scheduleOnRN(pullAway));
    }, [gone, isLeaving, pullAway]);

    const followPull = useCallback(
        ({ translateY, velocityY, released }) => {
            'worklet';
            if (!isLeaving.value) pull.value = Math.max(0, translateY);
            if (released && (translateY > CLOSING_PULL || velocityY > CLOSING_SPEED)) leave();
        },
        [isLeaving, leave, pull]
    );

    // The gallery misses a pull that starts abruptly, and a swipe that is neither brief nor long.
    const isZoomedOut = () => ref.current?.getState().scale === 1;
    const finishSwipe = useLatest((side) => side === 'down' && isZoomedOut() && leave());
    const finishPan = useLatest(({ translationX, translationY, velocityX }) => {
        if (!isZoomedOut()) return;
        const across = Math.abs(translationX);
        const side = Math.sign(translationX);
        const coastedTo = across + velocityX * side * COASTING_SEC;
        if (translationY > Math.max(across, CLOSING_PULL)) leave();
        else if (across > Math.abs(translationY) && coastedTo > width * TURNING_SHARE)
            onStep(-side * forward);
    });

    const renderPicture = (picture, at) => (
        <View aria-hidden={at !== index}>
            <Picture
                media={picture}
                isFull
                fit={picture.width ? 'cover' : 'contain'}
                label={
                    picture.label ??
                    t('pictures.position', { number: at + 1, total: pictures.length })
                }
                style={getSize(picture, stage)}
            />
        </View>
    );

    const measure = ({ nativeEvent: { layout } }) =>
        setStage({ width: layout.width, height: layout.height });

    return (
        <View testID="viewer-stage" onLayout={measure} style={styles.stage}>
            <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fading]} />
            {stage && (
                <Animated.View style={[styles.stage, falling]}>
                    <Gallery
                        ref={ref}
                        data={pictures}
                        renderItem={renderPicture}
                        initialIndex={index}
                        rtl={isRightToLeft}
                        gap={spacing.md}
                        customTransition={glide}
                        windowSize={3}
                        maxScale={getMaxZoom(pictures[index])}
                        tapOnEdgeToItem={false}
                        onIndexChange={changeIndex}
                        onTap={tap}
                        onSwipe={finishSwipe}
                        onPanEnd={finishPan}
                        onVerticalPull={followPull}
                    />
                </Animated.View>
            )}
        </View>
    );
};

export default ZoomablePictures;
