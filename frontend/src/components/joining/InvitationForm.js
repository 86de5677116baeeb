import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { INVITATION_FIELDS } from '../../../../common/invitations';
import { accept, chain, optional } from '../../../../common/rules';
import { toWesternDigits } from '../../../../common/text';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { createRandomId } from '../../services/device/randomId';
import { createInvitation } from '../../store/joining/invitationList';
import DateTimeField from '../forms/DateTimeField';
import FormField from '../forms/FormField';
import SubmitButton from '../forms/SubmitButton';
import PillButton from '../ui/buttons/PillButton';
import Panel from '../ui/Panel';

const typedNumber = (text) => accept(Number(toWesternDigits(text)));

const FIELDS = {
    ...INVITATION_FIELDS,
    maxUses: optional(chain(typedNumber, INVITATION_FIELDS.maxUses)),
};

const InvitationForm = ({ onClose }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    // By terms: a retry gets the same invitation, but never one with terms that were since changed.
    const ids = useRef({});
    const form = useCheckedForm({
        fields: FIELDS,
        defaultValues: { expiresAt: null, maxUses: '' },
        onSubmit: async (terms) => {
            const id = (ids.current[JSON.stringify(terms)] ??= createRandomId());
            await dispatch(createInvitation({ id, ...terms }));
            onClose();
        },
    });
    return (
        <Panel isPadded>
            <DateTimeField form={form} name="expiresAt" label={t('joining.expiry')} isOptional />
            <FormField
                form={form}
                name="maxUses"
                kind="code"
                inputMode="numeric"
                label={t('joining.maxUses')}
                hint={t('joining.maxUsesHint')}
                submitsForm
            />
            <SubmitButton form={form} label={t('joining.create')} />
            <PillButton look="plain" label={t('common.cancel')} onPress={onClose} />
        </Panel>
    );
};

export default InvitationForm;
