import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import AppNotices from './components/common/AppNotices';
import CrashGuard from './components/common/CrashGuard';
import PlatformRoot from './components/common/PlatformRoot';
import { paperTheme } from './constants/theme';
import './locales/i18n';
import ForumNavigation from './navigation/ForumNavigation';
import { takeStateBeforeReload } from './services/device/layoutDirection';
import { createAppStore } from './store/appStore';
import { startStore } from './store/startUp';
import { styles } from './styles/AppStyles';

const App = () => {
    const [store] = useState(createAppStore);
    const [start, setStart] = useState(null);

    useEffect(() => {
        Promise.all([takeStateBeforeReload(), startStore(store)]).then(([navigationState]) =>
            setStart({ navigationState })
        );
    }, [store]);

    if (!start) return null;
    return (
        <Provider store={store}>
            <PlatformRoot style={styles.window}>
                <SafeAreaProvider>
                    <PaperProvider theme={paperTheme}>
                        <View style={styles.column}>
                            <CrashGuard>
                                <ForumNavigation initialState={start.navigationState} />
                            </CrashGuard>
                            <AppNotices />
                        </View>
                    </PaperProvider>
                </SafeAreaProvider>
            </PlatformRoot>
        </Provider>
    );
};

export default App;
