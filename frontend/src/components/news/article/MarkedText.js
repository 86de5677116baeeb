import { useMemo } from 'react';
import { Text } from 'react-native';

import { findTextDirection } from '../../../../../common/text';
import { getProseRole } from '../../../services/device/interaction/textFlow';
import { styles } from '../../../styles/components/news/article/NewsArticleStyles';
import { splitSpans } from '../../../utils/text/spans';
import { splitIntoParts } from '../../../utils/text/textParts';
import { Link, renderParts } from '../../common/LinkedText';
import AppText from '../../ui/AppText';

// Arabic fonts have no italic: an iPhone would show no change, and others a slant the wrong way.
const getEmphasis = (text) => (findTextDirection(text) === 'rtl' ? styles.tinted : styles.italic);

const Span = ({ text, isBold, isItalic, href }) => {
    const parts = useMemo(() => splitIntoParts(text, { hasLinks: !href }), [text, href]);
    if (!isBold && !isItalic) return renderParts(parts);
    return (
        <Text
            role={getProseRole(isBold ? 'strong' : 'emphasis')}
            style={[isBold && styles.bold, isItalic && getEmphasis(text)]}
        >
            {renderParts(parts)}
        </Text>
    );
};

const Run = ({ href, text, spans }) => {
    const content = spans.map((span, index) => <Span key={index} {...span} />);
    if (!href) return content;
    return (
        <Link href={href} direction={findTextDirection(text) ?? undefined}>
            {content}
        </Link>
    );
};

/** The `spans` of a paragraph or heading, with each line in its own direction. The rest is AppText's. */
const MarkedText = ({ spans, direction, ...rest }) =>
    splitSpans(spans).map(({ text, runs }, index) => (
        <AppText key={index} direction={findTextDirection(text) ?? direction} selectable {...rest}>
            {runs.map((run, at) => (
                <Run key={at} {...run} />
            ))}
        </AppText>
    ));

export default MarkedText;
