import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { REPORT_FIELDS } from '../../../../../common/fields';
import { TEXT_LIMITS } from '../../../../../common/limits';
import { quoteMessage } from '../../../../../common/messageWords';
import { REPORT_REASONS } from '../../../../../common/vocabulary';
import { useCheckedForm } from '../../../hooks/forms/useCheckedForm';
import { useNotices } from '../../../hooks/useNotices';
import { selectIsConnected } from '../../../store/connectionSlice';
import { queueReport } from '../../../store/room/outbox/outboxTask';
import { styles } from '../../../styles/components/chat/actions/ReportSheetStyles';
import FormField from '../../forms/FormField';
import SubmitButton from '../../forms/SubmitButton';
import AppText from '../../ui/AppText';
import PillButton from '../../ui/buttons/PillButton';
import Callout from '../../ui/Callout';
import ChoiceRows from '../../ui/inputs/ChoiceRows';
import BottomSheet from '../../ui/overlays/BottomSheet';
import ConfirmDialog from '../../ui/overlays/ConfirmDialog';
import MessageQuote from '../message/MessageQuote';

/** Open while it is mounted. */
const ReportSheet = ({ message, onClose }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const isConnected = useSelector(selectIsConnected);
    const { notify } = useNotices();
    const form = useCheckedForm({
        fields: REPORT_FIELDS,
        defaultValues: { messageId: message.id, reason: null, note: '' },
        onSubmit: async (report) => {
            await dispatch(queueReport(report));
            notify(t(isConnected ? 'safety.reportSent' : 'safety.reportWaits'));
            onClose();
        },
    });
    const { field, fieldState } = useController({ control: form.control, name: 'reason' });
    const [isAsking, setAsking] = useState(false);
    const leave = () => (form.getValues('note').trim() ? setAsking(true) : onClose());

    return (
        <>
            <BottomSheet title={t('safety.reportMessage')} onClose={leave}>
                <MessageQuote quote={quoteMessage(message)} style={styles.quote} />
                <AppText variant="small" tone="muted" style={styles.line}>
                    {t('safety.reportHelp')}
                </AppText>
                <ChoiceRows
                    label={t('safety.reason')}
                    choices={REPORT_REASONS.map((value) => ({
                        value,
                        label: t(`safety.reasons.${value}`),
                    }))}
                    chosen={field.value}
                    onChoose={field.onChange}
                />
                {fieldState.error && (
                    <AppText role="alert" variant="small" tone="error" style={styles.line}>
                        {t('safety.chooseReason')}
                    </AppText>
                )}
                <View style={styles.ending}>
                    {message.deletedAt && (
                        <Callout look="warning" text={t('safety.reportHasNoCopy')} />
                    )}
                    <FormField
                        form={form}
                        name="note"
                        label={t('safety.note')}
                        max={TEXT_LIMITS.reportNote.max}
                        multiline
                    />
                    <SubmitButton form={form} label={t('safety.sendReport')} />
                    <PillButton look="plain" label={t('common.cancel')} onPress={leave} />
                </View>
            </BottomSheet>
            {isAsking && (
                <ConfirmDialog
                    isDestructive
                    title={t('safety.discardQuestion')}
                    text={t('safety.discardEffect')}
                    confirmLabel={t('common.discard')}
                    cancelLabel={t('common.keepEditing')}
                    onConfirm={onClose}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
};

export default ReportSheet;
