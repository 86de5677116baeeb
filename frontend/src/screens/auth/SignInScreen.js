import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { CREDENTIAL_FIELDS } from '../../../../common/fields';
import mark from '../../../assets/welcome-mark.png';
import LanguageSwitch from '../../components/accounts/LanguageSwitch';
import WaitingLinkNote from '../../components/accounts/WaitingLinkNote';
import ForumContact from '../../components/common/ForumContact';
import LightStatusBar from '../../components/common/LightStatusBar';
import ScrollPage from '../../components/common/ScrollPage';
import CredentialFields from '../../components/forms/CredentialFields';
import SubmitButton from '../../components/forms/SubmitButton';
import AppText from '../../components/ui/AppText';
import PillButton from '../../components/ui/buttons/PillButton';
import Callout from '../../components/ui/Callout';
import Panel from '../../components/ui/Panel';
import WrittenText from '../../components/ui/WrittenText';
import { plainColors } from '../../constants/theme';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useExpectedSignIn } from '../../hooks/forms/useExpectedSignIn';
import { useForumName } from '../../hooks/joining/useForumName';
import { useFreshForum } from '../../hooks/useFreshForum';
import { useScheme } from '../../hooks/useScheme';
import { signIn } from '../../store/account/accountLifecycle';
import { selectClosedBecause } from '../../store/account/accountSlice';
import { styles } from '../../styles/screens/auth/SignInScreenStyles';

const PresentContact = () => {
    useFreshForum();
    return <ForumContact isLabelHidden variant="small" />;
};

const SignInScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { top } = useSafeAreaInsets();
    const { header, horizon } = plainColors[useScheme()];
    const name = useForumName();
    const closedBecause = useSelector(selectClosedBecause);
    const form = useCheckedForm({
        fields: CREDENTIAL_FIELDS,
        defaultValues: { email: '', password: '' },
        onSubmit: (credentials) => dispatch(signIn(credentials)),
    });
    useExpectedSignIn(form);
    const isSuspended = (form.failure?.code ?? closedBecause) === 'suspended';
    const advice = isSuspended && <PresentContact />;

    return (
        <LinearGradient colors={[header, horizon]} style={[styles.screen, { paddingTop: top }]}>
            <LightStatusBar />
            <ScrollPage>
                <LanguageSwitch />
                <View style={styles.body}>
                    <View style={styles.welcome}>
                        <Image source={mark} aria-hidden resizeMode="contain" style={styles.mark} />
                        <WrittenText
                            text={name}
                            role="heading"
                            variant="display"
                            tone="inverse"
                            isCentred
                        />
                        <AppText tone="inverse" isCentred>
                            {t('auth.tagline')}
                        </AppText>
                    </View>
                    <Panel isPadded style={styles.card}>
                        {closedBecause && !form.failure && (
                            <Callout look="warning" text={t(`failures.${closedBecause}`)}>
                                {advice}
                            </Callout>
                        )}
                        <WaitingLinkNote />
                        <CredentialFields
                            form={form}
                            label={t('auth.email')}
                            autoComplete="username"
                        />
                        <SubmitButton form={form} advice={advice} label={t('auth.signIn')} />
                        <PillButton
                            look="outlined"
                            label={t('auth.register')}
                            onPress={() => navigation.navigate('createAccount')}
                        />
                        <PillButton
                            look="plain"
                            label={t('auth.forgot')}
                            style={styles.forgot}
                            onPress={() => navigation.navigate('forgotPassword')}
                        />
                    </Panel>
                </View>
            </ScrollPage>
        </LinearGradient>
    );
};

export default SignInScreen;
