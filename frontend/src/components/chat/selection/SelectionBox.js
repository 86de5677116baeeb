import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { quoteMessage } from '../../../../../common/messageWords';
import { colors } from '../../../constants/theme';
import { useSelectionFocus } from '../../../hooks/chat/useSelectionFocus';
import { summariseQuote } from '../../../store/room/quoteSummary';
import {
    canBeSelected,
    messagesDeselected,
    messagesSelected,
    selectIsSelected,
    selectIsSelecting,
} from '../../../store/room/selectionSlice';
import { styles } from '../../../styles/components/chat/selection/SelectionBoxStyles';
import { getSenderName } from '../../../utils/chat/roomLayout';
import { isolate } from '../../../utils/text/bidi';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';

const Checkbox = ({ ref, messages, ids, label, isOverPicture }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const count = useSelector((state) => ids.filter((id) => selectIsSelected(state, id)).length);
    const isWhole = count === ids.length;
    const partIcon = count > 0 ? 'minus-circle' : 'checkbox-blank-circle-outline';
    const [row] = messages;
    const isAlbum = messages.length > 1;
    const beside = row.isOwn ? styles.besideOwnAlbum : styles.besideAlbum;
    const name = getSenderName(t, row);
    const words = isAlbum ? t('chat.album.name') : summariseQuote(t, quoteMessage(row)).words;
    return (
        <>
            {count > 0 && !isOverPicture && <View style={styles.tint} />}
            <Tappable
                ref={ref}
                isRepeatable
                role="checkbox"
                aria-checked={isWhole || (count > 0 && 'mixed')}
                aria-label={label ?? `${isolate(name)}: ${isolate(words)}`}
                onPress={() => dispatch((isWhole ? messagesDeselected : messagesSelected)(ids))}
                style={[
                    styles.box,
                    isOverPicture ? styles.pictureBox : row.isOwn && styles.ownBox,
                    isAlbum ? beside : styles.across,
                ]}
            >
                <Glyph
                    name={isWhole ? 'check-circle' : partIcon}
                    color={count > 0 ? colors.primary : colors.textMuted}
                    style={isOverPicture && styles.disc}
                />
            </Tappable>
        </>
    );
};

/** While messages are being selected, it makes a row that shows `messages` one checkbox. */
const SelectionBox = ({ messages, ...rest }) => {
    const isSelecting = useSelector(selectIsSelecting);
    const ids = messages.filter(canBeSelected).map(({ id }) => id);
    const box = useSelectionFocus(ids, isSelecting);
    return (
        isSelecting &&
        ids.length > 0 && <Checkbox ref={box} messages={messages} ids={ids} {...rest} />
    );
};

export default SelectionBox;
