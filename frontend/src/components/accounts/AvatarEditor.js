import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { colors } from '../../constants/theme';
import { usePickerActions } from '../../hooks/media/usePickerActions';
import { useNotices } from '../../hooks/useNotices';
import { uploadAttachment } from '../../services/api/mediaService';
import { forgetCachedMedia } from '../../services/device/media/mediaCache';
import { compressPicture } from '../../services/pictureCompression';
import { selectAccount } from '../../store/account/accountSlice';
import { sendProfile } from '../../store/account/accountThunks';
import { AVATAR_SIZE, styles } from '../../styles/components/accounts/AvatarEditorStyles';
import AppText from '../ui/AppText';
import Tappable from '../ui/buttons/Tappable';
import Glyph from '../ui/Glyph';
import ActionSheet from '../ui/overlays/ActionSheet';
import Spinner from '../ui/Spinner';

import PersonAvatar from './PersonAvatar';

const AvatarEditor = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { notify, notifyFailure } = useNotices();
    const account = useSelector(selectAccount);
    const [isChoosing, setChoosing] = useState(false);
    const [isSaving, setSaving] = useState(false);
    const oldUrl = account?.avatarUrl;

    const replaceWith = async (file) => {
        setSaving(true);
        try {
            const avatarUrl = file && (await uploadAttachment(await compressPicture(file))).url;
            await dispatch(sendProfile({ avatarUrl }));
            if (oldUrl) forgetCachedMedia([oldUrl]);
            notify(t('more.photoChanged'));
        } catch (failure) {
            notifyFailure(failure);
        }
        setSaving(false);
    };

    const sources = usePickerActions({
        name: 'avatar',
        onPicked: ([{ file }]) => replaceWith(file),
    });
    const removal = oldUrl && {
        icon: 'trash-can-outline',
        label: t('more.removePhoto'),
        isDestructive: true,
        onPress: () => replaceWith(null),
    };

    return (
        <>
            <Tappable
                aria-label={t('more.changePhoto')}
                aria-busy={isSaving}
                onPress={() => setChoosing(!isSaving)}
                style={styles.editor}
            >
                <View>
                    <PersonAvatar person={account} size={AVATAR_SIZE} />
                    <View style={styles.badge}>
                        {isSaving ? (
                            <Spinner color={colors.onPrimary} />
                        ) : (
                            <Glyph name="camera" size={16} color={colors.onPrimary} />
                        )}
                    </View>
                </View>
                <AppText variant="label" tone="primary">
                    {t('more.changePhoto')}
                </AppText>
            </Tappable>
            {isChoosing && (
                <ActionSheet
                    title={t('more.changePhoto')}
                    actions={[...sources, removal]}
                    onClose={() => setChoosing(false)}
                />
            )}
        </>
    );
};

export default AvatarEditor;
