import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInstallWay } from '../../hooks/joining/useInstallWay';
import { useCopying } from '../../hooks/useCopying';
import { useNotices } from '../../hooks/useNotices';
import { showInstallPrompt } from '../../services/device/installing/installing';
import { SERVER_URL } from '../../services/device/serverAddress';
import { styles } from '../../styles/components/joining/InstallStyles';
import AppText from '../ui/AppText';
import MenuRow from '../ui/buttons/MenuRow';
import PillButton from '../ui/buttons/PillButton';
import BottomSheet from '../ui/overlays/BottomSheet';

const InstallSteps = ({ way, onClose }) => {
    const { t } = useTranslation();
    const copyLink = useCopying('news.linkCopied');
    const steps = t(`joining.install.steps.${way}`).split('\n');
    return (
        <BottomSheet title={t('joining.install.title')} onClose={onClose}>
            <View style={styles.steps}>
                {steps.map((step, index) => (
                    <View key={step} style={styles.step}>
                        <AppText variant="strong" tone="primary">
                            {index + 1}
                        </AppText>
                        <AppText style={styles.fill}>{step}</AppText>
                    </View>
                ))}
                {way === 'inApp' && (
                    <PillButton
                        look="outlined"
                        icon="link-variant"
                        label={t('news.copyLink')}
                        onPress={() => copyLink(SERVER_URL)}
                    />
                )}
            </View>
        </BottomSheet>
    );
};

/** Opens the browser's own prompt, or else the steps. It is absent once the app is installed. */
const InstallRow = (row) => {
    const { t } = useTranslation();
    const { notifyFailure } = useNotices();
    const way = useInstallWay();
    const [shownWay, setShownWay] = useState(null);
    if (!way) return null;
    const install = () =>
        way === 'prompt' ? showInstallPrompt().catch(notifyFailure) : setShownWay(way);
    return (
        <>
            <MenuRow
                icon="cellphone-arrow-down"
                label={t('joining.install.title')}
                onPress={install}
                {...row}
            />
            {shownWay && <InstallSteps way={shownWay} onClose={() => setShownWay(null)} />}
        </>
    );
};

export default InstallRow;
