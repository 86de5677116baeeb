import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { LANGUAGES } from '../../../../common/vocabulary';
import ScrollPage from '../../components/common/ScrollPage';
import MenuRow from '../../components/ui/buttons/MenuRow';
import Glyph from '../../components/ui/Glyph';
import ChoiceRow from '../../components/ui/inputs/ChoiceRow';
import SwitchRow from '../../components/ui/inputs/SwitchRow';
import Panel from '../../components/ui/Panel';
import SectionTitle from '../../components/ui/SectionTitle';
import { SCREENS } from '../../constants/screens';
import {
    languageChosen,
    notificationsToggled,
    selectLanguageChoice,
    selectNotificationsEnabled,
} from '../../store/preferencesSlice';

const SettingsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const choice = useSelector(selectLanguageChoice);
    const notificationsEnabled = useSelector(selectNotificationsEnabled);

    return (
        <ScrollPage>
            <SectionTitle text={t('more.language')} />
            <Panel role="radiogroup" aria-label={t('more.language')}>
                {LANGUAGES.map((language) => (
                    <ChoiceRow
                        key={language}
                        label={t(`more.languages.${language}`)}
                        isChosen={language === choice}
                        onPress={() => dispatch(languageChosen(language))}
                    />
                ))}
            </Panel>
            <Panel>
                <SwitchRow
                    icon="bell-outline"
                    label={t('more.notifications')}
                    hint={t('more.notificationsHint')}
                    isOn={notificationsEnabled}
                    onChange={(isOn) => dispatch(notificationsToggled(isOn))}
                />
                <MenuRow
                    icon="account-cancel-outline"
                    label={t('more.blockedMembers')}
                    onPress={() => navigation.navigate(SCREENS.blockedMembers)}
                >
                    <Glyph name="chevron-right" />
                </MenuRow>
            </Panel>
        </ScrollPage>
    );
};

export default SettingsScreen;
