import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ReportCard from '../../components/chat/actions/ReportCard';
import MessageMediaHost from '../../components/chat/media/MessageMediaHost';
import ConnectionStrip from '../../components/common/ConnectionStrip';
import CardList from '../../components/lists/CardList';
import ConfirmDialog from '../../components/ui/overlays/ConfirmDialog';
import { useList } from '../../hooks/useList';
import { useNotices } from '../../hooks/useNotices';
import { reportList, resolveReports } from '../../store/safety/reportList';

const OpenReportsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { attempt } = useNotices();
    const reports = useList(reportList);
    const resolve = (report, action) => attempt(resolveReports(report, action));
    // Kept here, since the list may unmount a card when new reports push it down, or drop it when
    // another editor dismisses its report.
    const [question, setQuestion] = useState(null);
    // By id: an email would stay in the browser's history.
    const showMember = (id) => navigation.navigate('memberList', { id });
    return (
        <MessageMediaHost rows={reports.items.flatMap(({ copies }) => copies)}>
            <ConnectionStrip updatedAt={reports.updatedAt} />
            <CardList
                list={reports}
                renderItem={({ item }) => (
                    <ReportCard
                        reported={item}
                        onAsk={(step) => setQuestion({ report: item, step })}
                        onShowMember={showMember}
                    />
                )}
                empty={{
                    icon: 'shield-check-outline',
                    title: t('safety.noReports'),
                    help: t('safety.noReportsHelp'),
                }}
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
