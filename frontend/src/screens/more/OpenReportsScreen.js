import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useDispatch } from 'react-redux';

import ReportCard from '../../components/chat/actions/ReportCard';
import MessageMediaHost from '../../components/chat/media/MessageMediaHost';
import ConnectionStrip from '../../components/common/ConnectionStrip';
import ListFoot from '../../components/lists/ListFoot';
import ListPlaceholder from '../../components/lists/ListPlaceholder';
import CardGap from '../../components/ui/CardGap';
import ConfirmDialog from '../../components/ui/overlays/ConfirmDialog';
import { useList } from '../../hooks/useList';
import { useNotices } from '../../hooks/useNotices';
import { reportList, resolveReports } from '../../store/safety/reportList';
import { styles } from '../../styles/screens/more/OpenReportsScreenStyles';

const OpenReportsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { notifyFailure } = useNotices();
    const { items: reports, ...list } = useList(reportList);
    const resolve = (report, action) =>
        dispatch(resolveReports(report, action)).catch(notifyFailure);
    // Kept here, since the list may unmount a card when new reports push it down, or drop it when
    // another editor dismisses its report.
    const [question, setQuestion] = useState(null);
    // By id: an email would stay in the browser's history.
    const showMember = (id) => navigation.navigate('memberList', { id });
    return (
        <MessageMediaHost rows={reports.flatMap(({ copies }) => copies)}>
            <ConnectionStrip updatedAt={list.updatedAt} />
            <FlatList
                data={reports}
                renderItem={({ item }) => (
                    <ReportCard
                        reported={item}
                        onAsk={(step) => setQuestion({ report: item, step })}
                        onShowMember={showMember}
                    />
                )}
                contentContainerStyle={styles.list}
                ItemSeparatorComponent={CardGap}
                onEndReached={list.loadMore}
                ListFooterComponent={<ListFoot list={list} />}
                ListEmptyComponent={
                    <ListPlaceholder
                        list={list}
                        icon="shield-check-outline"
                        title={t('safety.noReports')}
                        help={t('safety.noReportsHelp')}
                    />
                }
            />
            {question && (
                <ConfirmDialog
                    title={t(`safety.${question.step}.question`)}
                    text={t(`safety.${question.step}.effect`)}
                    confirmLabel={t(`safety.${question.step}.label`)}
                    isDestructive={question.step === 'remove'}
                    onConfirm={() =>
                        resolve(question.report, question.step === 'remove' ? 'remove' : 'dismiss')
                    }
                    onClose={() => setQuestion(null)}
                />
            )}
        </MessageMediaHost>
    );
};

export default OpenReportsScreen;
