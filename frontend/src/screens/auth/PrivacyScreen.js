import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import LanguageSwitch from '../../components/accounts/LanguageSwitch';
import LeaveLinkButton from '../../components/accounts/LeaveLinkButton';
import ForumContact from '../../components/common/ForumContact';
import ScrollPage from '../../components/common/ScrollPage';
import AppText from '../../components/ui/AppText';
import Panel from '../../components/ui/Panel';
import { useFreshForum } from '../../hooks/useFreshForum';
import ar from '../../locales/ar/privacy';
import en from '../../locales/en/privacy';
import { selectAccountId } from '../../store/account/accountSlice';
import { styles } from '../../styles/screens/auth/PrivacyScreenStyles';

// Not among the interface's texts, so that only those who open it download it.
const NOTICES = { ar, en };

const PrivacyScreen = ({ navigation }) => {
    const { i18n } = useTranslation();
    const isVisitor = !useSelector(selectAccountId);
    useFreshForum();

    return (
        <ScrollPage>
            {isVisitor && (
                <View style={styles.languages}>
                    <LanguageSwitch />
                </View>
            )}
            <Panel isPadded>
                {NOTICES[i18n.language].map(({ title, paragraphs }) => (
                    <View key={title} style={styles.section}>
                        <AppText role="heading" variant="subtitle" tone="primary">
                            {title}
                        </AppText>
                        {paragraphs.map((paragraph) => (
                            <AppText key={paragraph} selectable>
                                {paragraph}
                            </AppText>
                        ))}
                    </View>
                ))}
                <ForumContact />
            </Panel>
            {!navigation.canGoBack() && <LeaveLinkButton look="plain" />}
        </ScrollPage>
    );
};

export default PrivacyScreen;
