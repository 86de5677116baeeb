import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useDirection } from '../../hooks/useDirection';
import { useLatest } from '../../hooks/useLatest';
import { watchViewerKeys } from '../../services/device/viewerKeys';
import { styles } from '../../styles/components/common/PictureViewerStyles';
import OverlayHost from '../ui/OverlayHost';

import Picture from './Picture';
import ViewerControls from './ViewerControls';

const StillPicture = ({ pictures, index }) => (
    <Picture media={pictures[index]} fit="contain" style={[styles.stage, styles.backdrop]} />
);

// The gesture libraries are large, so the web loads them with the first picture that is opened.
// Offline, a browser may not have them.
const ZoomablePictures = lazy(() =>
    import('./ZoomablePictures').catch(() => ({ default: StillPicture }))
);

/**
 * Full screen while it is mounted. `pictures` are what Picture takes, each with an optional
 * `caption`. `renderActions(picture)` adds buttons. `onClose` gets the index last seen.
 */
const PictureViewer = ({ pictures, startIndex = 0, renderActions, onClose }) => {
    const { t } = useTranslation();
    const forwardSide = useDirection() === 'rtl' ? 'left' : 'right';
    const gallery = useRef(null);
    const [chosenIndex, setIndex] = useState(startIndex);
    const [hasControls, setHasControls] = useState(true);

    // Pictures can be removed while they are open.
    const total = pictures.length;
    const index = Math.min(chosenIndex, total - 1);
    const picture = pictures[index];

    const close = useLatest(() => onClose(index));
    const step = (by) => {
        if (!pictures[index + by]) return;
        setIndex(index + by);
        gallery.current?.setIndex(index + by);
    };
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
                <Suspense fallback={<StillPicture pictures={pictures} index={index} />}>
                    <ZoomablePictures
                        key={total}
                        ref={gallery}
                        pictures={pictures}
                        index={index}
                        onIndexChange={setIndex}
                        onStep={step}
                        onTap={() => setHasControls((has) => !has)}
                        onPulledAway={close}
                    />
                </Suspense>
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
