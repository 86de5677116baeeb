import { useContext } from 'react';
import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { styles } from '../../../styles/components/chat/albums/AlbumStyles';
import { styles as shared } from '../../../styles/components/chat/media/MessageMediaStyles';
import { formatDuration } from '../../../utils/media/mediaFormats';
import { getShownMedia } from '../../../utils/media/shownMedia';
import Picture from '../../pictures/Picture';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';
import { OpenMediaContext } from '../media/mediaContexts';
import { CancelUploadButton } from '../media/TransferButton';

/** A photo's preview or a video's poster, which fills its parent. */
export const Thumbnail = ({ row }) => {
    const media = getShownMedia(row);
    const poster = media.previewUrl && { url: media.previewUrl, placeholder: media.placeholder };
    const shown = row.type === 'image' ? media : poster;
    return shown ? <Picture media={shown} style={shared.cover} /> : null;
};

const listMarks = (t, { reactions, pinnedAt, saved, localStatus }) =>
    [
        ...reactions.map(({ emoji, count }) => ({
            text: `${emoji}${count}`,
            label: t('chat.reactionCount', { emoji, count }),
        })),
        pinnedAt && { icon: 'pin', label: t('chat.pins.mark') },
        saved && { icon: 'bookmark', label: t('chat.savedMark') },
        localStatus === 'failed' && { icon: 'alert-circle', label: t('chat.status.failed') },
    ].filter(Boolean);

const Marks = ({ marks }) => {
    const label = marks.flatMap((mark) => mark.label ?? []).join(', ');
    const access = label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true };
    return (
        <View {...access} style={styles.marks}>
            {marks.map(({ icon, text }) =>
                icon ? (
                    <Glyph key={icon} name={icon} size={14} color={colors.onPrimary} />
                ) : (
                    <AppText key={text} variant="caption" tone="inverse" direction="ltr">
                        {text}
                    </AppText>
                )
            )}
        </View>
    );
};

/** One message of a mosaic or a grid. `number` is that of its caption, or 0. */
const MediaTile = ({ row, number, onOpenActions, style, children }) => {
    const { t } = useRowTranslation();
    const openMedia = useContext(OpenMediaContext);
    const duration = row.type === 'video' && formatDuration(getShownMedia(row).durationSec ?? 0);
    const marks = [
        ...(number ? [{ text: String(number), label: t('chat.album.caption', { number }) }] : []),
        ...(duration ? [{ icon: 'play' }, { text: duration }] : []),
        ...listMarks(t, row),
    ];
    const openActions = () => onOpenActions(row);

    return (
        <View style={[styles.tile, style]}>
            <Tappable
                aria-label={
                    duration
                        ? t('attachments.video.play', { duration })
                        : t('attachments.openPhoto')
                }
                onPress={() => openMedia(row.key)}
                onLongPress={openActions}
                // It follows the row's own handler, so this message's menu is the one that opens.
                onContextMenu={openActions}
                style={shared.cover}
            >
                <Thumbnail row={row} />
            </Tappable>
            {marks.length > 0 && <Marks marks={marks} />}
            {row.localStatus === 'pending' && (
                <CancelUploadButton
                    clientId={row.clientId}
                    isPreparing={row.attachment?.needsPreparing}
                    color={colors.onPrimary}
                    backgroundColor={colors.scrim}
                    style={styles.cancel}
                />
            )}
            {children}
        </View>
    );
};

export default MediaTile;
