import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { useForumLink } from '../../hooks/useForumLink';
import { useNotices } from '../../hooks/useNotices';
import { SERVER_URL } from '../../services/device/serverAddress';
import { getLinkProps } from '../../services/device/sharing/outsideLinks';
import { styles } from '../../styles/components/common/LinkedTextStyles';
import { readForumLink } from '../../utils/text/forumLinks';
import { findWordsDirection, splitIntoParts } from '../../utils/text/textParts';
import PhoneNumber from '../ui/PhoneNumber';
import WrittenText from '../ui/WrittenText';

const markPieces = (pieces, isOnNavy) =>
    pieces.map(({ text, isMatch, person }, index) => {
        if (!isMatch && !person) return text;
        const style = isMatch ? styles.match : [styles.mention, isOnNavy && styles.linkOnNavy];
        return (
            <Text key={index} testID={isMatch ? 'match' : 'mention'} style={style}>
                {text}
            </Text>
        );
    });

const OutsideLink = ({ href, direction, onLongPress, style, children }) => {
    const { t } = useTranslation();
    const { notify } = useNotices();
    const onFailure = () => notify(t('pictures.linkFailed'));
    return (
        <Text
            {...getLinkProps(href, { direction, onFailure, onLongPress })}
            style={[styles.link, style]}
        >
            {children}
        </Text>
    );
};

const ForumLink = ({ link, direction = 'ltr', onLongPress, style, children }) => (
    <Text
        {...useForumLink(link)}
        dir={direction}
        onLongPress={onLongPress}
        style={[styles.link, style]}
    >
        {children}
    </Text>
);

/** Inside a text, opens `href`: in the app if it is ours. An address runs left to right, and a name in its `direction`. */
export const Link = (props) => {
    const link = readForumLink(props.href, SERVER_URL);
    return link ? <ForumLink link={link} {...props} /> : <OutsideLink {...props} />;
};

/** What `splitIntoParts` gave, as the children of a text. */
export const renderParts = (parts, { isOnNavy, onLinkLongPress } = {}) =>
    parts.map(({ href, isPhoneNumber, pieces }, index) => {
        const Plain = isPhoneNumber ? PhoneNumber : Fragment;
        const style = isOnNavy && styles.linkOnNavy;
        return href ? (
            <Link key={index} href={href} onLongPress={onLinkLongPress} style={style}>
                {markPieces(pieces, isOnNavy)}
            </Link>
        ) : (
            <Plain key={index}>{markPieces(pieces, isOnNavy)}</Plain>
        );
    });

/** WrittenText with tappable links, and the matches of a `highlight` query and the `mentioned` marked. */
const LinkedText = ({
    text,
    highlight,
    mentioned,
    hasLinks = true,
    onLinkLongPress,
    trailer,
    ...rest
}) => {
    const parts = useMemo(
        () => splitIntoParts(text, { query: highlight, hasLinks, mentioned }),
        [text, highlight, hasLinks, mentioned]
    );

    return (
        <WrittenText text={text} direction={findWordsDirection(text, mentioned)} {...rest}>
            {renderParts(parts, { isOnNavy: rest.tone === 'inverse', onLinkLongPress })}
            {trailer}
        </WrittenText>
    );
};

export default LinkedText;
