import { useTranslation } from 'react-i18next';

import { RESET_REQUEST_FIELDS } from '../../../../common/fields';
import FormField from '../../components/forms/FormField';
import MailedLinkForm from '../../components/forms/MailedLinkForm';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { requestResetLink } from '../../services/api/accountService';

const ForgotPasswordScreen = () => {
    const { t } = useTranslation();
    const form = useCheckedForm({
        fields: RESET_REQUEST_FIELDS,
        defaultValues: { email: '' },
        onSubmit: requestResetLink,
    });
    return (
        <MailedLinkForm form={form} texts="auth.reset">
            <FormField form={form} name="email" kind="email" label={t('auth.email')} submitsForm />
        </MailedLinkForm>
    );
};

export default ForgotPasswordScreen;
