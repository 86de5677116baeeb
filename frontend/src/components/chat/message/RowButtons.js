import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { colors } from '../../../constants/theme';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { useSelectionFocus } from '../../../hooks/chat/useSelectionFocus';
import { selectIsSelecting } from '../../../store/room/selectionSlice';
import { styles } from '../../../styles/components/chat/message/MessageRowStyles';
import { styles as selectionStyles } from '../../../styles/components/chat/selection/SelectionBoxStyles';
import GlyphButton from '../../ui/buttons/GlyphButton';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';

/** The buttons beside a bubble. While messages are being selected, the row's checkbox is drawn there. */
const RowButtons = ({ row, isActive, onShowInChat, onOpenActions }) => {
    const { t } = useRowTranslation();
    const isSelecting = useSelector(selectIsSelecting);
    const actions = useSelectionFocus(
        (row.parts ?? [row]).map(({ id }) => id),
        !isSelecting
    );
    // Unseen and not gone, so that no row changes its height.
    const hidden = isSelecting && { 'aria-hidden': true, disabled: true };
    return (
        <View
            style={[
                styles.beside,
                row.isOwn && styles.ownLine,
                isSelecting && selectionStyles.displaced,
            ]}
        >
            {onShowInChat ? (
                <GlyphButton
                    icon="message-arrow-right-outline"
                    size={22}
                    color={colors.primary}
                    label={t('chat.showInChat')}
                    onPress={onShowInChat}
                    {...hidden}
                />
            ) : null}
            {/* Always there for keyboards and screen readers, and drawn when pointed at. */}
            <Tappable
                ref={actions}
                aria-label={t('chat.actions')}
                onPress={onOpenActions}
                style={styles.actions}
                {...hidden}
            >
                {isActive && <Glyph name="dots-horizontal" />}
            </Tappable>
        </View>
    );
};

export default RowButtons;
