import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { useBlocking } from '../../../hooks/chat/useBlocking';
import { useRoomActions } from '../../../hooks/chat/useRoomActions';
import { selectRowById } from '../../../store/room/roomSelectors';
import { styles } from '../../../styles/components/chat/albums/AlbumStyles';
import { isolate } from '../../../utils/text/bidi';
import Tappable from '../../ui/buttons/Tappable';
import BottomSheet from '../../ui/overlays/BottomSheet';
import ConfirmDialog from '../../ui/overlays/ConfirmDialog';
import { Thumbnail } from '../albums/MediaTile';

import MessageMenu from './MessageMenu';
import ReportSheet from './ReportSheet';

/** Asks which message of an album an action is for. */
const PartChooser = ({ parts, onChoose, onClose }) => {
    const { t } = useTranslation();
    return (
        <BottomSheet title={t('chat.album.choose')} onClose={onClose}>
            <View style={styles.choices}>
                {parts.map((part, index) => (
                    <Tappable
                        key={part.key}
                        aria-label={t(`chat.album.${part.type}`, {
                            number: index + 1,
                            total: parts.length,
                        })}
                        onPress={() => onChoose(part)}
                        style={styles.choice}
                    >
                        <View style={[styles.tile, styles.square]}>
                            <Thumbnail row={part} />
                        </View>
                    </Tappable>
                ))}
            </View>
        </BottomSheet>
    );
};

/** A message's menu and the questions that follow from it. `ref.current.open(row)` opens it. */
const MessageSheets = ({ ref, onReply, onEdit, onSelect }) => {
    const { t } = useTranslation();
    const { remove, closePoll } = useRoomActions();
    const { block } = useBlocking();
    const [sheet, setSheet] = useState(null);
    const row = useSelector((state) => sheet && (selectRowById(state, sheet.row.id) ?? sheet.row));
    const close = () => setSheet(null);

    useImperativeHandle(ref, () => ({
        open: (chosen) => {
            Keyboard.dismiss();
            setSheet({ row: chosen, step: chosen.parts ? 'choose' : 'menu' });
        },
    }));

    switch (sheet?.step) {
        case 'choose':
            return (
                <PartChooser
                    parts={sheet.row.parts}
                    onChoose={(part) => setSheet({ row: part, step: 'menu' })}
                    onClose={close}
                />
            );
        case 'menu':
            return (
                <MessageMenu
                    row={row}
                    onReply={onReply}
                    onEdit={onEdit}
                    onSelect={onSelect}
                    onAsk={(step) => setSheet({ row, step })}
                    onClose={close}
                />
            );
        case 'report':
            return <ReportSheet message={row} onClose={close} />;
        case 'block':
            return (
                <ConfirmDialog
                    title={t('chat.blockTitle', { name: isolate(sheet.row.sender.displayName) })}
                    text={`${t('chat.blockText')}\n\n${t('safety.reportFirst')}`}
                    confirmLabel={t('chat.block')}
                    isDestructive
                    onConfirm={() => block(sheet.row.sender)}
                    onClose={close}
                />
            );
        case 'closePoll':
            return (
                <ConfirmDialog
                    title={t('chat.poll.closeTitle')}
                    text={t('chat.poll.closeText')}
                    confirmLabel={t('chat.poll.close')}
                    onConfirm={() => closePoll(row.id)}
                    onClose={close}
                />
            );
        case 'delete':
            return (
                <ConfirmDialog
                    title={t('chat.deleteTitle')}
                    text={t('chat.deleteText')}
                    confirmLabel={t('common.delete')}
                    isDestructive
                    onConfirm={() => remove(row.id)}
                    onClose={close}
                />
            );
        default:
            return null;
    }
};

export default MessageSheets;
