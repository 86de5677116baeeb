import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useInstallWay } from '../../hooks/joining/useInstallWay';
import { offerSettled, selectIsOfferSettled } from '../../store/joining/joiningSlice';
import { styles } from '../../styles/components/joining/InstallStyles';
import GlyphButton from '../ui/buttons/GlyphButton';

import InstallRow from './InstallRow';

const OFFER = 'install';

/** A strip that offers to install the web app, where that is known to work, until it is closed. */
const InstallOffer = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const way = useInstallWay();
    const isSettled = useSelector((state) => selectIsOfferSettled(state, OFFER));
    const isDue = Boolean(way) && way !== 'menu' && !isSettled;

    // A browser makes its offer when it likes, and the strip must not push the page under a finger.
    const isInView = useIsFocused();
    const [hasPlace, setHasPlace] = useState(isDue);
    if (isDue && !hasPlace && !isInView) setHasPlace(true);

    if (!isDue || !hasPlace) return null;
    return (
        <View style={styles.offer}>
            <View style={styles.fill}>
                <InstallRow hint={t(`joining.install.${way === 'inApp' ? 'whyLeave' : 'why'}`)} />
            </View>
            <GlyphButton
                icon="close"
                label={t('joining.install.dismiss')}
                onPress={() => dispatch(offerSettled(OFFER))}
            />
        </View>
    );
};

export default InstallOffer;
