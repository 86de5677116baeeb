import Panel from '../ui/Panel';
import WrittenText from '../ui/WrittenText';

import EditGatheringButton from './EditGatheringButton';
import GatheringHeading from './GatheringHeading';

/** A session's heading and topic, with `children` below them. */
const GatheringPanel = ({ gathering, children }) => (
    <Panel isPadded>
        <GatheringHeading gathering={gathering}>
            <EditGatheringButton gathering={gathering} />
        </GatheringHeading>
        <WrittenText text={gathering.topic} />
        {children}
    </Panel>
);

export default GatheringPanel;
