import { useTranslation } from 'react-i18next';

import { LANGUAGE_DIRECTIONS } from '../../../../../common/vocabulary';
import { colors } from '../../../constants/theme';
import { styles } from '../../../styles/components/news/article/NewsArticleStyles';
import Glyph from '../../ui/Glyph';
import ChoicePills from '../../ui/inputs/ChoicePills';

const VersionSwitch = ({ language, onChoose }) => {
    const { t } = useTranslation();
    return (
        <ChoicePills
            label={t('news.readIn')}
            texts="more.languages"
            choices={Object.keys(LANGUAGE_DIRECTIONS)}
            chosen={language}
            onChoose={onChoose}
            style={styles.versions}
        >
            <Glyph name="translate" size={20} color={colors.textMuted} />
        </ChoicePills>
    );
};

export default VersionSwitch;
