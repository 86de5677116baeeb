import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectForum } from '../../store/forumSlice';
import ForumContact from '../common/ForumContact';
import ScrollPage from '../common/ScrollPage';
import BlankSlate from '../lists/BlankSlate';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';

import SubmitButton from './SubmitButton';

/** A form that ends in a link sent by mail. `texts` is the key of its `help`, `sent` and `noMail`. */
const MailedLinkForm = ({ form, texts, children }) => {
    const { t } = useTranslation();
    const { mailEnabled } = useSelector(selectForum);

    if (!mailEnabled) {
        return (
            <ScrollPage>
                <BlankSlate
                    icon="account-question-outline"
                    title={t('auth.askOrganisers')}
                    help={t(`${texts}.noMail`)}
                >
                    <ForumContact isCentred />
                </BlankSlate>
            </ScrollPage>
        );
    }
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
