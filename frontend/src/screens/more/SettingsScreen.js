import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { LANGUAGES } from '../../../../common/vocabulary';
import ScrollPage from '../../components/common/ScrollPage';
import NotificationAdvice from '../../components/reminders/NotificationAdvice';
import MenuRow from '../../components/ui/buttons/MenuRow';
import ChoiceRows from '../../components/ui/inputs/ChoiceRows';
import SwitchRow from '../../components/ui/inputs/SwitchRow';
import Panel from '../../components/ui/Panel';
import SectionTitle from '../../components/ui/SectionTitle';
import {
    chatLevelChosen,
    languageChosen,
    messageTextToggled,
    notificationsToggled,
    selectChatLevel,
    selectLanguageChoice,
    selectNotificationsEnabled,
    selectShowsMessageText,
    selectThemeChoice,
    themeChosen,
} from '../../store/preferencesSlice';
import { askForNotifications } from '../../store/reminders/notificationThunks';
import { CHAT_LEVELS } from '../../utils/pushRule';

const THEMES = ['system', 'light', 'dark'];

const Choices = ({ name, choices, ...choosing }) => {
    const { t } = useTranslation();
    return (
        <>
            <SectionTitle text={t(name)} />
            <Panel>
                <ChoiceRows
                    label={t(name)}
                    choices={choices.map((value) => ({ value, label: t(`${name}s.${value}`) }))}
                    {...choosing}
                />
            </Panel>
        </>
    );
};

const NotificationSettings = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const isEnabled = useSelector(selectNotificationsEnabled);
    const chatLevel = useSelector(selectChatLevel);
    const showsText = useSelector(selectShowsMessageText);

    const toggle = (isOn) => {
        dispatch(notificationsToggled(isOn));
        dispatch(askForNotifications());
    };
    const chooseLevel = (level) => {
        dispatch(chatLevelChosen(level));
        if (level !== 'none') dispatch(askForNotifications());
    };

    return (
        <>
            <Panel>
                <SwitchRow
                    icon="bell-outline"
                    label={t('more.notifications')}
                    hint={t('notifications.hint')}
                    isOn={isEnabled}
                    onChange={toggle}
                />
                {isEnabled && (
                    <SwitchRow
                        icon="eye-outline"
                        label={t('notifications.showText')}
                        hint={t('notifications.showTextHint')}
                        isOn={showsText}
                        onChange={(isOn) => dispatch(messageTextToggled(isOn))}
                    />
                )}
            </Panel>
            {isEnabled && (
                <>
                    <NotificationAdvice topic="notifications" />
                    <Choices
                        name="notifications.chatLevel"
                        choices={CHAT_LEVELS}
                        chosen={chatLevel}
                        onChoose={chooseLevel}
                    />
                </>
            )}
        </>
    );
};

const SettingsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const language = useSelector(selectLanguageChoice);
    const theme = useSelector(selectThemeChoice);

    return (
        <ScrollPage>
            <Choices
                name="more.language"
                choices={LANGUAGES}
                chosen={language}
                onChoose={(choice) => dispatch(languageChosen(choice))}
            />
            <Choices
                name="more.theme"
                choices={THEMES}
                chosen={theme}
                onChoose={(choice) => dispatch(themeChosen(choice))}
            />
            <NotificationSettings />
            <Panel>
                <MenuRow
                    icon="account-cancel-outline"
                    label={t('more.blockedMembers')}
                    onPress={() => navigation.navigate('blockedMembers')}
                    hasChevron
                />
            </Panel>
        </ScrollPage>
    );
};

export default SettingsScreen;
