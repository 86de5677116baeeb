import { useTranslation } from 'react-i18next';

import { NEW_PASSWORD_FIELDS } from '../../../../common/fields';
import BlankSlate from '../../components/common/BlankSlate';
import LeaveLinkButton from '../../components/common/LeaveLinkButton';
import NewPasswordField from '../../components/common/NewPasswordField';
import ScrollPage from '../../components/common/ScrollPage';
import SubmitButton from '../../components/common/SubmitButton';
import Panel from '../../components/ui/Panel';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { setNewPassword } from '../../services/api/accountService';

const NewPasswordScreen = ({ route }) => {
    const { t } = useTranslation();
    const token = route.params?.token;
    const form = useCheckedForm({
        fields: NEW_PASSWORD_FIELDS,
        defaultValues: { token, password: '' },
        onSubmit: setNewPassword,
    });

    if (!token || form.isDone) {
        return (
            <BlankSlate
                icon={token ? 'lock-check-outline' : 'link-variant-off'}
                title={t(token ? 'auth.passwordChanged' : 'auth.linkFailed')}
                help={t(token ? 'auth.passwordChangedHelp' : 'failures.link_expired')}
            >
                <LeaveLinkButton />
            </BlankSlate>
        );
    }
    return (
        <ScrollPage>
            <Panel isPadded>
                <NewPasswordField form={form} label={t('auth.newPassword')} />
                <SubmitButton form={form} label={t('common.save')} />
            </Panel>
            <LeaveLinkButton look="plain" />
        </ScrollPage>
    );
};

export default NewPasswordScreen;
