import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { listClashes } from '../../../../../common/edits';
import {
    getDraftName,
    getPictureFields,
    picturesMerged,
    selectNewsDraft,
    toPictureEdit,
} from '../../../store/news/newsDraftsSlice';
import { styles as field } from '../../../styles/components/news/editor/PicturesFieldStyles';
import Picture from '../../pictures/Picture';
import CalloutButton from '../../ui/buttons/CalloutButton';
import Callout from '../../ui/Callout';
import WrittenText from '../../ui/WrittenText';

/** Shows the pictures that another editor has saved in `item`, if the draft would replace them. */
const PictureClashNote = ({ item }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const draft = useSelector((state) => selectNewsDraft(state, getDraftName(item.id)));
    if (listClashes(toPictureEdit(draft, item), getPictureFields(item)).length === 0) return null;
    const total = item.images.length;
    return (
        <Callout look="warning" text={t('news.pictureClash')}>
            <View style={field.grid}>
                {item.images.map((media, at) => (
                    <View key={media.url} style={field.cell}>
                        <Picture
                            media={media}
                            label={t('pictures.position', { number: at + 1, total })}
                            style={field.theirs}
                        />
                    </View>
                ))}
            </View>
            {item.captions?.map(
                (caption, at) =>
                    caption !== '' && (
                        <WrittenText
                            key={at}
                            variant="small"
                            text={`${at + 1}. ${caption}`}
                            selectable
                        />
                    )
            )}
            <CalloutButton
                label={t('news.mergePictures')}
                onPress={() => dispatch(picturesMerged(item))}
            />
        </Callout>
    );
};

export default PictureClashNote;
