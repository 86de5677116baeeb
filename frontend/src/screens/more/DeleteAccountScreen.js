import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ACCOUNT_DELETION_FIELDS } from '../../../../common/fields';
import FormField from '../../components/common/FormField';
import ScrollPage from '../../components/common/ScrollPage';
import SubmitButton from '../../components/common/SubmitButton';
import Callout from '../../components/ui/Callout';
import Panel from '../../components/ui/Panel';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { deleteAccount } from '../../store/accountLifecycle';
import { blamePassword } from '../../utils/failures';

const DeleteAccountScreen = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const form = useCheckedForm({
        fields: ACCOUNT_DELETION_FIELDS,
        defaultValues: { password: '' },
        onSubmit: (proof) => dispatch(deleteAccount(proof)).catch(blamePassword),
    });
    return (
        <ScrollPage>
            <Panel isPadded>
                <Callout look="warning" text={t('more.deleteAccountHelp')} />
                <FormField form={form} name="password" kind="password" label={t('auth.password')} />
                <SubmitButton form={form} look="danger" label={t('more.deleteForGood')} />
            </Panel>
        </ScrollPage>
    );
};

export default DeleteAccountScreen;
