import { useTranslation } from 'react-i18next';

import BlankSlate from '../lists/BlankSlate';

import FormPage from './FormPage';

/** A form that ends in a link sent by mail. `texts` is the key of its `help` and `sent`. */
const MailedLinkForm = ({ form, texts, children }) => {
    const { t } = useTranslation();
    if (form.isDone) {
        return (
            <BlankSlate
                icon="email-check-outline"
                title={t('auth.checkMail')}
                help={t(`${texts}.sent`)}
            />
        );
    }
    return (
        <FormPage form={form} label={t('auth.sendLink')} help={t(`${texts}.help`)}>
            {children}
        </FormPage>
    );
};

export default MailedLinkForm;
