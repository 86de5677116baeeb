import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ForumContact from '../../components/common/ForumContact';
import ForumDetailsLoader from '../../components/common/ForumDetailsLoader';
import Passages from '../../components/common/Passages';
import ScrollPage from '../../components/common/ScrollPage';
import Panel from '../../components/ui/Panel';
import { selectForum } from '../../store/forumSlice';
import { styles } from '../../styles/screens/more/CommunityRulesScreenStyles';

const CommunityRulesScreen = () => {
    const { t } = useTranslation();
    const { rules } = useSelector(selectForum);
    return (
        <ForumDetailsLoader>
            <ScrollPage>
                <Panel isPadded style={styles.panel}>
                    <Passages text={rules ?? t('more.builtInRules')} />
                    <ForumContact />
                </Panel>
            </ScrollPage>
        </ForumDetailsLoader>
    );
};

export default CommunityRulesScreen;
