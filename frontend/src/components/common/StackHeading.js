import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../constants/theme';
import { styles } from '../../styles/components/common/StackHeadingStyles';
import AppText from '../ui/AppText';
import GlyphButton from '../ui/buttons/GlyphButton';

import LightStatusBar from './LightStatusBar';

/** The navy bar of a pushed screen. A screen sets `title` and `headerRight` in its options. */
const StackHeading = ({ navigation, options, back }) => {
    const { t } = useTranslation();
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.heading, { paddingTop: top }]}>
            <LightStatusBar />
            <View style={styles.row}>
                {back && (
                    <GlyphButton
                        icon="arrow-left"
                        color={colors.onPrimary}
                        label={t('common.back')}
                        onPress={() => navigation.goBack()}
                    />
                )}
                <AppText
                    role="heading"
                    variant="subtitle"
                    tone="inverse"
                    numberOfLines={1}
                    style={styles.title}
                >
                    {options.title}
                </AppText>
                {options.headerRight?.()}
            </View>
        </View>
    );
};

export default StackHeading;
