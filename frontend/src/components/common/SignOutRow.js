import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { signOut } from '../../store/accountLifecycle';
import { selectHasFileDrafts } from '../../store/fileDrafts';
import { selectUnsentReminderCount } from '../../store/reminders/remindersSlice';
import { selectSafetyItems } from '../../store/room/outbox/outboxSlice';
import { selectUnsentCount } from '../../store/room/roomSelectors';
import ConfirmDialog from '../ui/ConfirmDialog';
import MenuRow from '../ui/MenuRow';

/** Signs out, after a warning if that would delete unsent work. */
const SignOutRow = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const messageCount = useSelector(selectUnsentCount);
    const reminderCount = useSelector(selectUnsentReminderCount);
    const safetyCount = useSelector(selectSafetyItems).length;
    const hasFiles = useSelector(selectHasFileDrafts);
    const losses = [
        messageCount && t('more.unsentMessages', { count: messageCount }),
        hasFiles && t('more.unsentFiles'),
        reminderCount && t('more.unsentReminders'),
        safetyCount && t('safety.unsent'),
    ].filter(Boolean);
    const [isWarning, setWarning] = useState(false);
    const leave = () => dispatch(signOut());

    return (
        <>
            <MenuRow
                icon="logout"
                label={t('more.signOut')}
                isDestructive
                onPress={losses.length > 0 ? () => setWarning(true) : leave}
            />
            {isWarning && (
                <ConfirmDialog
                    title={t('more.signOutQuestion')}
                    text={losses.join('\n')}
                    confirmLabel={t('more.signOutAnyway')}
                    isDestructive
                    onConfirm={leave}
                    onClose={() => setWarning(false)}
                />
            )}
        </>
    );
};

export default SignOutRow;
