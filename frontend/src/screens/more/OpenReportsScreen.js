import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import ReportCard from '../../components/chat/actions/ReportCard';
import MessageMediaHost from '../../components/chat/media/MessageMediaHost';
import ListStandIn from '../../components/common/ListStandIn';
import CardGap from '../../components/ui/CardGap';
import { SCREENS } from '../../constants/screens';
import { useOpenReports } from '../../hooks/useOpenReports';
import { styles } from '../../styles/screens/more/OpenReportsScreenStyles';

const OpenReportsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { reports, isLoading, failure, reload, loadMore, resolve } = useOpenReports();
    // By id: an email would stay in the browser's history.
    const showMember = (id) => navigation.navigate(SCREENS.memberList, { id });
    return (
        <MessageMediaHost rows={reports.map(({ message }) => message)}>
            <FlatList
                data={reports}
                renderItem={({ item }) => (
                    <ReportCard report={item} onResolve={resolve} onShowMember={showMember} />
                )}
                contentContainerStyle={styles.list}
                ItemSeparatorComponent={CardGap}
                onEndReached={loadMore}
                ListEmptyComponent={
                    <ListStandIn
                        isLoading={isLoading}
                        failure={failure}
                        onRetry={reload}
                        icon="shield-check-outline"
                        title={t('safety.noReports')}
                        help={t('safety.noReportsHelp')}
                    />
                }
            />
        </MessageMediaHost>
    );
};

export default OpenReportsScreen;
