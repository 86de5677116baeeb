import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../../constants/theme';
import { useShownPictures } from '../../../hooks/news/useShownPictures';
import { styles } from '../../../styles/components/news/editor/DraftPictureStyles';
import Picture from '../../pictures/Picture';
import Glyph from '../../ui/Glyph';
import Spinner from '../../ui/Spinner';

const ICONS = { waiting: 'cloud-off-outline', failed: 'alert-circle' };

/** Fills its parent with a picture of a draft, and how its upload stands. */
const DraftPicture = ({ picture }) => {
    const { t } = useTranslation();
    const { status, progress } = picture;
    const [shown] = useShownPictures([picture]);
    const percent = Math.round(progress * 100);

    return (
        <>
            {shown && <Picture media={shown} style={StyleSheet.absoluteFill} />}
            {status === 'compressing' && <Spinner />}
            {ICONS[status] && (
                <View style={styles.veil}>
                    <Glyph name={ICONS[status]} color={colors.onPrimary} />
                </View>
            )}
            {status === 'uploading' && (
                <View style={styles.veil}>
                    <View
                        role="progressbar"
                        aria-label={t('news.status.uploading')}
                        aria-valuenow={percent}
                        aria-valuemin={0}
                        aria-valuemax={100}
                        style={styles.track}
                    >
                        <View style={[styles.fill, { width: `${percent}%` }]} />
                    </View>
                </View>
            )}
        </>
    );
};

export default DraftPicture;
