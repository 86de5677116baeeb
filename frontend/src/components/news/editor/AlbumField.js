import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDates } from '../../../hooks/useDates';
import { useList } from '../../../hooks/useList';
import { coverageList, gatheringList } from '../../../store/gatherings/gatheringLists';
import { styles } from '../../../styles/components/news/editor/NewsFormStyles';
import { isolate } from '../../../utils/text/bidi';
import ListFoot from '../../lists/ListFoot';
import ListPlaceholder from '../../lists/ListPlaceholder';
import MenuRow from '../../ui/buttons/MenuRow';
import Callout from '../../ui/Callout';
import ChoiceRows from '../../ui/inputs/ChoiceRows';
import BottomSheet from '../../ui/overlays/BottomSheet';

const AlbumSheet = ({ chosenId, onChoose, onClose }) => {
    const { t } = useTranslation();
    const dates = useDates();
    const list = useList(gatheringList);
    const describe = ({ id, title, startsAt, photoCount: count }) => ({
        value: id,
        label: isolate(title),
        hint: `${dates.date(startsAt)} · ${t('gatherings.photoCount', { count })}`,
    });
    const choices = [
        { value: null, label: t('newsEditor.album.none') },
        ...list.items.filter(({ status }) => status !== 'cancelled').map(describe),
    ];

    return (
        <BottomSheet title={t('newsEditor.album.label')} onClose={onClose}>
            <ChoiceRows
                label={t('newsEditor.album.label')}
                choices={choices}
                chosen={chosenId}
                onChoose={(id) => {
                    onChoose(id);
                    onClose();
                }}
            />
            {choices.length === 1 && (
                <ListPlaceholder
                    list={list}
                    icon="calendar-blank-outline"
                    title={t('newsEditor.album.empty')}
                    help={t('newsEditor.album.emptyHelp')}
                />
            )}
            <ListFoot list={list} />
        </BottomSheet>
    );
};

/** Chooses the gathering whose photos go with a news item. */
const AlbumField = ({ form }) => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control: form.control, name: 'gatheringId' });
    const [isChoosing, setChoosing] = useState(false);
    const id = field.value;
    const listed = useList(gatheringList, undefined, { skip: !id }).items.find(
        (each) => each.id === id
    );
    const { gathering = listed } = useList(coverageList, id, { skip: !id || Boolean(listed) });
    const title = gathering ? isolate(gathering.title) : t('newsEditor.album.linked');

    return (
        <>
            <MenuRow
                icon="image-album"
                label={t('newsEditor.album.label')}
                hint={id ? title : t('newsEditor.album.none')}
                disabled={form.isSubmitting}
                onPress={() => setChoosing(true)}
                hasChevron
            />
            {id && (fieldState.error || gathering === null) && (
                <View style={styles.inset}>
                    <Callout look="error" text={t('newsEditor.album.gone')} />
                </View>
            )}
            {isChoosing && (
                <AlbumSheet
                    chosenId={id}
                    onChoose={field.onChange}
                    onClose={() => setChoosing(false)}
                />
            )}
        </>
    );
};

export default AlbumField;
