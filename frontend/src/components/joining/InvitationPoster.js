import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useForumName } from '../../hooks/joining/useForumName';
import { keepScreenAwake } from '../../services/device/screenWake';
import { POSTER_MARGINS, styles } from '../../styles/components/joining/InvitationStyles';
import { isolate } from '../../utils/text/bidi';
import AppText from '../ui/AppText';
import PillButton from '../ui/buttons/PillButton';
import OverlayCard from '../ui/overlays/OverlayCard';
import WrittenText from '../ui/WrittenText';

import QrCode from './QrCode';

/** An invitation as large as the screen allows, for a hall to scan or type. */
const InvitationPoster = ({ invitation: { url, code }, onClose }) => {
    const { t } = useTranslation();
    const { width, height } = useWindowDimensions();
    const { across, down, leastCode } = POSTER_MARGINS;
    useEffect(() => keepScreenAwake('invitation'), []);

    return (
        <OverlayCard
            label={t('joining.qrCode')}
            placement={styles.posterPlace}
            style={styles.poster}
            contentContainerStyle={styles.posterContent}
            onClose={onClose}
        >
            <WrittenText text={useForumName()} role="heading" variant="title" isCentred />
            <QrCode
                text={url}
                label={t('joining.scanToJoin')}
                size={Math.min(width - across, Math.max(height - down, leastCode))}
            />
            <AppText tone="muted" isCentred style={styles.posterText}>
                {t('joining.scanOrType', { address: isolate(url.split('/')[2]) })}
            </AppText>
            <AppText variant="title" direction="ltr" isCentred selectable>
                {code}
            </AppText>
            <PillButton look="plain" label={t('common.close')} onPress={onClose} />
        </OverlayCard>
    );
};

export default InvitationPoster;
