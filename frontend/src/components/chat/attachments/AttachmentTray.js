import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { useAttachmentDrafts } from '../../../hooks/media/useAttachmentDrafts';
import { watchDroppedFiles } from '../../../services/device/files/droppedFiles';
import { styles } from '../../../styles/components/chat/attachments/AttachmentTrayStyles';
import AppText from '../../ui/AppText';
import Glyph from '../../ui/Glyph';

import AttachmentPreview from './AttachmentPreview';
import UnsentVideoTrimming from './UnsentVideoTrimming';

export const AddAttachmentsContext = createContext(null);

/** Takes what is picked, pasted or dropped anywhere in `children`, and previews it before sending. */
const AttachmentTray = ({ onSend, children }) => {
    const { t } = useTranslation();
    const isFocused = useIsFocused();
    const [isDraggedOver, setDraggedOver] = useState(false);
    const { add, ...tray } = useAttachmentDrafts(onSend);

    useEffect(() => {
        if (isFocused) return watchDroppedFiles({ onFiles: add, onDragChange: setDraggedOver });
    }, [isFocused, add]);

    return (
        <AddAttachmentsContext value={add}>
            <View style={styles.tray}>
                <UnsentVideoTrimming>{children}</UnsentVideoTrimming>
                {isDraggedOver && (
                    <View style={styles.dropZone}>
                        <Glyph name="tray-arrow-down" size={64} color={colors.primary} />
                        <AppText variant="title" tone="primary" isCentred>
                            {t('attachments.dropHere')}
                        </AppText>
                    </View>
                )}
            </View>
            {isFocused && tray.drafts.length > 0 && <AttachmentPreview {...tray} />}
        </AddAttachmentsContext>
    );
};

export default AttachmentTray;
