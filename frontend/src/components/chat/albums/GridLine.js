import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { colors } from '../../../constants/theme';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { selectIsSelecting } from '../../../store/room/selectionSlice';
import { styles } from '../../../styles/components/chat/albums/AlbumStyles';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';
import MessagePress from '../message/MessagePress';
import SelectionBox from '../selection/SelectionBox';

import MediaTile from './MediaTile';

const Cell = ({ row, handlers }) => {
    const { t } = useRowTranslation();
    const isSelecting = useSelector(selectIsSelecting);
    const tile = (
        <MediaTile row={row} onOpenActions={handlers.openActions} style={styles.square}>
            <SelectionBox messages={[row]} isOverPicture />
            {row.seq && !isSelecting && (
                <Tappable
                    aria-label={t('chat.showInChat')}
                    onPress={() => handlers.jumpTo(row.seq)}
                    style={styles.showInChat}
                >
                    <View style={styles.disc}>
                        <Glyph
                            name="message-arrow-right-outline"
                            size={16}
                            color={colors.onPrimary}
                        />
                    </View>
                </Tappable>
            )}
        </MediaTile>
    );
    return (
        <View style={styles.cell}>
            <MessagePress onLongPress={() => handlers.openActions(row)}>{() => tile}</MessagePress>
        </View>
    );
};

/** A line of the Images or Video filter's grid. */
const GridLine = ({ row: { parts, isBeforeStart }, handlers }) => (
    <View style={[styles.line, isBeforeStart && styles.lineBeforeStart]}>
        {parts.map((part) => (
            <Cell key={part.key} row={part} handlers={handlers} />
        ))}
    </View>
);

export default memo(GridLine);
