import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ConnectionStrip from '../../components/common/ConnectionStrip';
import ScrollPage from '../../components/common/ScrollPage';
import ListFoot from '../../components/lists/ListFoot';
import ListPlaceholder from '../../components/lists/ListPlaceholder';
import { DraftCard, ScheduledCard } from '../../components/news/editor/WaitingCards';
import PillButton from '../../components/ui/buttons/PillButton';
import SectionTitle from '../../components/ui/SectionTitle';
import { useList } from '../../hooks/useList';
import { selectNewDrafts } from '../../store/news/draftList';
import { scheduledNews } from '../../store/news/newsList';

const NewsDraftsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const drafts = useSelector(selectNewDrafts);
    const scheduled = useList(scheduledNews);
    const soonestFirst = [...scheduled.items].reverse();

    return (
        <>
            <ConnectionStrip updatedAt={scheduled.updatedAt} />
            <ScrollPage>
                {drafts.length > 0 && <SectionTitle text={t('newsEditor.drafts.own')} />}
                {drafts.map((draft) => (
                    <DraftCard key={draft.key} draft={draft} />
                ))}
                {soonestFirst.length > 0 && (
                    <SectionTitle text={t('newsEditor.drafts.scheduled')} />
                )}
                <ListFoot list={scheduled} />
                {soonestFirst.map((item) => (
                    <ScheduledCard key={item.id} item={item} />
                ))}
                {(!scheduled.isLoaded || drafts.length + soonestFirst.length === 0) && (
                    <ListPlaceholder
                        list={scheduled}
                        icon="file-document-edit-outline"
                        title={t('newsEditor.drafts.empty')}
                        help={t('newsEditor.drafts.emptyHelp')}
                    >
                        <PillButton
                            look="outlined"
                            label={t('news.seeAll')}
                            onPress={() => navigation.popTo('newsList')}
                        />
                    </ListPlaceholder>
                )}
            </ScrollPage>
        </>
    );
};

export default NewsDraftsScreen;
