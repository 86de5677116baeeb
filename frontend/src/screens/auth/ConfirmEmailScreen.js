import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import LeaveLinkButton from '../../components/accounts/LeaveLinkButton';
import SubmitButton from '../../components/forms/SubmitButton';
import BlankSlate from '../../components/lists/BlankSlate';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useLostAnswer } from '../../hooks/forms/useLostAnswer';
import { confirmEmailChange } from '../../services/api/accountService';

// It waits for a tap, so that a mail scanner that opens the link changes nothing.
const ConfirmEmailScreen = ({ route }) => {
    const { t } = useTranslation();
    const [ending, setEnding] = useState('emailChanged');
    const form = useCheckedForm({
        fields: {},
        defaultValues: {},
        onSubmit: useLostAnswer(
            () => confirmEmailChange({ token: route.params?.token }),
            (refusal) => {
                if (refusal.reason !== 'link_expired') throw refusal;
                setEnding('emailAnswerLost');
            }
        ),
    });

    return form.isDone ? (
        <BlankSlate
            icon="email-check-outline"
            title={t(`auth.${ending}`)}
            help={t(`auth.${ending}Help`)}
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
