import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsEditor } from '../../store/account/accountSlice';
import { styles } from '../../styles/components/gatherings/ComingGatheringsStyles';
import BlankSlate from '../lists/BlankSlate';
import Panel from '../ui/Panel';
import SectionTitle from '../ui/SectionTitle';

import GatheringCard from './GatheringCard';
import GatheringHeading from './GatheringHeading';
import LaterGathering from './LaterGathering';
import WithdrawGatheringButton from './WithdrawGatheringButton';

/** The next session, those that were called off, and the later ones. */
const ComingGatherings = ({ next, later, cancelled }) => {
    const { t } = useTranslation();
    const isEditor = useSelector(selectIsEditor);

    return (
        <View style={styles.sections}>
            <SectionTitle text={t('gatherings.next')} />
            {next ? (
                <GatheringCard key={next.id} gathering={next} />
            ) : (
                <BlankSlate
                    icon="calendar-blank-outline"
                    title={t('gatherings.noneUpcoming')}
                    help={t('gatherings.noneUpcomingHelp')}
                />
            )}
            {cancelled.map((gathering) => (
                <Panel key={gathering.id} isPadded>
                    <GatheringHeading gathering={gathering} />
                    {isEditor && <WithdrawGatheringButton id={gathering.id} way="delete" />}
                </Panel>
            ))}
            {later.length > 0 && <SectionTitle text={t('gatherings.later')} />}
            {later.map((gathering) => (
                <LaterGathering key={gathering.id} gathering={gathering} />
            ))}
        </View>
    );
};

export default ComingGatherings;
