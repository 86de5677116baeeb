import { useTranslation } from 'react-i18next';

import { CREDENTIAL_FIELDS } from '../../../../common/fields';
import CredentialFields from '../../components/forms/CredentialFields';
import MailedLinkForm from '../../components/forms/MailedLinkForm';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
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
            <CredentialFields form={form} label={t('auth.newEmail')} />
        </MailedLinkForm>
    );
};

export default ChangeEmailScreen;
