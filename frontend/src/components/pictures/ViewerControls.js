import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { SAVING, saveMedia } from '../../services/device/media/mediaSaving';
import { styles } from '../../styles/components/pictures/PictureViewerStyles';
import { describeFailure } from '../../utils/failures';
import { toNamedFile } from '../../utils/media/fileNames';
import AppText from '../ui/AppText';
import GlyphButton from '../ui/buttons/GlyphButton';
import Callout from '../ui/Callout';
import WrittenText from '../ui/WrittenText';

import PictureStepButtons from './PictureStepButtons';

const ViewerControls = ({ picture, index, total, actions, onStep, onClose }) => {
    const { t } = useTranslation();
    const { top, bottom } = useSafeAreaInsets();
    const isWide = useIsWide();
    const [saving, setSaving] = useState({});
    const failure = saving.url === picture.url && saving.failure;
    const hasFoot = Boolean(failure || picture.caption);

    const save = async () => {
        const { url } = picture;
        setSaving({ isBusy: true });
        await saveMedia(toNamedFile(picture)).then(
            () => setSaving({}),
            (error) => setSaving({ url, failure: error })
        );
    };

    return (
        <View style={styles.controls}>
            <View style={[styles.bar, { paddingTop: top }]}>
                <GlyphButton
                    icon="close"
                    label={t('common.close')}
                    color={colors.onPrimary}
                    onPress={onClose}
                />
                <AppText aria-live="polite" variant="strong" tone="inverse" style={styles.position}>
                    {total > 1 && t('pictures.position', { number: index + 1, total })}
                </AppText>
                {actions}
                <GlyphButton
                    icon={SAVING.icon}
                    label={t(SAVING.labelKey)}
                    color={colors.onPrimary}
                    disabled={saving.isBusy}
                    onPress={save}
                />
            </View>
            <View style={styles.middle}>
                <PictureStepButtons
                    index={index}
                    total={total}
                    onStep={onStep}
                    style={!isWide && [styles.underThumb, !hasFoot && { paddingBottom: bottom }]}
                />
            </View>
            {hasFoot && (
                <View style={[styles.foot, { paddingBottom: bottom }]}>
                    {failure ? (
                        <Callout
                            look="error"
                            text={describeFailure(t, failure)}
                            style={styles.note}
                        />
                    ) : (
                        <WrittenText
                            text={picture.caption}
                            tone="inverse"
                            numberOfLines={7}
                            style={styles.note}
                        />
                    )}
                </View>
            )}
        </View>
    );
};

export default ViewerControls;
