import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NEW_PASSWORD_FIELDS } from '../../../../common/fields';
import LeaveLinkButton from '../../components/accounts/LeaveLinkButton';
import ScrollPage from '../../components/common/ScrollPage';
import NewPasswordField from '../../components/forms/NewPasswordField';
import SubmitButton from '../../components/forms/SubmitButton';
import BlankSlate from '../../components/lists/BlankSlate';
import ListPlaceholder from '../../components/lists/ListPlaceholder';
import Panel from '../../components/ui/Panel';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useLostAnswer } from '../../hooks/forms/useLostAnswer';
import { checkResetLink, setNewPassword } from '../../services/api/accountService';

const ENDING_ICONS = {
    passwordChanged: 'lock-check-outline',
    answerLost: 'lock-check-outline',
    linkFailed: 'link-variant-off',
};

const Ending = ({ name }) => {
    const { t } = useTranslation();
    return (
        <BlankSlate
            icon={ENDING_ICONS[name]}
            title={t(`auth.${name}`)}
            help={t(`auth.${name}Help`)}
        >
            <LeaveLinkButton />
        </BlankSlate>
    );
};

const NewPasswordForm = ({ token }) => {
    const { t } = useTranslation();
    const [ending, setEnding] = useState('passwordChanged');
    const form = useCheckedForm({
        fields: NEW_PASSWORD_FIELDS,
        defaultValues: { token, password: '' },
        onSubmit: useLostAnswer(setNewPassword, () => setEnding('answerLost')),
    });

    if (form.isDone) return <Ending name={ending} />;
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

// The link is tried first, so that nobody thinks up a password for nothing.
const LinkCheck = ({ token }) => {
    const [check, setCheck] = useState(null);
    useEffect(() => {
        if (check) return;
        checkResetLink({ token }).then(
            () => setCheck({}),
            (failure) => setCheck({ failure })
        );
    }, [check, token]);

    const failure = check?.failure;
    if (failure?.code === 'invalid') return <Ending name="linkFailed" />;
    if (check && !failure) return <NewPasswordForm token={token} />;
    return <ListPlaceholder list={{ isLoading: !check, failure, retry: () => setCheck(null) }} />;
};

const NewPasswordScreen = ({ route: { params } }) => (
    <LinkCheck key={params?.token} token={params?.token} />
);

export default NewPasswordScreen;
