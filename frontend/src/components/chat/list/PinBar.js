import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { colors } from '../../../constants/theme';
import { useRoomActions } from '../../../hooks/chat/useRoomActions';
import { useIsKeyboardUp } from '../../../hooks/useIsKeyboardUp';
import { selectIsEditor } from '../../../store/account/accountSlice';
import { summariseQuote } from '../../../store/room/quoteSummary';
import { selectPins } from '../../../store/room/roomSelectors';
import { styles } from '../../../styles/components/chat/list/PinBarStyles';
import AppText from '../../ui/AppText';
import GlyphButton from '../../ui/buttons/GlyphButton';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';
import { QuotedPicture, QuotedWords } from '../message/MessageQuote';

/** Shows one pinned message, the latest at first. A tap jumps to it and shows the next older one. */
const PinBar = ({ onJump }) => {
    const { t } = useTranslation();
    const { setPinned } = useRoomActions();
    const isEditor = useSelector(selectIsEditor);
    // An editor must be able to unpin a blocked member's message, so theirs stays, without its text.
    const pins = useSelector(selectPins).filter(({ isBlocked }) => isEditor || !isBlocked);
    const [visitedSeq, setVisitedSeq] = useState(Infinity);
    const isKeyboardUp = useIsKeyboardUp();
    if (pins.length === 0 || isKeyboardUp) return null;

    const pin = pins.find(({ seq }) => seq < visitedSeq) ?? pins[0];
    const place = { number: pins.indexOf(pin) + 1, total: pins.length };
    const jump = () => {
        setVisitedSeq(pin.seq);
        onJump(pin.seq);
    };

    return (
        <View role="group" aria-label={t('chat.pins.title')} style={styles.bar}>
            <Tappable isRepeatable onPress={jump} style={styles.pin}>
                <Glyph name="pin" size={20} color={colors.primary} />
                <View style={styles.lines}>
                    <AppText variant="caption" tone="primary" numberOfLines={1}>
                        {t(pins.length > 1 ? 'chat.pins.oneOfSeveral' : 'chat.pins.only', place)}
                    </AppText>
                    <QuotedWords {...summariseQuote(t, pin)} style={styles.words} />
                </View>
                <QuotedPicture quote={pin} />
            </Tappable>
            {isEditor && (
                <GlyphButton
                    icon="pin-off-outline"
                    size={20}
                    label={t('chat.pins.unpin')}
                    onPress={() => setPinned(pin.id, false)}
                />
            )}
        </View>
    );
};

export default memo(PinBar);
