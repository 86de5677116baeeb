import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { styles } from '../../../styles/components/chat/attachments/DraftStageStyles';
import { describeFailure } from '../../../utils/failures';
import { displayFileName, getFileIcon } from '../../../utils/media/fileNames';
import { describeFile, formatDuration } from '../../../utils/media/mediaFormats';
import { toShownMedia } from '../../../utils/media/shownMedia';
import WholePicture from '../../pictures/WholePicture';
import AppText from '../../ui/AppText';
import Callout from '../../ui/Callout';
import Glyph from '../../ui/Glyph';
import Spinner from '../../ui/Spinner';
import WrittenText from '../../ui/WrittenText';
import VideoClip from '../media/VideoClip';

/** The picture that stands for a draft, if it has one yet. */
export const getDraftPicture = ({ kind, attachment, poster }) => {
    const file = kind === 'image' ? attachment?.file : poster;
    return file && toShownMedia({ file });
};

const FileFace = ({ file, attachment }) => {
    const { t } = useTranslation();
    const name = displayFileName(file.name);
    return (
        <View style={styles.file}>
            <View style={styles.fileIcon}>
                <Glyph name={getFileIcon(name)} size={48} color={colors.onPrimary} />
            </View>
            <WrittenText
                text={name}
                variant="subtitle"
                tone="inverse"
                isCentred
                numberOfLines={3}
            />
            <AppText variant="small" tone="inverseMuted" isCentred>
                {describeFile(t, name, file.size)}
            </AppText>
            {attachment?.kind === 'voice' && (
                <AppText variant="small" tone="inverse" isCentred>
                    {t('attachments.preview.playsInChat', {
                        duration: formatDuration(attachment.file.durationSec),
                    })}
                </AppText>
            )}
        </View>
    );
};

const Face = ({ draft }) => {
    const picture = getDraftPicture(draft);
    if (draft.attachment?.kind === 'video') {
        return (
            <VideoClip media={toShownMedia(draft.attachment)} fit="contain" style={styles.face} />
        );
    }
    if (!picture) return <FileFace file={draft.file} attachment={draft.attachment} />;
    return (
        <WholePicture
            media={picture}
            label={displayFileName(draft.file.name)}
            style={styles.face}
        />
    );
};

/** One draft, large, with how its preparation stands. */
const DraftStage = ({ draft }) => {
    const { t } = useTranslation();
    const { attachment, failure } = draft;
    return (
        <View style={styles.stage}>
            <Face draft={draft} />
            {failure && (
                <Callout look="error" text={describeFailure(t, failure)} style={styles.refusal} />
            )}
            {!attachment && !failure && (
                <View style={styles.progress}>
                    <Spinner color={colors.onPrimary} />
                    <AppText variant="label" tone="inverse">
                        {t('attachments.preview.preparing')}
                    </AppText>
                </View>
            )}
        </View>
    );
};

export default DraftStage;
