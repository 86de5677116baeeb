import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { pickVersion } from '../../../../common/newsVersions';
import VersionSwitch from '../../components/news/article/VersionSwitch';
import NewsArticle from '../../components/news/NewsArticle';
import NewsCardFace from '../../components/news/NewsCardFace';
import SectionTitle from '../../components/ui/SectionTitle';
import { usePreviewedItem } from '../../hooks/news/usePreviewedItem';
import { useIsWide } from '../../hooks/useIsWide';
import { useLanguage } from '../../hooks/useLanguage';
import { styles } from '../../styles/screens/news/NewsPreviewScreenStyles';

const NewsPreviewScreen = ({ route }) => {
    const { t } = useTranslation();
    const item = usePreviewedItem(route.params.draft);
    const [wanted, setWanted] = useState(useLanguage());
    const { language } = pickVersion(item, wanted);

    return (
        <ScrollView contentContainerStyle={styles.page}>
            {item.translation && <VersionSwitch language={language} onChoose={setWanted} />}
            <View style={styles.card}>
                <SectionTitle text={t('newsEditor.preview.card')} />
                <NewsCardFace item={item} language={language} isWide={useIsWide()} />
                <SectionTitle text={t('newsEditor.preview.article')} />
            </View>
            <View style={styles.article}>
                <NewsArticle key={language} item={item} language={language} />
            </View>
        </ScrollView>
    );
};

export default NewsPreviewScreen;
