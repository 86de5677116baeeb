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
    selectThemeChoice,
    themeChosen,
} from '../../store/preferencesSlice';

const THEMES = ['system', 'light', 'dark'];

const Choices = ({ name, choices, chosen, onChoose }) => {
    const { t } = useTranslation();
    return (
        <>
            <SectionTitle text={t(`more.${name}`)} />
            <Panel role="radiogroup" aria-label={t(`more.${name}`)}>
                {choices.map((choice) => (
                    <ChoiceRow
                        key={choice}
                        label={t(`more.${name}s.${choice}`)}
                        isChosen={choice === chosen}
                        onPress={() => onChoose(choice)}
                    />
                ))}
            </Panel>
        </>
    );
};

const SettingsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const language = useSelector(selectLanguageChoice);
    const theme = useSelector(selectThemeChoice);
    const notificationsEnabled = useSelector(selectNotificationsEnabled);

    return (
        <ScrollPage>
            <Choices
                name="language"
                choices={LANGUAGES}
                chosen={language}
                onChoose={(choice) => dispatch(languageChosen(choice))}
            />
            <Choices
                name="theme"
                choices={THEMES}
                chosen={theme}
                onChoose={(choice) => dispatch(themeChosen(choice))}
            />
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
