import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useForumName } from '../../hooks/joining/useForumName';
import { useCopying } from '../../hooks/useCopying';
import { useDates } from '../../hooks/useDates';
import { useNotices } from '../../hooks/useNotices';
import { useNow } from '../../hooks/useNow';
import { openShareSheet } from '../../services/device/sharing/linkSharing';
import { revokeInvitation } from '../../store/joining/invitationList';
import { styles } from '../../styles/components/joining/InvitationStyles';
import { isolate } from '../../utils/text/bidi';
import AppText from '../ui/AppText';
import GlyphButton from '../ui/buttons/GlyphButton';
import PillButton from '../ui/buttons/PillButton';
import ConfirmDialog from '../ui/overlays/ConfirmDialog';
import Panel from '../ui/Panel';

import InvitationPoster from './InvitationPoster';

const InvitationCard = ({ invitation }) => {
    const { id, code, url, uses, maxUses, expiresAt } = invitation;
    const { t } = useTranslation();
    const { dayAndTime } = useDates();
    const { attempt, notifyFailure } = useNotices();
    const copyLink = useCopying('news.linkCopied');
    const title = t('auth.invited', { name: isolate(useForumName()) });
    const [overlay, setOverlay] = useState(null);
    const close = () => setOverlay(null);

    const isExpired = Date.parse(expiresAt) <= useNow();
    const ending = uses === maxUses ? 'usedUp' : isExpired && 'expired';
    const action = (icon, label, onPress) => (
        <PillButton look="outlined" style={styles.button} {...{ icon, label, onPress }} />
    );

    return (
        <Panel isPadded role="group" aria-label={code}>
            <View style={styles.top}>
                <View style={styles.facts}>
                    <AppText variant="strong" direction="ltr" selectable>
                        {code}
                    </AppText>
                    <AppText variant="small" tone="muted">
                        {t(maxUses ? 'joining.usesOf' : 'joining.uses', { uses, maxUses })}
                    </AppText>
                    {ending ? (
                        <AppText variant="label" tone="error">
                            {t(`joining.${ending}`)}
                        </AppText>
                    ) : (
                        <AppText variant="small" tone="muted">
                            {expiresAt
                                ? t('joining.expires', { when: dayAndTime(expiresAt) })
                                : t('joining.noExpiry')}
                        </AppText>
                    )}
                </View>
                <GlyphButton
                    icon="delete-outline"
                    label={t('joining.revokeCode', { code })}
                    onPress={() => setOverlay('revoke')}
                />
            </View>
            {!ending && (
                <View style={styles.buttons}>
                    {action('qrcode', t('joining.qrCode'), () => setOverlay('poster'))}
                    {action('link-variant', t('news.copyLink'), () => copyLink(url))}
                    {openShareSheet &&
                        action('share-variant-outline', t('news.shareLink'), () =>
                            openShareSheet({ title, url }).catch(notifyFailure)
                        )}
                </View>
            )}
            {overlay === 'poster' && !ending && (
                <InvitationPoster invitation={invitation} onClose={close} />
            )}
            {overlay === 'revoke' && (
                <ConfirmDialog
                    title={t('joining.revokeQuestion')}
                    text={t('joining.revokeEffect')}
                    confirmLabel={t('joining.revoke')}
                    isDestructive
                    onConfirm={() => attempt(revokeInvitation(id))}
                    onClose={close}
                />
            )}
        </Panel>
    );
};

export default InvitationCard;
