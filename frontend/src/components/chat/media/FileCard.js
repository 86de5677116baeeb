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
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';

import TransferButton from './TransferButton';

/** `children` take the place of the save button. */
const FileCard = ({ media, isOwn, highlight, onLongPress, style, children }) => {
    const { t } = useRowTranslation();
    const name = displayFileName(media.fileName);
    const { isBusy, progress, run, cancel } = useFileAction({ url: media.url, fileName: name });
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
                        {isBusy
                            ? t('attachments.downloaded', { percent: Math.round(progress * 100) })
                            : details}
                    </AppText>
                </View>
            </Tappable>
            {children || (
                <TransferButton
                    icon={isBusy ? 'close' : SAVING.icon}
                    size={22}
                    progress={progress}
                    progressLabel={t('attachments.downloading')}
                    color={inks.strong}
                    label={t(isBusy ? 'attachments.cancelDownload' : SAVING.labelKey)}
                    onPress={isBusy ? cancel : () => run(saveMedia)}
                    onLongPress={onLongPress}
                />
            )}
        </View>
    );
};

export default FileCard;
