import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MB, MEDIA_LIMITS } from '../../../../../common/limits';
import { MOST_AT_ONCE } from '../../../hooks/useAttachmentDrafts';
import { useNotices } from '../../../hooks/useNotices';
import { usePickerActions } from '../../../hooks/usePickerActions';
import { pickDocuments } from '../../../services/device/documentPicker';
import ActionSheet from '../../ui/ActionSheet';
import GlyphButton from '../../ui/GlyphButton';

import { AddAttachmentsContext } from './AttachmentTray';

const AttachSheet = ({ onPicked, onClose }) => {
    const { t } = useTranslation();
    const { notifyFailure } = useNotices();
    const actions = usePickerActions({ kinds: ['image', 'video'], limit: MOST_AT_ONCE, onPicked });
    const chooseFiles = {
        icon: 'file-document-outline',
        label: t('attachments.file'),
        hint: t('attachments.fileHint', { maxMb: MEDIA_LIMITS.file.bytes / MB }),
        onPress: () =>
            pickDocuments().then(
                (files) => onPicked(files.map((file) => ({ kind: 'file', file }))),
                notifyFailure
            ),
    };
    return (
        <ActionSheet
            title={t('attachments.attach')}
            actions={[...actions, chooseFiles]}
            onClose={onClose}
        />
    );
};

/** Goes anywhere inside an AttachmentTray. */
const AttachButton = () => {
    const { t } = useTranslation();
    const add = useContext(AddAttachmentsContext);
    const [isOpen, setOpen] = useState(false);
    const open = () => {
        Keyboard.dismiss();
        setOpen(true);
    };
    return (
        <>
            <GlyphButton icon="paperclip" label={t('attachments.attach')} onPress={open} />
            {isOpen && <AttachSheet onPicked={add} onClose={() => setOpen(false)} />}
        </>
    );
};

export default AttachButton;
