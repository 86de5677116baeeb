import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, ScrollView, useWindowDimensions, View } from 'react-native';

import { COLUMN_WIDTH } from '../../constants/theme';
import { useAfterSwipe } from '../../hooks/news/useAfterSwipe';
import { useDirection } from '../../hooks/useDirection';
import { useIsWide } from '../../hooks/useIsWide';
import { convertScrollOffset, PAGE_STOP } from '../../services/device/interaction/sideScrolling';
import { styles } from '../../styles/components/news/NewsGalleryStyles';
import { fitInside, isLongPicture, MOST_ENLARGEMENT } from '../../utils/media/pictureSizes';
import Picture from '../pictures/Picture';
import PictureStepButtons from '../pictures/PictureStepButtons';
import PictureSurface from '../pictures/PictureSurface';
import PictureViewer from '../pictures/PictureViewer';
import Tappable from '../ui/buttons/Tappable';
import WrittenText from '../ui/WrittenText';

import GalleryThumbnails from './GalleryThumbnails';
import PictureTag from './PictureTag';

const SHAPES = { tallest: 1, widest: 16 / 9 };
const LARGEST_SHARE_OF_WINDOW = 0.6;

// The cover's own shape, as far as that leaves room for the text.
const getHeight = (width, cover, windowHeight) => {
    // A draft's picture has no size if only the server can read it.
    const ownShape = cover.width / cover.height || SHAPES.tallest;
    const shape = Math.min(SHAPES.widest, Math.max(SHAPES.tallest, ownShape));
    return Math.round(Math.min(width / shape, windowHeight * LARGEST_SHARE_OF_WINDOW));
};

// A sliver of blur at each side looks like a mistake, so such a picture is cropped instead.
const NEARLY_SAME_SHAPE = 1.15;

const nearlyFills = (shown, box) =>
    Math.max(box.width / shown.width, box.height / shown.height) <= NEARLY_SAME_SHAPE;

/** A whole picture, or the top of a long one, in a box of this `size`. Its blur fills what it leaves. */
const FramedPicture = ({ media, isFull, size }) => {
    const shown = fitInside(media, size, MOST_ENLARGEMENT);
    if (!media.width || isLongPicture(media) || nearlyFills(shown, size)) {
        return <Picture media={media} isFull={isFull} style={size} />;
    }
    return (
        <View style={[styles.frame, size]}>
            <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
                <PictureSurface thumbhash={media.placeholder} fit="cover" />
            </View>
            <Picture media={media} isFull={isFull} style={shown} />
        </View>
    );
};

/** An item's pictures, swiped in the direction of reading. A tap opens one full screen. */
const NewsGallery = ({ images, captions }) => {
    const { t } = useTranslation();
    const direction = useDirection();
    const screen = useWindowDimensions();
    const isWide = useIsWide();
    const { afterSwipe, noteSwipe, noteScroll } = useAfterSwipe();
    const scroller = useRef(null);
    const lastViewed = useRef(null);
    // The picture on its way in, so that quick steps add up.
    const coming = useRef(null);
    const [width, setWidth] = useState(Math.min(screen.width, COLUMN_WIDTH));
    const [scrolledIndex, setScrolledIndex] = useState(0);
    const [openedIndex, setOpenedIndex] = useState(null);

    const pictures = images.map((media, at) => {
        const caption = captions?.[at] || undefined;
        return { ...media, caption, label: caption };
    });
    const total = pictures.length;
    const clamp = (at) => Math.max(0, Math.min(at, total - 1));
    const index = clamp(scrolledIndex);
    const size = { width, height: getHeight(width, pictures[0], screen.height) };
    const convert = (offset) =>
        convertScrollOffset(offset, { range: (total - 1) * width, direction });

    const show = (at, animated = true) => {
        coming.current = at === index ? null : at;
        afterSwipe(() => scroller.current.scrollTo({ x: convert(at * width), animated }));
    };
    const step = (by) => show(clamp((coming.current ?? index) + by));
    const followSwipe = () => {
        coming.current = null;
        noteSwipe();
    };
    const followScroll = ({ nativeEvent }) => {
        const at = Math.round(convert(nativeEvent.contentOffset.x) / width);
        if (at === coming.current) coming.current = null;
        noteScroll();
        setScrolledIndex(at);
    };
    // A screen that another covers measures 0 on the web.
    const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);
    const closeViewer = (lastIndex) => {
        setOpenedIndex(null);
        lastViewed.current = lastIndex;
    };

    // Only once the viewer has gone: a browser then scrolls to the picture that had the focus.
    useEffect(() => {
        if (lastViewed.current !== null) show(lastViewed.current, false);
        lastViewed.current = null;
    });

    return (
        <View onLayout={measure}>
            <View>
                <ScrollView
                    ref={scroller}
                    testID="news-gallery"
                    horizontal
                    pagingEnabled
                    showsHorizontalScrollIndicator={false}
                    scrollEventThrottle={32}
                    onScroll={followScroll}
                    onTouchMove={followSwipe}
                    style={styles.slides}
                >
                    {pictures.map((media, at) => (
                        <Tappable
                            key={media.url}
                            aria-label={
                                media.label ?? t('news.openPicture', { number: at + 1, total })
                            }
                            tabIndex={at === index ? 0 : -1}
                            onPress={() => setOpenedIndex(at)}
                            style={PAGE_STOP}
                        >
                            <FramedPicture media={media} isFull={at === index} size={size} />
                        </Tappable>
                    ))}
                </ScrollView>
                {isWide && <PictureStepButtons index={index} total={total} onStep={step} />}
                {total > 1 && (
                    <PictureTag text={t('news.position', { number: index + 1, total })} />
                )}
            </View>
            {total > 1 && <GalleryThumbnails pictures={pictures} index={index} onChoose={show} />}
            {pictures[index].caption && (
                <WrittenText
                    text={pictures[index].caption}
                    variant="small"
                    tone="muted"
                    selectable
                    style={styles.caption}
                />
            )}
            {openedIndex !== null && (
                <PictureViewer pictures={pictures} startIndex={openedIndex} onClose={closeViewer} />
            )}
        </View>
    );
};

export default NewsGallery;
