import { useTranslation } from 'react-i18next';

import { describeFailure } from '../../utils/failures';
import Callout from '../ui/Callout';
import PillButton from '../ui/PillButton';

/** Submits a `useCheckedForm` form, and shows above itself why that failed. */
const SubmitButton = ({ form, ...button }) => {
    const { t } = useTranslation();
    return (
        <>
            {form.failure && <Callout look="error" text={describeFailure(t, form.failure)} />}
            <PillButton isBusy={form.isSubmitting} onPress={form.submit} {...button} />
        </>
    );
};

export default SubmitButton;
