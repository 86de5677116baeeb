import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ConnectionStrip from '../../components/common/ConnectionStrip';
import TabHeading from '../../components/common/TabHeading';
import ComingGatherings from '../../components/gatherings/ComingGatherings';
import PastGatheringCard from '../../components/gatherings/PastGatheringCard';
import BlankSlate from '../../components/lists/BlankSlate';
import ListFoot from '../../components/lists/ListFoot';
import ListPlaceholder from '../../components/lists/ListPlaceholder';
import RefreshableList from '../../components/lists/RefreshableList';
import RefreshButton from '../../components/lists/RefreshButton';
import AddButton from '../../components/ui/buttons/AddButton';
import CardGap from '../../components/ui/CardGap';
import SectionTitle from '../../components/ui/SectionTitle';
import { useSeenPlanChanges } from '../../hooks/gatherings/useSeenPlanChanges';
import { useList } from '../../hooks/useList';
import { useNow } from '../../hooks/useNow';
import { selectIsEditor } from '../../store/account/accountSlice';
import { gatheringList, groupGatherings } from '../../store/gatherings/gatheringLists';
import { styles } from '../../styles/screens/gatherings/GatheringsScreenStyles';

const GatheringsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const now = useNow();
    const isEditor = useSelector(selectIsEditor);
    const list = useList(gatheringList);
    const { past, ...coming } = useMemo(() => groupGatherings(list.items, now), [list.items, now]);
    useSeenPlanChanges();

    return (
        <>
            <TabHeading
                title={t('common.tabs.gathering')}
                actions={<RefreshButton onRefresh={list.refresh} />}
            />
            <ConnectionStrip updatedAt={list.updatedAt} />
            {list.isLoaded ? (
                <RefreshableList
                    data={past}
                    renderItem={({ item }) => (
                        <PastGatheringCard
                            gathering={item}
                            onPress={() => navigation.navigate('coverage', { id: item.id })}
                        />
                    )}
                    onRefresh={list.refresh}
                    contentContainerStyle={styles.list}
                    ItemSeparatorComponent={CardGap}
                    ListHeaderComponentStyle={styles.header}
                    ListHeaderComponent={
                        <>
                            <ComingGatherings {...coming} />
                            <SectionTitle text={t('gatherings.past')} />
                        </>
                    }
                    ListEmptyComponent={
                        <BlankSlate
                            icon="image-multiple-outline"
                            title={t('gatherings.noCoverage')}
                            help={t('gatherings.noCoverageHelp')}
                        />
                    }
                    ListFooterComponent={<ListFoot list={list} label={t('gatherings.showOlder')} />}
                />
            ) : (
                <ListPlaceholder list={list} />
            )}
            {isEditor && (
                <AddButton
                    label={t('gatherings.add')}
                    onPress={() => navigation.navigate('gatheringEditor')}
                />
            )}
        </>
    );
};

export default GatheringsScreen;
