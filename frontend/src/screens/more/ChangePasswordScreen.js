import { useTranslation } from 'react-i18next';

import { PASSWORD_CHANGE_FIELDS } from '../../../../common/fields';
import FormField from '../../components/forms/FormField';
import FormPage from '../../components/forms/FormPage';
import NewPasswordField from '../../components/forms/NewPasswordField';
import BlankSlate from '../../components/lists/BlankSlate';
import AppText from '../../components/ui/AppText';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useLostAnswer } from '../../hooks/forms/useLostAnswer';
import { putPassword } from '../../services/api/accountService';
import { blamePassword } from '../../utils/failures';

// If the unanswered try got through, its new password is now the present one.
const changeFromLostTry = (_refusal, { newPassword }, lost) =>
    putPassword({ password: lost.newPassword, newPassword });

const ChangePasswordScreen = () => {
    const { t } = useTranslation();
    const change = useLostAnswer(putPassword, changeFromLostTry);
    const form = useCheckedForm({
        fields: PASSWORD_CHANGE_FIELDS,
        defaultValues: { password: '', newPassword: '' },
        onSubmit: (passwords) => change(passwords).catch(blamePassword),
    });

    if (form.isDone) {
        return (
            <BlankSlate
                icon="lock-check-outline"
                title={t('auth.passwordChanged')}
                help={t('more.passwordChange.done')}
            />
        );
    }
    const advice = form.failure?.code === 'unreachable' && (
        <AppText variant="small" tone="error">
            {t('more.passwordChange.unanswered')}
        </AppText>
    );
    return (
        <FormPage
            form={form}
            advice={advice}
            label={t('more.changePassword')}
            help={t('more.passwordChange.help')}
        >
            <FormField
                form={form}
                name="password"
                kind="password"
                label={t('more.passwordChange.current')}
                leadsTo="newPassword"
            />
            <NewPasswordField form={form} name="newPassword" label={t('auth.newPassword')} />
        </FormPage>
    );
};

export default ChangePasswordScreen;
