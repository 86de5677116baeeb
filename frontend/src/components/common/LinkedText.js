import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { useNotices } from '../../hooks/useNotices';
import { getLinkProps } from '../../services/device/sharing/outsideLinks';
import { styles } from '../../styles/components/common/LinkedTextStyles';
import { splitIntoParts } from '../../utils/text/textParts';
import PhoneNumber from '../ui/PhoneNumber';
import WrittenText from '../ui/WrittenText';

const markMatches = (pieces) =>
    pieces.map(({ text, isMatch }, index) =>
        isMatch ? (
            <Text key={index} testID="match" style={styles.match}>
                {text}
            </Text>
        ) : (
            text
        )
    );

const Link = ({ href, onLongPress, ...rest }) => {
    const { t } = useTranslation();
    const { notify } = useNotices();
    const onFailure = () => notify(t('pictures.linkFailed'));
    return <Text {...getLinkProps(href, { onFailure, onLongPress })} {...rest} />;
};

/** WrittenText with tappable links, and the matches of a `highlight` query marked. */
const LinkedText = ({ text, highlight, hasLinks = true, onLinkLongPress, trailer, ...rest }) => {
    const parts = useMemo(
        () => splitIntoParts(text, { query: highlight, hasLinks }),
        [text, highlight, hasLinks]
    );
    const linkStyle = [styles.link, rest.tone === 'inverse' && styles.linkOnNavy];

    return (
        <WrittenText text={text} {...rest}>
            {parts.map(({ href, isPhoneNumber, pieces }, index) => {
                const Plain = isPhoneNumber ? PhoneNumber : Fragment;
                return href ? (
                    <Link key={index} href={href} onLongPress={onLinkLongPress} style={linkStyle}>
                        {markMatches(pieces)}
                    </Link>
                ) : (
                    <Plain key={index}>{markMatches(pieces)}</Plain>
                );
            })}
            {trailer}
        </WrittenText>
    );
};

export default LinkedText;
