import { useTranslation } from 'react-i18next';
import { Badge } from 'react-native-paper';
import { useSelector } from 'react-redux';

import AccountCard from '../../components/accounts/AccountCard';
import SignOutRow from '../../components/accounts/SignOutRow';
import ScrollPage from '../../components/common/ScrollPage';
import TabHeading from '../../components/common/TabHeading';
import HostPanel from '../../components/host/HostPanel';
import HostWarnings from '../../components/host/HostWarnings';
import InstallRow from '../../components/joining/InstallRow';
import NewEditorCard from '../../components/joining/NewEditorCard';
import MenuRow from '../../components/ui/buttons/MenuRow';
import Panel from '../../components/ui/Panel';
import SectionTitle from '../../components/ui/SectionTitle';
import { selectIsEditor } from '../../store/account/accountSlice';
import { selectForum } from '../../store/forumSlice';
import { selectOpenReportCount } from '../../store/safety/safetySlice';
import { styles } from '../../styles/screens/more/MoreMenuScreenStyles';

const MoreMenuScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const isEditor = useSelector(selectIsEditor);
    const { needsEditor } = useSelector(selectForum);
    const openReportCount = useSelector(selectOpenReportCount);

    const link = (id, icon, count) => (
        <MenuRow
            icon={icon}
            label={t(`more.${id}`)}
            onPress={() => navigation.navigate(id)}
            hasChevron
        >
            {count > 0 && <Badge style={styles.badge}>{count}</Badge>}
        </MenuRow>
    );

    return (
        <>
            <TabHeading title={t('common.tabs.more')} />
            <ScrollPage>
                <HostWarnings />
                <AccountCard />
                <NewEditorCard />
                {needsEditor && <Panel>{link('claimEditor', 'key-outline')}</Panel>}
                <Panel>
                    {link('myProfile', 'account-outline')}
                    {link('savedMessages', 'bookmark-outline')}
                    {link('settings', 'cog-outline')}
                    <InstallRow />
                    {link('communityRules', 'shield-check-outline')}
                    {link('privacy', 'lock-outline')}
                </Panel>
                {isEditor && (
                    <>
                        <SectionTitle text={t('more.forEditors')} />
                        <Panel>
                            {link('openReports', 'flag-outline', openReportCount)}
                            {link('memberList', 'account-multiple-outline')}
                            {link('invitations', 'ticket-outline')}
                            {link('forumSettings', 'tune-variant')}
                        </Panel>
                        <HostPanel />
                    </>
                )}
                <Panel>
                    <SignOutRow />
                </Panel>
            </ScrollPage>
        </>
    );
};

export default MoreMenuScreen;
