import { useMemo } from 'react';
import { View } from 'react-native';

import { getBlockText, parseMarkdown } from '../../../../../common/markdown';
import { findTextDirection } from '../../../../../common/text';
import { useDirection } from '../../../hooks/useDirection';
import { getProseRole } from '../../../services/device/interaction/textFlow';
import { styles } from '../../../styles/components/news/article/NewsArticleStyles';
import AppText from '../../ui/AppText';

import MarkedText from './MarkedText';

const BULLET = '•';

/** A `marker` and its blocks, on the side where their words start. */
const MarkedRow = ({ direction, marker, role, children }) => (
    <View role={role} style={direction === useDirection() ? styles.row : styles.reversedRow}>
        {marker}
        <View style={styles.besideMarker}>{children}</View>
    </View>
);

const Paragraph = ({ block, ...text }) => (
    <View role={getProseRole('paragraph')}>
        <MarkedText spans={block.spans} style={styles.text} {...text} />
    </View>
);

// The item's title is the first level.
const Heading = ({ block: { spans, level }, ...text }) => (
    <MarkedText
        role="heading"
        aria-level={level > 2 ? 3 : 2}
        spans={spans}
        variant={level > 2 ? 'subtitle' : 'title'}
        style={level > 2 ? styles.minorHeading : styles.heading}
        {...text}
    />
);

const Quote = ({ block, ...text }) => (
    <MarkedRow
        role={getProseRole('blockquote')}
        direction={text.direction}
        marker={<View style={styles.quoteBar} />}
    >
        <Blocks blocks={block.blocks} {...text} tone="muted" />
    </MarkedRow>
);

const List = ({ block: { blocks }, ...text }) => (
    <View role="list" style={styles.list}>
        {blocks.map((item, index) => {
            const direction = findTextDirection(getBlockText(item)) ?? text.direction;
            const marker = (
                <AppText
                    aria-hidden={item.number === null}
                    direction={direction}
                    tone="muted"
                    style={[styles.text, styles.marker]}
                >
                    {item.number === null ? BULLET : `${item.number}.`}
                </AppText>
            );
            return (
                <MarkedRow key={index} role="listitem" direction={direction} marker={marker}>
                    <Blocks blocks={item.blocks} {...text} direction={direction} />
                </MarkedRow>
            );
        })}
    </View>
);

const COMPONENTS = { paragraph: Paragraph, heading: Heading, quote: Quote, list: List };

// A block with no letters runs as what holds it does.
const Blocks = ({ blocks, direction, ...text }) =>
    blocks.map((block, index) => {
        const Block = COMPONENTS[block.type];
        const own = findTextDirection(getBlockText(block));
        return <Block key={index} block={block} direction={own ?? direction} {...text} />;
    });

/** The other props go to each of its texts. */
const MarkdownBody = ({ body, ...text }) => {
    const blocks = useMemo(() => parseMarkdown(body), [body]);
    const layoutDirection = useDirection();
    const direction = findTextDirection(getBlockText({ blocks })) ?? layoutDirection;
    return (
        <View style={styles.blocks}>
            <Blocks blocks={blocks} direction={direction} {...text} />
        </View>
    );
};

export default MarkdownBody;
