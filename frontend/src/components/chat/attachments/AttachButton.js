import { memo, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MB, MEDIA_LIMITS } from '../../../../../common/limits';
import { MOST_AT_ONCE } from '../../../hooks/media/useAttachmentDrafts';
import { usePickerActions } from '../../../hooks/media/usePickerActions';
import { useNotices } from '../../../hooks/useNotices';
import { pickDocuments } from '../../../services/device/files/documentPicker';
import GlyphButton from '../../ui/buttons/GlyphButton';
import ActionSheet from '../../ui/overlays/ActionSheet';

import { AddAttachmentsContext } from './AttachmentTray';

/** Goes anywhere inside an AttachmentTray. */
const AttachButton = () => {
    const { t } = useTranslation();
    const { notifyFailure } = useNotices();
    const add = useContext(AddAttachmentsContext);
    const [isOpen, setOpen] = useState(false);
    const sources = usePickerActions({
        name: 'room',
        kinds: ['image', 'video'],
        limit: MOST_AT_ONCE,
        onPicked: add,
    });
    const chooseFiles = {
        icon: 'file-document-outline',
        label: t('attachments.file'),
        hint: t('attachments.fileHint', { maxMb: MEDIA_LIMITS.file.bytes / MB }),
        onPress: () =>
            pickDocuments().then(
                (files) => add(files.map((file) => ({ kind: 'file', file }))),
                notifyFailure
            ),
    };
    const open = () => {
        Keyboard.dismiss();
        setOpen(true);
    };

    return (
        <>
            <GlyphButton icon="paperclip" label={t('attachments.attach')} onPress={open} />
            {isOpen && (
                <ActionSheet
                    title={t('attachments.attach')}
                    actions={[...sources, chooseFiles]}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
};

// The composer renders on each keystroke.
export default memo(AttachButton);
