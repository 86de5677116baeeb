import { useTranslation } from 'react-i18next';

import LeaveLinkButton from '../../components/accounts/LeaveLinkButton';
import SubmitButton from '../../components/forms/SubmitButton';
import BlankSlate from '../../components/lists/BlankSlate';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { confirmEmailChange } from '../../services/api/accountService';

// It waits for a tap, so that a mail scanner that opens the link changes nothing.
const ConfirmEmailScreen = ({ route }) => {
    const { t } = useTranslation();
    const form = useCheckedForm({
        fields: {},
        defaultValues: {},
        onSubmit: () => confirmEmailChange({ token: route.params?.token }),
    });

    return form.isDone ? (
        <BlankSlate
            icon="email-check-outline"
            title={t('auth.emailChanged')}
            help={t('auth.emailChangedHelp')}
        >
            <LeaveLinkButton />
        </BlankSlate>
    ) : (
        <BlankSlate
            icon="email-edit-outline"
            title={t('auth.confirmEmailQuestion')}
            help={t('auth.confirmEmailHelp')}
        >
            <SubmitButton form={form} label={t('auth.confirm')} />
            <LeaveLinkButton look="plain" />
        </BlankSlate>
    );
};

export default ConfirmEmailScreen;
