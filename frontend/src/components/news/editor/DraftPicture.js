import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { colors } from '../../../constants/theme';
import { openKeptFile } from '../../../services/device/storage/keptFiles';
import { selectAccountId } from '../../../store/account/accountSlice';
import { styles } from '../../../styles/components/news/editor/DraftPictureStyles';
import Picture from '../../pictures/Picture';
import Glyph from '../../ui/Glyph';
import Spinner from '../../ui/Spinner';

const ICONS = { waiting: 'cloud-off-outline', failed: 'alert-circle' };

/** The `uri` of a kept file, or null until it is open or if it is gone. */
const useKeptFile = (kept) => {
    const accountId = useSelector(selectAccountId);
    const [opened, setOpened] = useState(null);
    const id = kept?.id;
    const mimeType = kept?.mimeType;

    useEffect(() => {
        if (!id) return;
        // Whoever sends the file reports that it is gone.
        openKeptFile(accountId, { id, mimeType }).then(
            ({ uri }) => setOpened({ id, uri }),
            () => {}
        );
    }, [accountId, id, mimeType]);

    return opened && opened.id === id ? opened.uri : null;
};

/** Fills its parent with a picture of a draft, and how its upload stands. */
const DraftPicture = ({ picture: { kept, media, status, progress }, fit }) => {
    const { t } = useTranslation();
    const uri = useKeptFile(kept);
    // The copy here shows at once and offline. It has no size if only the server can read it.
    const shown = kept?.width ? uri && { url: uri } : media;
    const percent = Math.round(progress * 100);

    return (
        <>
            {shown && <Picture media={shown} fit={fit} style={StyleSheet.absoluteFill} />}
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
