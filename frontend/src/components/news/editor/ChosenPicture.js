import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { styles } from '../../../styles/components/news/editor/PicturesFieldStyles';
import { describeFailure } from '../../../utils/failures';
import CalloutButton from '../../ui/buttons/CalloutButton';
import GlyphButton from '../../ui/buttons/GlyphButton';
import PillButton from '../../ui/buttons/PillButton';
import Callout from '../../ui/Callout';
import PictureTag from '../PictureTag';

import DraftPicture from './DraftPicture';

/** One picture of a draft, large, with its tools. The cover is cropped as its card will crop it. */
const ChosenPicture = ({ draft: { pictures, move, remove, retry }, index, isLocked }) => {
    const { t } = useTranslation();
    const picture = pictures[index];
    const isCover = index === 0;
    const renderMove = (icon, label, to) => (
        <GlyphButton
            icon={icon}
            label={label}
            color={colors.primary}
            disabled={isLocked || !pictures[to]}
            onPress={() => move(index, to)}
        />
    );

    return (
        <View style={styles.chosen}>
            <View style={styles.preview}>
                <DraftPicture
                    key={picture.key}
                    picture={picture}
                    fit={isCover ? 'cover' : 'contain'}
                />
                <PictureTag
                    icon={isCover && 'star'}
                    text={
                        isCover
                            ? t('news.cover')
                            : t('news.position', { number: index + 1, total: pictures.length })
                    }
                />
            </View>
            <View style={styles.tools}>
                {renderMove('arrow-left', t('news.moveEarlier'), index - 1)}
                {renderMove('arrow-right', t('news.moveLater'), index + 1)}
                <PillButton
                    look="plain"
                    label={t('news.makeCover')}
                    disabled={isLocked || isCover}
                    onPress={() => move(index, 0)}
                    style={styles.makeCover}
                />
                <GlyphButton
                    icon="trash-can-outline"
                    label={t('news.removePicture')}
                    color={colors.error}
                    disabled={isLocked}
                    onPress={() => remove(picture.key)}
                />
            </View>
            {picture.failure && (
                <Callout look="error" text={describeFailure(t, picture.failure)}>
                    <CalloutButton
                        icon="refresh"
                        label={t('common.retry')}
                        onPress={() => retry(picture.key)}
                    />
                </Callout>
            )}
        </View>
    );
};

export default ChosenPicture;
