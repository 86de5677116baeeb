import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NEWS_PICTURES } from '../../../../../common/limits';
import { colors } from '../../../constants/theme';
import { usePickerActions } from '../../../hooks/media/usePickerActions';
import { styles } from '../../../styles/components/news/editor/PicturesFieldStyles';
import { describeFailure } from '../../../utils/failures';
import { isolate } from '../../../utils/text/bidi';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';
import Callout from '../../ui/Callout';
import Glyph from '../../ui/Glyph';
import LabelledField from '../../ui/inputs/LabelledField';
import ActionSheet from '../../ui/overlays/ActionSheet';
import Thumbnail from '../Thumbnail';

import ChosenPicture from './ChosenPicture';
import DraftPicture from './DraftPicture';

/** Adds, orders and removes the pictures that `useDraftPictures` gives as `draft`. */
const PicturesField = ({ draft, error, isLocked }) => {
    const { t } = useTranslation();
    const { pictures } = draft;
    const [chosenKey, setChosenKey] = useState(null);
    const [isAdding, setAdding] = useState(false);
    const [refusals, setRefusals] = useState([]);
    const total = pictures.length;
    const room = NEWS_PICTURES.max - total;

    // Until the editor chooses one, a picture that needs attention shows, or else the cover.
    const chosen =
        pictures.find(({ key }) => key === chosenKey) ??
        pictures.find(({ failure }) => failure) ??
        pictures[0];
    const move = (from, to) => {
        setChosenKey(chosen.key);
        draft.move(from, to);
    };

    const sources = usePickerActions({
        name: draft.name,
        limit: room,
        onPicked: (picked) => draft.add(picked.map(({ file }) => file)).then(setRefusals),
    });
    const adding = {
        'aria-label': t('pictures.add'),
        disabled: isLocked,
        onPress: () => (sources.length > 1 ? setAdding(true) : sources[0].onPress()),
    };

    const failedCount = pictures.filter(({ failure }) => failure).length;
    const isWaiting = pictures.some(({ status }) => status === 'waiting');
    const describe = ({ status }, at) =>
        t('news.draftPicture', {
            position: t('pictures.position', { number: at + 1, total }),
            status: t(`news.status.${status}`),
        });

    return (
        <LabelledField
            label={t('news.pictures')}
            error={error || (failedCount > 0 && t('news.notUploaded', { count: failedCount }))}
            hint={t(isWaiting ? 'news.uploadsWait' : 'news.picturesHint')}
            tally={`${total} / ${NEWS_PICTURES.max}`}
        >
            {chosen ? (
                <>
                    <ChosenPicture
                        draft={{ ...draft, move }}
                        index={pictures.indexOf(chosen)}
                        isLocked={isLocked}
                    />
                    <View role="radiogroup" aria-label={t('news.pictures')} style={styles.grid}>
                        {pictures.map((picture, at) => (
                            <Thumbnail
                                key={picture.key}
                                label={describe(picture, at)}
                                isChosen={picture === chosen}
                                onPress={() => setChosenKey(picture.key)}
                                style={styles.cell}
                            >
                                <DraftPicture picture={picture} />
                            </Thumbnail>
                        ))}
                        {room > 0 && (
                            <Tappable {...adding} style={[styles.cell, styles.addCell]}>
                                <View style={[styles.invitation, styles.addSquare]}>
                                    <Glyph name="plus" color={colors.primary} />
                                </View>
                            </Tappable>
                        )}
                    </View>
                </>
            ) : (
                <Tappable
                    {...adding}
                    style={[styles.invitation, styles.first, error && styles.invalid]}
                >
                    <Glyph name="image-plus-outline" size={40} color={colors.primary} />
                    <AppText variant="strong" tone="primary">
                        {t('pictures.add')}
                    </AppText>
                </Tappable>
            )}
            {refusals.map(({ name, failure }, at) => (
                <Callout
                    key={at}
                    look="error"
                    text={t('news.notAdded', {
                        name: isolate(name),
                        why: describeFailure(t, failure),
                    })}
                />
            ))}
            {isAdding && (
                <ActionSheet
                    title={t('pictures.add')}
                    actions={sources}
                    onClose={() => setAdding(false)}
                />
            )}
        </LabelledField>
    );
};

export default PicturesField;
