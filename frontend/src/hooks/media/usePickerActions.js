import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';

import { watchForeground } from '../../services/device/foreground';
import {
    findBlockedSources,
    PICKER_SOURCES,
    pickMedia,
    takeInterruptedPick,
} from '../../services/device/media/mediaPicker';
import { selectAccountId } from '../../store/account/accountSlice';
import { useLatest } from '../useLatest';
import { useNotices } from '../useNotices';

const CAMERA_ICONS = { image: 'camera-outline', video: 'video-outline' };

const useBlockedSources = () => {
    const [blocked, setBlocked] = useState([]);
    useEffect(() => {
        const check = () => findBlockedSources().then(setBlocked, () => {});
        check();
        // The system's settings and its permission prompt both send the app to the back.
        return watchForeground((isInFront) => isInFront && check());
    }, []);
    return blocked;
};

/**
 * ActionSheet actions that pick up to `limit` pictures or videos from the library or the camera.
 * `onPicked` gets `[{ kind, file }]`, not yet compressed. A blocked source is disabled, with why.
 * A pick that outlives the app comes to the next user of the same `name`.
 */
export const usePickerActions = ({ name, kinds = ['image'], limit = 1, onPicked }) => {
    const { t } = useTranslation();
    const { notify, notifyFailure } = useNotices();
    const blocked = useBlockedSources();
    const owner = `${useSelector(selectAccountId)}:${name}`;

    const receive = useLatest(async (picking) => {
        try {
            const picked = await picking;
            if (picked.length > limit) notify(t('pictures.someLeftOut', { limit }));
            if (picked.length > 0) await onPicked(picked.slice(0, limit));
        } catch (failure) {
            notifyFailure(failure);
        }
    });
    useEffect(() => void receive(takeInterruptedPick(owner)), [owner, receive]);

    const toAction = (source, wanted, icon, label) =>
        PICKER_SOURCES.includes(source) && {
            icon,
            label,
            disabled: blocked.includes(source),
            hint: blocked.includes(source) ? t(`failures.${source}_denied`) : undefined,
            onPress: () => receive(pickMedia({ source, kinds: wanted, limit, owner })),
        };

    return [
        toAction('library', kinds, 'image-multiple-outline', t('pictures.fromLibrary')),
        // Android's camera takes one kind at a time.
        ...kinds.map((kind) =>
            toAction('camera', [kind], CAMERA_ICONS[kind], t(`pictures.fromCamera.${kind}`))
        ),
        blocked.length > 0 && {
            icon: 'cog-outline',
            label: t('common.openSettings'),
            onPress: () => Linking.openSettings(),
        },
    ].filter(Boolean);
};
