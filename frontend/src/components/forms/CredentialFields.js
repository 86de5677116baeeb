import { useTranslation } from 'react-i18next';

import FormField from './FormField';

/** A form's `email`, which takes the other props, then the member's present `password`. */
const CredentialFields = ({ form, ...email }) => {
    const { t } = useTranslation();
    return (
        <>
            <FormField form={form} name="email" kind="email" leadsTo="password" {...email} />
            <FormField
                form={form}
                name="password"
                kind="password"
                label={t('auth.password')}
                enterKeyHint="go"
                submitsForm
            />
        </>
    );
};

export default CredentialFields;
