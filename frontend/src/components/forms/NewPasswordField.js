import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '../../../../common/limits';

import FormField from './FormField';

const NewPasswordField = (field) => {
    const { t } = useTranslation();
    const hint = t('problems.too_few_characters', { count: TEXT_LIMITS.password.min });
    return <FormField name="password" kind="newPassword" hint={hint} submitsForm {...field} />;
};

export default NewPasswordField;
