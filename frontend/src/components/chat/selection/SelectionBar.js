import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { colors } from '../../../constants/theme';
import { useRoomActions } from '../../../hooks/chat/useRoomActions';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCopying } from '../../../hooks/useCopying';
import { watchModeKeys } from '../../../services/device/interaction/modeKeys';
import { selectIsEditor } from '../../../store/account/accountSlice';
import { selectionEnded, selectSelectedRows } from '../../../store/room/selectionSlice';
import { styles } from '../../../styles/components/chat/selection/SelectionBarStyles';
import { joinWords } from '../../../utils/chat/copying';
import { getSenderName } from '../../../utils/chat/roomLayout';
import AppText from '../../ui/AppText';
import GlyphButton from '../../ui/buttons/GlyphButton';
import ConfirmDialog from '../../ui/overlays/ConfirmDialog';

const listIds = (rows) => rows.map(({ id }) => id);

/** Counts the selected messages, and offers what can be done with them. Each action ends the selection. */
const SelectionBar = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const copyWords = useCopying();
    const actions = useRoomActions();
    const isEditor = useSelector(selectIsEditor);
    const rows = useSelector(selectSelectedRows);
    const [isAsking, setAsking] = useState(false);

    const end = useCallback(() => void dispatch(selectionEnded()), [dispatch]);
    useFocusEffect(useCallback(() => watchModeKeys(end), [end]));

    const count = t('chat.selection.count', { count: rows.length });
    useAnnouncement(count);

    const unsaved = rows.filter(({ saved }) => !saved);
    const saves = unsaved.length > 0;
    const words = joinWords(rows, (row) => getSenderName(t, row));
    const deletable = rows.filter(({ isOwn }) => isOwn || isEditor);
    const keptCount = rows.length - deletable.length;

    const save = () => {
        end();
        actions.setAllSaved(listIds(saves ? unsaved : rows), saves);
    };
    const copy = async () => {
        if (await copyWords(words)) end();
    };
    const remove = () => {
        end();
        listIds(deletable).forEach((id) => actions.remove(id));
    };

    return (
        <View role="group" aria-label={t('chat.selection.title')} style={styles.bar}>
            <GlyphButton icon="close" label={t('chat.selection.end')} onPress={end} />
            <AppText role="status" variant="subtitle" numberOfLines={2} style={styles.count}>
                {count}
            </AppText>
            {rows.length > 0 && (
                <GlyphButton
                    icon={saves ? 'bookmark-plus-outline' : 'bookmark-off-outline'}
                    color={colors.primary}
                    label={t(saves ? 'chat.save' : 'chat.unsave')}
                    onPress={save}
                />
            )}
            {words !== '' && (
                <GlyphButton
                    icon="content-copy"
                    color={colors.primary}
                    label={t('chat.copy')}
                    onPress={copy}
                />
            )}
            {deletable.length > 0 && (
                <GlyphButton
                    icon="trash-can-outline"
                    color={colors.error}
                    label={t('common.delete')}
                    onPress={() => setAsking(true)}
                />
            )}
            {isAsking && (
                <ConfirmDialog
                    isDestructive
                    title={t('chat.selection.deleteTitle', { count: deletable.length })}
                    text={[
                        t('chat.selection.deleteText'),
                        ...(keptCount > 0 ? [t('chat.selection.kept', { count: keptCount })] : []),
                    ].join('\n\n')}
                    confirmLabel={t('common.delete')}
                    onConfirm={remove}
                    onClose={() => setAsking(false)}
                />
            )}
        </View>
    );
};

export default SelectionBar;
