import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { newsCaption } from '../../../../../common/fields';
import { TEXT_LIMITS } from '../../../../../common/limits';
import { countCharacters } from '../../../../../common/text';
import { colors } from '../../../constants/theme';
import { styles } from '../../../styles/components/news/editor/PicturesFieldStyles';
import { describeFailure, describeProblem } from '../../../utils/failures';
import CalloutButton from '../../ui/buttons/CalloutButton';
import GlyphButton from '../../ui/buttons/GlyphButton';
import PillButton from '../../ui/buttons/PillButton';
import Callout from '../../ui/Callout';
import LabelledField from '../../ui/inputs/LabelledField';
import OutlinedInput from '../../ui/inputs/OutlinedInput';
import Thumbnail from '../Thumbnail';

import DraftPicture from './DraftPicture';

const Tools = ({ draft: { pictures, move, remove, retry }, index, isLocked }) => {
    const { t } = useTranslation();
    const { key, failure } = pictures[index];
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
        <>
            <View style={styles.tools}>
                {renderMove('arrow-up', t('news.moveEarlier'), index - 1)}
                {renderMove('arrow-down', t('news.moveLater'), index + 1)}
                <PillButton
                    look="plain"
                    label={t('news.makeCover')}
                    disabled={isLocked || index === 0}
                    onPress={() => move(index, 0)}
                    style={styles.makeCover}
                />
                <GlyphButton
                    icon="trash-can-outline"
                    label={t('news.removePicture')}
                    color={colors.error}
                    disabled={isLocked}
                    onPress={() => remove(key)}
                />
            </View>
            {failure && (
                <Callout look="error" text={describeFailure(t, failure)}>
                    <CalloutButton
                        icon="refresh"
                        label={t('common.retry')}
                        onPress={() => retry(key)}
                    />
                </Callout>
            )}
        </>
    );
};

/** One picture of a draft with its caption and its `handle`. The chosen one also has its tools. */
const PictureRow = ({ draft, index, handle, isChosen, isLocked, onChoose }) => {
    const { t } = useTranslation();
    const picture = draft.pictures[index];
    const { caption = '' } = picture;
    const { problem } = newsCaption(caption);
    const number = index + 1;
    const label = t('news.draftPicture', {
        position: t('pictures.position', { number, total: draft.pictures.length }),
        status: t(`news.status.${picture.status}`),
    });

    return (
        <View style={styles.row}>
            <View style={styles.line}>
                <Thumbnail
                    label={label}
                    isChosen={isChosen}
                    onPress={onChoose}
                    style={styles.thumbnail}
                >
                    <DraftPicture picture={picture} />
                </Thumbnail>
                <LabelledField
                    error={problem && describeProblem(t, problem)}
                    tally={
                        problem && {
                            count: countCharacters(caption.trim()),
                            max: TEXT_LIMITS.newsCaption.max,
                        }
                    }
                    style={styles.caption}
                >
                    <OutlinedInput
                        label={t('newsEditor.captionOf', { number })}
                        placeholder={t('newsEditor.caption')}
                        value={caption}
                        isInvalid={Boolean(problem)}
                        readOnly={isLocked}
                        wraps
                        onChangeText={(text) => draft.describe(picture.key, { caption: text })}
                    />
                </LabelledField>
                {handle}
            </View>
            {isChosen && <Tools draft={draft} index={index} isLocked={isLocked} />}
        </View>
    );
};

export default PictureRow;
