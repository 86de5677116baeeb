import { useEffect, useRef, useState } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import AppNotices from './components/common/AppNotices';
import CrashGuard from './components/common/CrashGuard';
import PlatformRoot from './components/common/PlatformRoot';
import ThemeRoot from './components/common/ThemeRoot';
import BehindOverlays from './components/ui/overlays/BehindOverlays';
import TapGuard from './components/ui/TapGuard';
import { paperTheme } from './constants/theme';
import { followChosenLanguage } from './hooks/useInterfaceLanguage';
import './locales/i18n';
import ForumNavigation, { loadMemberStore } from './navigation/ForumNavigation';
import { takeStateBeforeReload } from './services/device/interaction/layoutDirection';
import { defineBackgroundTask } from './services/device/notifications/backgroundTask';
import { createAppStore } from './store/appStore';
import { startStore } from './store/startUp';
import { styles } from './styles/AppStyles';

// Android mounts App anew whenever it recreates the activity, and uploads must outlive that.
const store = createAppStore(loadMemberStore);
const storeStarted = startStore(store).then(() => followChosenLanguage(store));

defineBackgroundTask(async () => {
    const [{ checkForum }] = await Promise.all([loadMemberStore(), storeStarted]);
    await store.dispatch(checkForum());
});

const App = () => {
    const [isStarted, setStarted] = useState(false);
    // Kept above ThemeRoot, which on Android mounts the navigation anew.
    const placeRef = useRef(undefined);

    useEffect(() => {
        Promise.all([takeStateBeforeReload(), storeStarted]).then(([navigationState]) => {
            placeRef.current = navigationState;
            setStarted(true);
        });
    }, []);

    if (!isStarted) return null;
    return (
        <Provider store={store}>
            <ThemeRoot>
                <PlatformRoot style={styles.window}>
                    <SafeAreaProvider>
                        <TapGuard>
                            <PaperProvider theme={paperTheme}>
                                <BehindOverlays style={styles.column}>
                                    <CrashGuard>
                                        <ForumNavigation placeRef={placeRef} />
                                    </CrashGuard>
                                    <AppNotices />
                                </BehindOverlays>
                            </PaperProvider>
                        </TapGuard>
                    </SafeAreaProvider>
                </PlatformRoot>
            </ThemeRoot>
        </Provider>
    );
};

export default App;
