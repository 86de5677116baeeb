import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NEWS_PICTURES } from '../../../../../common/limits';
import { colors } from '../../../constants/theme';
import { usePickerActions } from '../../../hooks/media/usePickerActions';
import { getEditedId } from '../../../store/news/newsDraftsSlice';
import { styles } from '../../../styles/components/news/editor/PicturesFieldStyles';
import { describeFailure } from '../../../utils/failures';
import { isolate } from '../../../utils/text/bidi';
import SortableList from '../../lists/sorting/SortableList';
import AppText from '../../ui/AppText';
import Tappable from '../../ui/buttons/Tappable';
import Callout from '../../ui/Callout';
import Glyph from '../../ui/Glyph';
import LabelledField from '../../ui/inputs/LabelledField';
import ActionSheet from '../../ui/overlays/ActionSheet';

import CoverField from './CoverField';
import PictureRow from './PictureRow';

/** Adds, captions, orders and removes the pictures that `useDraftPictures` gives as `draft`. */
const PicturesField = ({ draft, error, isLocked, scrollerRef }) => {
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
        // A blank draft has no name yet after a restart, so any new one takes the pick.
        name: getEditedId(draft.name) || 'newNews',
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
    const renderRow = ({ key }, handle) => {
        const index = pictures.findIndex((each) => each.key === key);
        // A phone's list may draw a picture once more after it has gone.
        if (index < 0) return null;
        return (
            <PictureRow
                draft={{ ...draft, move }}
                index={index}
                handle={handle}
                isChosen={key === chosen.key}
                isLocked={isLocked}
                onChoose={() => setChosenKey(key)}
            />
        );
    };

    return (
        <LabelledField
            label={t('news.pictures')}
            error={error || (failedCount > 0 && t('news.notUploaded', { count: failedCount }))}
            hint={t(isWaiting ? 'news.uploadsWait' : 'news.picturesHint')}
            tally={{ count: total, max: NEWS_PICTURES.max }}
        >
            {total > 0 && (
                <CoverField
                    key={pictures[0].key}
                    picture={pictures[0]}
                    isLocked={isLocked}
                    onFocusChange={(focus) => draft.describe(pictures[0].key, { focus })}
                />
            )}
            <View
                role={total > 0 ? 'radiogroup' : undefined}
                aria-label={total > 0 ? t('news.pictures') : undefined}
            >
                <SortableList
                    items={pictures}
                    renderItem={renderRow}
                    isLocked={isLocked}
                    scrollerRef={scrollerRef}
                    onMove={move}
                />
            </View>
            {room > 0 && (
                <Tappable
                    {...adding}
                    style={[
                        styles.invitation,
                        total > 0 ? styles.more : styles.first,
                        total === 0 && error && styles.invalid,
                    ]}
                >
                    <Glyph
                        name="image-plus-outline"
                        size={total > 0 ? 24 : 40}
                        color={colors.primary}
                    />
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
