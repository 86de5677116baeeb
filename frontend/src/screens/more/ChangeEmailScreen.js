import { useTranslation } from 'react-i18next';

import { CREDENTIAL_FIELDS } from '../../../../common/fields';
import FormField from '../../components/common/FormField';
import MailedLinkForm from '../../components/common/MailedLinkForm';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { requestEmailChange } from '../../services/api/accountService';
import { blamePassword } from '../../utils/failures';

const ChangeEmailScreen = () => {
    const { t } = useTranslation();
    const form = useCheckedForm({
        fields: CREDENTIAL_FIELDS,
        defaultValues: { email: '', password: '' },
        onSubmit: (details) => requestEmailChange(details).catch(blamePassword),
    });
    return (
        <MailedLinkForm form={form} texts="auth.emailChange">
            <FormField
                form={form}
                name="email"
                kind="email"
                label={t('auth.newEmail')}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <FormField
                form={form}
                name="password"
                kind="password"
                label={t('auth.password')}
                submitsForm
            />
        </MailedLinkForm>
    );
};

export default ChangeEmailScreen;
