import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { colors } from '../../../constants/theme';
import { styles } from '../../../styles/components/chat/attachments/DraftStripStyles';
import { getFileIcon } from '../../../utils/media/fileNames';
import Picture from '../../pictures/Picture';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';

import { getDraftPicture } from './DraftStage';

const findBadge = ({ failure, caption, kind }) => {
    if (failure) return 'alert-circle';
    if (caption.trim()) return 'text';
    return kind === 'video' && 'video';
};

const Thumbnail = ({ draft, isShown, ...rest }) => {
    const picture = getDraftPicture(draft);
    const badge = findBadge(draft);
    return (
        <Tappable aria-current={isShown} style={[styles.tile, isShown && styles.shown]} {...rest}>
            {picture ? (
                <Picture media={picture} style={styles.picture} />
            ) : (
                <Glyph name={getFileIcon(draft.file.name)} color={colors.onPrimary} />
            )}
            {badge && (
                <View style={[styles.badge, draft.failure && styles.refused]}>
                    <Glyph name={badge} size={14} color={colors.onPrimary} />
                </View>
            )}
        </Tappable>
    );
};

const DraftStrip = ({ drafts, shownId, onShow }) => {
    const { t } = useTranslation();
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={styles.tiles}
        >
            {drafts.map((draft, index) => (
                <Thumbnail
                    key={draft.id}
                    draft={draft}
                    isShown={draft.id === shownId}
                    aria-label={t('attachments.preview.item', {
                        position: index + 1,
                        total: drafts.length,
                    })}
                    onPress={() => onShow(draft.id)}
                />
            ))}
        </ScrollView>
    );
};

export default DraftStrip;
