import { View } from 'react-native';

import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { useFileAction } from '../../../hooks/media/useFileAction';
import { openFile } from '../../../services/device/files/fileOpening';
import { SAVING, saveMedia } from '../../../services/device/media/mediaSaving';
import { styles } from '../../../styles/components/chat/media/FileCardStyles';
import { getInks } from '../../../styles/components/chat/media/MessageMediaStyles';
import { displayFileName, getFileIcon } from '../../../utils/media/fileNames';
import { describeFile } from '../../../utils/media/mediaFormats';
import LinkedText from '../../common/LinkedText';
import AppText from '../../ui/AppText';
import GlyphButton from '../../ui/buttons/GlyphButton';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';

import ProgressRing from './ProgressRing';

/** `children` take the place of the save button. */
const FileCard = ({ media, isOwn, highlight, onLongPress, style, children }) => {
    const { t } = useRowTranslation();
    const name = displayFileName(media.fileName);
    const { isBusy, run } = useFileAction({ url: media.url, fileName: name });
    const details = describeFile(t, name, media.fileSize);
    const inks = getInks(isOwn);

    return (
        <View style={[styles.card, style]}>
            <Tappable
                aria-label={t('attachments.openFile', { name, details })}
                aria-busy={isBusy}
                onPress={() => run(openFile)}
                onLongPress={onLongPress}
                style={styles.opener}
            >
                <View style={[styles.icon, { backgroundColor: inks.strong }]}>
                    <Glyph name={getFileIcon(name)} color={inks.onStrong} />
                    {isBusy && <ProgressRing color={inks.onStrong} />}
                </View>
                <View style={styles.texts}>
                    <LinkedText
                        highlight={highlight}
                        hasLinks={false}
                        text={name}
                        variant="label"
                        numberOfLines={highlight ? undefined : 2}
                        tone={isOwn ? 'inverse' : 'normal'}
                        style={styles.name}
                    />
                    <AppText variant="caption" style={{ color: inks.muted }}>
                        {details}
                    </AppText>
                </View>
            </Tappable>
            {children || (
                <GlyphButton
                    icon={SAVING.icon}
                    size={22}
                    color={inks.strong}
                    label={t(SAVING.labelKey)}
                    onPress={() => run(saveMedia)}
                    onLongPress={onLongPress}
                />
            )}
        </View>
    );
};

export default FileCard;
