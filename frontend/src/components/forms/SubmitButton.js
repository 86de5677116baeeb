import { useTranslation } from 'react-i18next';

import { describeFailure } from '../../utils/failures';
import PillButton from '../ui/buttons/PillButton';
import Callout from '../ui/Callout';

/** Submits a `useCheckedForm` form, and shows above itself why that failed, with any `advice`. */
const SubmitButton = ({ form, advice, ...button }) => {
    const { t } = useTranslation();
    return (
        <>
            {form.failure && (
                <Callout look="error" text={describeFailure(t, form.failure)}>
                    {advice}
                </Callout>
            )}
            <PillButton isBusy={form.isSubmitting} onPress={form.submit} {...button} />
        </>
    );
};

export default SubmitButton;
