import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { EDITOR_CLAIM_FIELDS } from '../../../../common/fields';
import ScrollPage from '../../components/common/ScrollPage';
import FormField from '../../components/forms/FormField';
import SubmitButton from '../../components/forms/SubmitButton';
import AppText from '../../components/ui/AppText';
import Panel from '../../components/ui/Panel';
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
        <ScrollPage>
            <Panel isPadded>
                <AppText tone="muted">{t('more.claimEditorHelp')}</AppText>
                <FormField
                    form={form}
                    name="code"
                    kind="code"
                    label={t('more.setUpCode')}
                    submitsForm
                />
                <SubmitButton form={form} label={t('auth.confirm')} />
            </Panel>
        </ScrollPage>
    );
};

export default ClaimEditorScreen;
