import { useTranslation } from 'react-i18next';

import CalloutButton from '../ui/buttons/CalloutButton';
import Callout from '../ui/Callout';

/** Says that a `useCheckedForm` form opened with a draft, which could pass for what is saved. */
const ResumedDraftNote = ({ form }) => {
    const { t } = useTranslation();
    return (
        form.isResumed && (
            <Callout text={t('common.draftResumed')}>
                <CalloutButton label={t('common.discard')} onPress={form.startOver} />
            </Callout>
        )
    );
};

export default ResumedDraftNote;
