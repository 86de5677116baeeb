import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RESET_REQUEST_FIELDS } from '../../../../common/fields';
import ForumContact from '../../components/common/ForumContact';
import ScrollPage from '../../components/common/ScrollPage';
import FormField from '../../components/forms/FormField';
import MailedLinkForm from '../../components/forms/MailedLinkForm';
import BlankSlate from '../../components/lists/BlankSlate';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { requestResetLink } from '../../services/api/accountService';
import { selectForum } from '../../store/forumSlice';

const ForgotPasswordScreen = () => {
    const { t } = useTranslation();
    const form = useCheckedForm({
        fields: RESET_REQUEST_FIELDS,
        defaultValues: { email: '' },
        onSubmit: requestResetLink,
    });
    const { mailEnabled } = useSelector(selectForum);

    if (!mailEnabled) {
        return (
            <ScrollPage>
                <BlankSlate
                    icon="account-question-outline"
                    title={t('auth.askOrganisers')}
                    help={t('auth.reset.noMail')}
                >
                    <ForumContact isCentred />
                </BlankSlate>
            </ScrollPage>
        );
    }
    return (
        <MailedLinkForm form={form} texts="auth.reset">
            <FormField form={form} name="email" kind="email" label={t('auth.email')} submitsForm />
        </MailedLinkForm>
    );
};

export default ForgotPasswordScreen;
