import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useDirection } from '../../hooks/useDirection';
import { convertScrollOffset } from '../../services/device/interaction/sideScrolling';
import {
    STRIP_PADDING,
    styles,
    THUMBNAIL_SIZE,
} from '../../styles/components/news/NewsGalleryStyles';
import Picture from '../pictures/Picture';

import Thumbnail from './Thumbnail';

/** Shows where the gallery is, and keeps that picture in the middle. */
const GalleryThumbnails = ({ pictures, index, onChoose }) => {
    const { t } = useTranslation();
    const direction = useDirection();
    const strip = useRef(null);
    const [width, setWidth] = useState(0);
    const total = pictures.length;

    useEffect(() => {
        const range = total * THUMBNAIL_SIZE + 2 * STRIP_PADDING - width;
        if (width === 0 || range <= 0) return;
        const centred = STRIP_PADDING + (index + 0.5) * THUMBNAIL_SIZE - width / 2;
        const offset = Math.max(0, Math.min(centred, range));
        strip.current.scrollTo({ x: convertScrollOffset(offset, { range, direction }) });
    }, [direction, index, total, width]);

    return (
        <ScrollView
            ref={strip}
            role="radiogroup"
            aria-label={t('news.pictures')}
            horizontal
            showsHorizontalScrollIndicator={false}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            contentContainerStyle={styles.strip}
        >
            {pictures.map((media, at) => (
                <Thumbnail
                    key={media.url}
                    label={t('pictures.position', { number: at + 1, total })}
                    isChosen={at === index}
                    onPress={() => onChoose(at)}
                    style={styles.thumbnail}
                >
                    <Picture media={media} style={StyleSheet.absoluteFill} />
                </Thumbnail>
            ))}
        </ScrollView>
    );
};

export default GalleryThumbnails;
