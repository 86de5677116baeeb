import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { useNotices } from '../../hooks/useNotices';
import { getLinkProps } from '../../services/device/sharing/outsideLinks';
import { styles } from '../../styles/components/common/LinkedTextStyles';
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

const Link = ({ href, onLongPress, ...rest }) => {
    const { t } = useTranslation();
    const { notify } = useNotices();
    const onFailure = () => notify(t('pictures.linkFailed'));
    return <Text {...getLinkProps(href, { onFailure, onLongPress })} {...rest} />;
};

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
    const isOnNavy = rest.tone === 'inverse';
    const linkStyle = [styles.link, isOnNavy && styles.linkOnNavy];

    return (
        <WrittenText text={text} direction={findWordsDirection(text, mentioned)} {...rest}>
            {parts.map(({ href, isPhoneNumber, pieces }, index) => {
                const Plain = isPhoneNumber ? PhoneNumber : Fragment;
                return href ? (
                    <Link key={index} href={href} onLongPress={onLinkLongPress} style={linkStyle}>
                        {markPieces(pieces, isOnNavy)}
                    </Link>
                ) : (
                    <Plain key={index}>{markPieces(pieces, isOnNavy)}</Plain>
                );
            })}
            {trailer}
        </WrittenText>
    );
};

export default LinkedText;
