import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { EDITOR_CLAIM_FIELDS } from '../../../../common/fields';
import FormField from '../../components/forms/FormField';
import FormPage from '../../components/forms/FormPage';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useNotices } from '../../hooks/useNotices';
import { claimEditorRole } from '../../store/account/accountThunks';

const ClaimEditorScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { notify } = useNotices();
    const form = useCheckedForm({
        fields: EDITOR_CLAIM_FIELDS,
        defaultValues: { code: '' },
        onSubmit: async (claim) => {
            await dispatch(claimEditorRole(claim));
            notify(t('more.nowEditor'));
            navigation.goBack();
        },
    });
    return (
        <FormPage form={form} label={t('auth.confirm')} help={t('more.claimEditorHelp')}>
            <FormField
                form={form}
                name="code"
                kind="code"
                label={t('more.setUpCode')}
                submitsForm
            />
        </FormPage>
    );
};

export default ClaimEditorScreen;
