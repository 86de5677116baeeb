import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ACCOUNT_DELETION_FIELDS } from '../../../../common/fields';
import FormField from '../../components/forms/FormField';
import FormPage from '../../components/forms/FormPage';
import ListPlaceholder from '../../components/lists/ListPlaceholder';
import Callout from '../../components/ui/Callout';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useList } from '../../hooks/useList';
import { deleteAccount } from '../../store/account/accountLifecycle';
import { selectIsEditor } from '../../store/account/accountSlice';
import { memberList } from '../../store/account/memberList';
import { blamePassword } from '../../utils/failures';

const DeletionForm = ({ isOnlyEditor }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const form = useCheckedForm({
        fields: ACCOUNT_DELETION_FIELDS,
        defaultValues: { password: '' },
        onSubmit: (proof) => dispatch(deleteAccount(proof)).catch(blamePassword),
    });
    return (
        <FormPage form={form} look="danger" label={t('more.deleteForGood')}>
            {isOnlyEditor && <Callout look="error" text={t('more.onlyEditor')} />}
            <Callout look="warning" text={t('more.deleteAccountHelp')} />
            <FormField form={form} name="password" kind="password" label={t('auth.password')} />
        </FormPage>
    );
};

const EditorDeletion = () => {
    const { items, ...list } = useList(memberList, { role: 'editor' });
    if (!list.isLoaded) return <ListPlaceholder list={list} />;
    return <DeletionForm isOnlyEditor={items.filter(({ suspended }) => !suspended).length === 1} />;
};

const DeleteAccountScreen = () =>
    useSelector(selectIsEditor) ? <EditorDeletion /> : <DeletionForm />;

export default DeleteAccountScreen;
