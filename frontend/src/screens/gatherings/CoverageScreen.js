import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import ConnectionStrip from '../../components/common/ConnectionStrip';
import CoverageUploader from '../../components/gatherings/CoverageUploader';
import CoverageViewer from '../../components/gatherings/CoverageViewer';
import EditGatheringButton from '../../components/gatherings/EditGatheringButton';
import GatheringHeading from '../../components/gatherings/GatheringHeading';
import ListPlaceholder from '../../components/lists/ListPlaceholder';
import Picture from '../../components/pictures/Picture';
import Tappable from '../../components/ui/buttons/Tappable';
import Panel from '../../components/ui/Panel';
import WrittenText from '../../components/ui/WrittenText';
import { useList } from '../../hooks/useList';
import { selectIsEditor } from '../../store/account/accountSlice';
import { coverageList, selectGathering } from '../../store/gatherings/gatheringLists';
import { COLUMN_COUNT, styles } from '../../styles/screens/gatherings/CoverageScreenStyles';

const DELETED = { code: 'not_found' };

const CoverageScreen = ({ route }) => {
    const { id } = route.params;
    const { t } = useTranslation();
    const isEditor = useSelector(selectIsEditor);
    const gathering = useSelector((state) => selectGathering(state, id));
    const { items: photos, ...coverage } = useList(coverageList, id);
    const [openIndex, setOpenIndex] = useState(null);

    const renderPhoto = ({ item, index }) => (
        <Tappable
            aria-label={t('gatherings.photo', { number: index + 1, total: photos.length })}
            onPress={() => setOpenIndex(index)}
            style={styles.cell}
        >
            <Picture media={item} style={styles.photo} />
        </Tappable>
    );

    return (
        <>
            <ConnectionStrip updatedAt={coverage.updatedAt} />
            <FlatList
                data={photos}
                numColumns={COLUMN_COUNT}
                renderItem={renderPhoto}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    gathering && (
                        <Panel isPadded style={styles.summary}>
                            <GatheringHeading gathering={gathering}>
                                <EditGatheringButton gathering={gathering} />
                            </GatheringHeading>
                            <WrittenText text={gathering.topic} />
                            {isEditor && <CoverageUploader gatheringId={id} />}
                        </Panel>
                    )
                }
                ListEmptyComponent={
                    <ListPlaceholder
                        isLoading={coverage.isLoading}
                        failure={coverage.gathering === null ? DELETED : coverage.failure}
                        onRetry={coverage.failure && coverage.retry}
                        icon="image-multiple-outline"
                        title={t('gatherings.noCoverage')}
                        help={t('gatherings.noPhotosHelp')}
                    />
                }
            />
            {openIndex !== null && (
                <CoverageViewer
                    photos={photos}
                    startIndex={openIndex}
                    onClose={() => setOpenIndex(null)}
                />
            )}
        </>
    );
};

export default CoverageScreen;
