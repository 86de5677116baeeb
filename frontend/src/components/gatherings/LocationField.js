import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { coordinates, formatCoordinates } from '../../../../common/coordinates';
import { findLink } from '../../../../common/mapLinks';
import { useList } from '../../hooks/useList';
import { useSettledValue } from '../../hooks/useSettledValue';
import { gatheringList } from '../../store/gatherings/gatheringLists';
import { isolate } from '../../utils/text/bidi';
import FormField from '../forms/FormField';

import PinMap from './PinMap';

/** The form's `location`: coordinates or a maps link, which placing the pin fills in. */
const LocationField = ({ form }) => {
    const { t } = useTranslation();
    const typed = useSettledValue(useWatch({ control: form.control, name: 'location' }));
    const pin = coordinates(typed).value;
    const knownPlace = useList(gatheringList).items[0];

    return (
        <>
            <FormField
                form={form}
                name="location"
                kind="code"
                label={t('gatherings.location')}
                hint={
                    pin && findLink(typed)
                        ? t('gatherings.linkRead', { place: isolate(formatCoordinates(pin)) })
                        : t('gatherings.locationHint')
                }
            />
            <PinMap
                pin={pin}
                around={pin ?? knownPlace}
                label={t('gatherings.placePin')}
                onPlace={(place) =>
                    form.setValue('location', formatCoordinates(place), { shouldValidate: true })
                }
            />
        </>
    );
};

export default LocationField;
