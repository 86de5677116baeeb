import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../../constants/theme';
import { useDirection } from '../../../hooks/useDirection';
import { styles, WHOLE_BOX } from '../../../styles/components/news/editor/CropChooserStyles';
import { COVER_SHAPE } from '../../../styles/components/news/NewsCardStyles';
import { fitInside, getUsualFocus } from '../../../utils/media/pictureSizes';
import Picture from '../../pictures/Picture';
import AppText from '../../ui/AppText';
import GlyphButton from '../../ui/buttons/GlyphButton';

const STEPS = 8;
const MOVES = {
    x: { left: 'menu-left', right: 'menu-right' },
    y: { up: 'menu-up', down: 'menu-down' },
};

// A crop is as large as it can be, so it is free along one `axis`, of which it keeps a `share`.
const measureCrop = ({ width, height }) => {
    const share = width / (COVER_SHAPE * height);
    return share < 1 ? { axis: 'y', share } : { axis: 'x', share: 1 / share };
};

export const canChooseCrop = (media) => measureCrop(media).share < 0.98;

/** The whole picture with the card's crop as a frame, which a drag, a tap or the buttons move. */
const CropChooser = ({ media, focus, onChange }) => {
    const { t } = useTranslation();
    const edge = useRef(0);
    const { axis, share } = measureCrop(media);
    const size = fitInside(media, WHOLE_BOX, Infinity);
    const length = axis === 'x' ? size.width : size.height;
    const limit = (point) => Math.min(1 - share / 2, Math.max(share / 2, point));
    const centre = limit((focus ?? getUsualFocus(media))[axis]);
    // A picture is not mirrored in Arabic.
    const row = useDirection() === 'rtl' ? 'row-reverse' : 'row';
    const along = { flexDirection: axis === 'x' ? row : 'column' };

    const moveTo = (point) => onChange({ x: 0.5, y: 0.5, [axis]: Number(limit(point).toFixed(3)) });
    const read = ({ nativeEvent }, kind) => nativeEvent[`${kind}${axis.toUpperCase()}`];
    const follow = (event) => moveTo((read(event, 'page') - edge.current) / length);
    const grab = (event) => {
        edge.current = read(event, 'page') - read(event, 'location');
        follow(event);
        // Keeps Android's scroller from taking the drag.
        return true;
    };

    return (
        <View style={styles.chooser}>
            <View style={[styles.stage, axis === 'y' && styles.upright]}>
                <View
                    testID="crop"
                    onStartShouldSetResponder={() => true}
                    onResponderTerminationRequest={() => false}
                    onResponderGrant={grab}
                    onResponderMove={follow}
                    style={[styles.whole, size]}
                >
                    <View style={[styles.layers, along]}>
                        <Picture media={media} style={StyleSheet.absoluteFill} />
                        <View style={[styles.cut, { flex: centre - share / 2 }]} />
                        <View style={[styles.frame, { flex: share }]} />
                        <View style={[styles.cut, { flex: 1 - centre - share / 2 }]} />
                    </View>
                </View>
                <View style={[styles.buttons, along]}>
                    {Object.entries(MOVES[axis]).map(([side, icon], at) => (
                        <GlyphButton
                            key={side}
                            icon={icon}
                            size={32}
                            label={t(`newsEditor.crop.${side}`)}
                            color={colors.primary}
                            isRepeatable
                            onPress={() => moveTo(centre + ((at ? 1 : -1) * (1 - share)) / STEPS)}
                            style={styles.button}
                        />
                    ))}
                </View>
            </View>
            <AppText variant="small" tone="muted" isCentred>
                {t('newsEditor.crop.hint')}
            </AppText>
        </View>
    );
};

export default CropChooser;
