import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { signOut } from '../../store/account/accountLifecycle';
import { selectUnsentWork } from '../../store/unsentWork';
import MenuRow from '../ui/buttons/MenuRow';
import ConfirmDialog from '../ui/overlays/ConfirmDialog';

/** Signs out, after a warning if that would delete unsent work. */
const SignOutRow = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const losses = useSelector(selectUnsentWork).map(({ name, count }) =>
        t([`more.unsent.${name}`, 'more.unsent.other'], { count })
    );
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
                    text={[...new Set(losses), t('more.signOutDeletes')].join('\n')}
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
