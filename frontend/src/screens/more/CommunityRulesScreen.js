import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ForumContact from '../../components/common/ForumContact';
import LinkedText from '../../components/common/LinkedText';
import ScrollPage from '../../components/common/ScrollPage';
import WhenForumKnown from '../../components/common/WhenForumKnown';
import Panel from '../../components/ui/Panel';
import { selectForum } from '../../store/forumSlice';

const CommunityRulesScreen = () => {
    const { t } = useTranslation();
    const { rules } = useSelector(selectForum);
    // Paragraph by paragraph, since editors may write the rules in both languages.
    const paragraphs = (rules ?? t('more.builtInRules')).split(/\n{2,}/);
    return (
        <WhenForumKnown>
            <ScrollPage>
                <Panel isPadded>
                    {paragraphs.map((paragraph, index) => (
                        <LinkedText key={index} selectable text={paragraph} />
                    ))}
                    <ForumContact />
                </Panel>
            </ScrollPage>
        </WhenForumKnown>
    );
};

export default CommunityRulesScreen;
