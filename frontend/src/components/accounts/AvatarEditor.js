import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { colors } from '../../constants/theme';
import { usePickerActions } from '../../hooks/media/usePickerActions';
import { useBusyAction } from '../../hooks/useBusyAction';
import { selectAccount } from '../../store/account/accountSlice';
import { replaceAvatar } from '../../store/account/accountThunks';
import { selectIsAvatarQueued } from '../../store/room/outbox/outboxSlice';
import { queueAvatar } from '../../store/room/outbox/outboxTask';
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
    const account = useSelector(selectAccount);
    const [isChoosing, setChoosing] = useState(false);
    const [isSaving, replaceWith] = useBusyAction(async (file) => {
        await dispatch(queueAvatar(file));
        if (!file) await dispatch(replaceAvatar(null));
    });
    const isBusy = useSelector(selectIsAvatarQueued) || isSaving;

    const sources = usePickerActions({
        name: 'avatar',
        onPicked: ([{ file }]) => replaceWith(file),
    });
    const removal = account?.avatarUrl && {
        icon: 'trash-can-outline',
        label: t('more.removePhoto'),
        isDestructive: true,
        onPress: () => replaceWith(null),
    };

    return (
        <>
            <Tappable
                aria-busy={isBusy}
                onPress={() => setChoosing(!isSaving)}
                style={styles.editor}
            >
                <View>
                    <PersonAvatar person={account} size={AVATAR_SIZE} />
                    <View aria-hidden style={styles.badge}>
                        {isBusy ? (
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
