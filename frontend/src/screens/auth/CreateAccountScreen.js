import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { REGISTRATION_FIELDS } from '../../../../common/fields';
import ScrollPage from '../../components/common/ScrollPage';
import FormField from '../../components/forms/FormField';
import NewPasswordField from '../../components/forms/NewPasswordField';
import SubmitButton from '../../components/forms/SubmitButton';
import InvitationNote from '../../components/joining/InvitationNote';
import AppText from '../../components/ui/AppText';
import CalloutButton from '../../components/ui/buttons/CalloutButton';
import PillButton from '../../components/ui/buttons/PillButton';
import Callout from '../../components/ui/Callout';
import Panel from '../../components/ui/Panel';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useExpectedSignIn } from '../../hooks/forms/useExpectedSignIn';
import { useLostAnswer } from '../../hooks/forms/useLostAnswer';
import { useVisitorInvitation } from '../../hooks/joining/useVisitorInvitation';
import { useFreshForum } from '../../hooks/useFreshForum';
import { createAccount, signIn } from '../../store/account/accountLifecycle';
import { selectForum } from '../../store/forumSlice';
import { selectLanguageChoice } from '../../store/preferencesSlice';

const CreateAccountScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    // A pause that has ended must not keep the button off.
    useFreshForum();
    const { registrationOpen, needsEditor } = useSelector(selectForum);
    const invitation = useVisitorInvitation(route.params?.invitation);
    const isAdmitted = registrationOpen || Boolean(invitation.code && !invitation.refusal);
    const takesCode = !registrationOpen && needsEditor;
    const language = useSelector(selectLanguageChoice);

    const register = ({ setupCode, ...details }) =>
        dispatch(
            createAccount({
                ...details,
                language,
                invitation: invitation.code,
                setupCode: takesCode ? setupCode : null,
            })
        );
    const signInInstead = (refusal, { email, password }) =>
        dispatch(signIn({ email, password })).catch((failure) => {
            throw failure.code === 'bad_credentials' ? refusal : failure;
        });
    const form = useCheckedForm({
        fields: REGISTRATION_FIELDS,
        defaultValues: { displayName: '', email: '', phone: '', password: '', setupCode: '' },
        onSubmit: useLostAnswer(register, signInInstead),
    });
    useExpectedSignIn(form);

    return (
        <ScrollPage>
            <InvitationNote invitation={invitation} />
            <Panel isPadded>
                <FormField
                    form={form}
                    name="displayName"
                    autoComplete="name"
                    label={t('auth.displayName')}
                    hint={t('auth.displayNameHint')}
                    leadsTo="email"
                />
                <FormField
                    form={form}
                    name="email"
                    kind="email"
                    label={t('auth.email')}
                    leadsTo="phone"
                />
                {form.formState.errors.email?.type === 'email_taken' && (
                    <Callout text={t('auth.mayBeRegistered')}>
                        <CalloutButton
                            label={t('auth.goToSignIn')}
                            onPress={() => navigation.popTo('signIn')}
                        />
                    </Callout>
                )}
                <FormField
                    form={form}
                    name="phone"
                    kind="phone"
                    label={t('auth.phone')}
                    hint={t('auth.contactPrivacy')}
                    leadsTo="password"
                />
                <NewPasswordField form={form} label={t('auth.password')} />
                {takesCode && (
                    <FormField
                        form={form}
                        name="setupCode"
                        kind="code"
                        label={t('more.setUpCode')}
                        hint={t('more.claimEditorHelp')}
                        submitsForm
                    />
                )}
                <View>
                    <AppText variant="small" tone="muted" isCentred>
                        {t('auth.acceptsRules')}
                    </AppText>
                    <PillButton
                        look="plain"
                        icon="shield-check-outline"
                        label={t('more.communityRules')}
                        onPress={() => navigation.navigate('communityRules')}
                    />
                    <PillButton
                        look="plain"
                        icon="lock-outline"
                        label={t('more.privacy')}
                        onPress={() => navigation.navigate('privacy')}
                    />
                </View>
                <SubmitButton
                    form={form}
                    label={t('auth.createAccount')}
                    disabled={!isAdmitted && !takesCode}
                />
            </Panel>
        </ScrollPage>
    );
};

export default CreateAccountScreen;
