import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { CREDENTIAL_FIELDS } from '../../../../common/fields';
import CredentialFields from '../../components/forms/CredentialFields';
import FormPage from '../../components/forms/FormPage';
import MailedLinkForm from '../../components/forms/MailedLinkForm';
import BlankSlate from '../../components/lists/BlankSlate';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { requestEmailChange } from '../../services/api/accountService';
import { changeEmail } from '../../store/account/accountThunks';
import { selectForum } from '../../store/forumSlice';
import { blamePassword } from '../../utils/failures';
import { isolate } from '../../utils/text/bidi';

const ChangeEmailScreen = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { mailEnabled } = useSelector(selectForum);
    const send = mailEnabled ? requestEmailChange : (details) => dispatch(changeEmail(details));
    const form = useCheckedForm({
        fields: CREDENTIAL_FIELDS,
        defaultValues: { email: '', password: '' },
        onSubmit: (details) => send(details).catch(blamePassword),
    });
    const fields = <CredentialFields form={form} label={t('auth.newEmail')} />;

    if (mailEnabled) {
        return (
            <MailedLinkForm form={form} texts="auth.emailChange">
                {fields}
            </MailedLinkForm>
        );
    }
    if (form.isDone) {
        const email = isolate(form.getValues('email').trim());
        return (
            <BlankSlate
                icon="email-check-outline"
                title={t('auth.emailChanged')}
                help={t('more.emailChange.done', { email })}
            />
        );
    }
    return (
        <FormPage form={form} label={t('more.changeEmail')} help={t('more.emailChange.help')}>
            {fields}
        </FormPage>
    );
};

export default ChangeEmailScreen;
