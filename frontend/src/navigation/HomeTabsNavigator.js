import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import Glyph from '../components/ui/Glyph';
import { APP_WIDTH, colors, RAIL_WIDTH } from '../constants/theme';
import { useCountedBar } from '../hooks/useBarSizes';
import { HasTabBar } from '../hooks/useHasTabBar';
import { useIsKeyboardUp } from '../hooks/useIsKeyboardUp';
import { useList } from '../hooks/useList';
import { TAB_BACK_BEHAVIOUR } from '../services/device/interaction/backButton';
import { toTabLabel } from '../services/device/interaction/screenReader';
import { gatheringList } from '../store/gatherings/gatheringLists';
import { selectHostNeedsCare } from '../store/hostFeature';
import { newsList } from '../store/news/newsList';
import { selectUnreadNewsCount } from '../store/news/unreadNews';
import { selectFailedCount } from '../store/room/outbox/outboxSlice';
import { selectUnreadCount } from '../store/room/roomSelectors';
import { selectOpenReportCount } from '../store/safety/safetySlice';
import { RAIL_HEIGHT, styles, TAB_BAR_HEIGHT } from '../styles/navigation/HomeTabsNavigatorStyles';
import { describeUnread, shortenCount } from '../utils/chat/unreadLabel';

import DescribedTab from './DescribedTab';
import TabScene from './TabScene';
import {
    ChatNavigator,
    GatheringNavigator,
    MoreNavigator,
    NewsNavigator,
    RemindersNavigator,
} from './tabStacks';
import { useNotificationTaps } from './useNotificationTaps';

const Tab = createBottomTabNavigator();

const HOME_TABS = [
    { id: 'news', stack: NewsNavigator, icons: ['newspaper-variant', 'newspaper-variant-outline'] },
    {
        id: 'gathering',
        stack: GatheringNavigator,
        icons: ['account-group', 'account-group-outline'],
    },
    { id: 'chat', stack: ChatNavigator, icons: ['chat', 'chat-outline'] },
    { id: 'reminders', stack: RemindersNavigator, icons: ['bell', 'bell-outline'] },
    {
        id: 'more',
        stack: MoreNavigator,
        icons: ['dots-horizontal-circle', 'dots-horizontal-circle-outline'],
    },
];

export const HOME_LINKS = {
    screens: Object.fromEntries(HOME_TABS.map(({ id, stack }) => [id, stack.links])),
};

const COUNT_TEXTS = {
    news: (t, count) => t('news.unreadCount', { count }),
    chat: (t, count) => describeUnread(t, 'newMessages', count),
    more: (t, count) => `${t('more.openReports')}: ${count}`,
};

// The rail's style puts it at the start. With 'left', turning a phone would reorder the page's
// elements, and every list would lose its place.
const RAIL = {
    tabBarPosition: 'right',
    tabBarVariant: 'material',
    tabBarActiveBackgroundColor: colors.primarySoft,
    tabBarStyle: styles.rail,
    sceneStyle: styles.besideRail,
};

const Tabs = ({ navigation }) => {
    useNotificationTaps(navigation);
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const hasRail = width >= APP_WIDTH && height >= RAIL_HEIGHT;
    const isKeyboardUp = useIsKeyboardUp();
    const [isInChat, setInChat] = useState(false);
    const counts = {
        news: useSelector(selectUnreadNewsCount),
        // The room shows its own count, and a badge would blink for each message as it is read.
        chat: useSelector((state) => (isInChat ? 0 : selectUnreadCount(state))),
        more: useSelector(selectOpenReportCount),
    };
    const failedCount = useSelector(selectFailedCount);
    const needsCare = useSelector(selectHostNeedsCare);
    const alerts = {
        chat: failedCount > 0 && t('chat.notSent', { count: failedCount }),
        // Reports lead an editor to the same screen.
        more: needsCare && counts.more === 0 && t('more.host.needsCare'),
    };

    const getOptions = ({ id, icons: [filled, outline] }) => {
        const title = t(`common.tabs.${id}`);
        const alert = alerts[id];
        const count = alert ? 0 : counts[id];
        const badge = alert ? '!' : shortenCount(count);
        const description = alert || (count > 0 ? COUNT_TEXTS[id](t, count) : '');
        return {
            title,
            tabBarAccessibilityLabel: toTabLabel(title),
            tabBarButton: (button) => <DescribedTab {...button} description={description} />,
            tabBarBadge: badge ? <Text aria-hidden>{badge}</Text> : undefined,
            tabBarBadgeStyle: [styles.badge, count > 9 && styles.wideBadge],
            tabBarIcon: ({ focused, color }) => (
                <Glyph name={focused ? filled : outline} color={color} />
            ),
        };
    };

    const barHeight = TAB_BAR_HEIGHT + bottom;
    const isFocused = useIsFocused();
    useCountedBar('tabs', isFocused ? (hasRail ? bottom : barHeight) : null);
    useCountedBar('rail', isFocused && hasRail ? RAIL_WIDTH : null);
    const bar = { tabBarStyle: isKeyboardUp ? styles.away : { height: barHeight } };

    return (
        <Tab.Navigator
            backBehavior={TAB_BACK_BEHAVIOUR}
            screenLayout={({ children }) => (
                <HasTabBar value={!hasRail}>
                    <TabScene>{children}</TabScene>
                </HasTabBar>
            )}
            screenListeners={({ route }) => ({ focus: () => setInChat(route.name === 'chat') })}
            screenOptions={{
                headerShown: false,
                tabBarInactiveTintColor: colors.textMuted,
                tabBarLabelPosition: 'below-icon',
                tabBarAllowFontScaling: false,
                tabBarLabelStyle: styles.label,
                ...(hasRail ? RAIL : bar),
            }}
        >
            {HOME_TABS.map((tab) => (
                <Tab.Screen
                    key={tab.id}
                    name={tab.id}
                    component={tab.stack}
                    options={getOptions(tab)}
                />
            ))}
        </Tab.Navigator>
    );
};

/** Keeps these up to date whichever tab is open, so that they can be read offline. */
const OfflineLists = () => {
    useList(newsList);
    useList(gatheringList);
    return null;
};

// Side by side, or each step of a list's fetching would render all the tabs again.
const HomeTabsNavigator = ({ navigation }) => (
    <>
        <Tabs navigation={navigation} />
        <OfflineLists />
    </>
);

export default HomeTabsNavigator;
