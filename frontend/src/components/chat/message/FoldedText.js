import { useMemo, useState } from 'react';

import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { styles } from '../../../styles/components/chat/message/MessageBubbleStyles';
import { findOpening, squeezeBlankLines } from '../../../utils/text/excerpt';
import Passages from '../../common/Passages';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';

const FoldButton = ({ isOpen, isOnNavy, style, onPress }) => (
    <Tappable aria-expanded={isOpen} onPress={onPress} style={[styles.foldButton, style]}>
        <AppText variant="strong" tone={isOnNavy ? 'inverse' : 'primary'}>
            {useRowTranslation().t(isOpen ? 'chat.showLess' : 'chat.readMore')}
        </AppText>
    </Tappable>
);

/** Passages that show only their opening when long, until "Read more". */
const FoldedText = ({ text, hasLinks = true, onToggle, ...rest }) => {
    // The text and not a flag, since a phone's list gives this component to other messages.
    const [openText, setOpenText] = useState(null);
    const fold = useMemo(() => findOpening(text), [text]);
    if (!fold) return <Passages text={text} hasLinks={hasLinks} {...rest} />;

    const isOpen = openText === text;
    const toggle = () => {
        setOpenText(isOpen ? null : text);
        onToggle?.();
    };
    return (
        <>
            <Passages
                text={isOpen ? squeezeBlankLines(text) : fold.opening}
                // Half a link would lead elsewhere.
                hasLinks={hasLinks && (isOpen || !fold.cutsWord)}
                {...rest}
            />
            <FoldButton
                isOpen={isOpen}
                isOnNavy={rest.tone === 'inverse'}
                style={rest.style}
                onPress={toggle}
            />
        </>
    );
};

export default FoldedText;
