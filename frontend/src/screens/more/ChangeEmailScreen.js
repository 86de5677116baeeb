import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { CREDENTIAL_FIELDS } from '../../../../common/fields';
import ScrollPage from '../../components/common/ScrollPage';
import CredentialFields from '../../components/forms/CredentialFields';
import MailedLinkForm from '../../components/forms/MailedLinkForm';
import SubmitButton from '../../components/forms/SubmitButton';
import BlankSlate from '../../components/lists/BlankSlate';
import AppText from '../../components/ui/AppText';
import Panel from '../../components/ui/Panel';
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
        <ScrollPage>
            <Panel isPadded>
                <AppText tone="muted">{t('more.emailChange.help')}</AppText>
                {fields}
                <SubmitButton form={form} label={t('more.changeEmail')} />
            </Panel>
        </ScrollPage>
    );
};

export default ChangeEmailScreen;
