import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useDirection } from '../../hooks/useDirection';
import { useLatest } from '../../hooks/useLatest';
import { watchViewerKeys } from '../../services/device/interaction/modeKeys';
import { styles } from '../../styles/components/pictures/PictureViewerStyles';
import { isLongPicture } from '../../utils/media/pictureSizes';
import OverlayHost from '../ui/overlays/OverlayHost';

import LongPicture from './LongPicture';
import ViewerControls from './ViewerControls';
import WholePicture from './WholePicture';

const StillPicture = ({ pictures, index }) => (
    <WholePicture
        media={pictures[index]}
        label={pictures[index].label}
        style={[styles.stage, styles.backdrop]}
    />
);

// The gesture libraries are large, so the web loads them with the first picture that is opened.
// Offline, a browser may not have them.
const ZoomablePictures = lazy(() =>
    import('./ZoomablePictures').catch(() => ({ default: StillPicture }))
);

const getKey = ({ key, url }) => key ?? url;

/** The place of the picture that is open. When that one is removed, another takes its place. */
const useOpenIndex = (keys, startIndex) => {
    const [open, setOpen] = useState({ key: keys[startIndex], index: startIndex });
    const found = keys.indexOf(open.key);
    const index = found >= 0 ? found : Math.min(open.index, keys.length - 1);
    const choose = (at) => setOpen({ key: keys[at], index: at });
    if (index !== open.index || keys[index] !== open.key) choose(index);
    return [index, choose];
};

/**
 * Full screen while it is mounted. `pictures` are what Picture takes, each with an optional
 * `caption` and `label`, and a `key` if its `url` can change. `renderActions(picture)` adds buttons.
 * `onClose` gets the index last seen.
 */
const PictureViewer = ({ pictures, startIndex = 0, renderActions, onClose }) => {
    const { t } = useTranslation();
    const forwardSide = useDirection() === 'rtl' ? 'left' : 'right';
    const gallery = useRef(null);
    const keys = pictures.map(getKey);
    const [index, setIndex] = useOpenIndex(keys, startIndex);
    const [hasControls, setHasControls] = useState(true);

    const total = pictures.length;
    const picture = pictures[index];

    const close = useLatest(() => onClose(index));
    const step = (by) => {
        if (!pictures[index + by]) return;
        setIndex(index + by);
        gallery.current?.setIndex(index + by);
    };
    const toggleControls = () => setHasControls((has) => !has);
    const onArrow = useLatest((side) => step(side === forwardSide ? 1 : -1));

    useEffect(() => Keyboard.dismiss(), []);
    useEffect(() => watchViewerKeys({ onClose: close, onArrow }), [close, onArrow]);
    useEffect(() => {
        if (total === 0) close();
    }, [close, total]);

    if (!picture) return null;
    return (
        <OverlayHost label={t('pictures.viewer')} onClose={close}>
            <View accessibilityViewIsModal onAccessibilityEscape={close} style={styles.viewer}>
                <StatusBar style="light" />
                {isLongPicture(picture) ? (
                    <LongPicture
                        key={keys[index]}
                        picture={picture}
                        label={
                            picture.label ?? t('pictures.position', { number: index + 1, total })
                        }
                        onStep={step}
                        onTap={toggleControls}
                    />
                ) : (
                    <Suspense fallback={<StillPicture pictures={pictures} index={index} />}>
                        <ZoomablePictures
                            key={keys.join()}
                            ref={gallery}
                            pictures={pictures}
                            index={index}
                            onIndexChange={setIndex}
                            onStep={step}
                            onTap={toggleControls}
                            onPulledAway={close}
                        />
                    </Suspense>
                )}
                {hasControls && (
                    <ViewerControls
                        picture={picture}
                        index={index}
                        total={total}
                        actions={renderActions?.(picture)}
                        onStep={step}
                        onClose={close}
                    />
                )}
            </View>
        </OverlayHost>
    );
};

export default PictureViewer;
