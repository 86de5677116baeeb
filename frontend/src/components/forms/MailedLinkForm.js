import { useTranslation } from 'react-i18next';

import ScrollPage from '../common/ScrollPage';
import BlankSlate from '../lists/BlankSlate';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';

import SubmitButton from './SubmitButton';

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
        <ScrollPage>
            <Panel isPadded>
                <AppText tone="muted">{t(`${texts}.help`)}</AppText>
                {children}
                <SubmitButton form={form} label={t('auth.sendLink')} />
            </Panel>
        </ScrollPage>
    );
};

export default MailedLinkForm;
