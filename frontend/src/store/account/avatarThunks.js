import i18n from '../../locales/i18n';
import { forgetCachedMedia } from '../../services/device/media/mediaCache';
import { noticeShown } from '../noticeSlice';

import { selectAccount } from './accountSlice';
import { sendProfile } from './accountThunks';

/** `avatarUrl` is that of an upload, or null to remove the photo. */
export const replaceAvatar = (avatarUrl) => async (dispatch, getState) => {
    const oldUrl = selectAccount(getState()).avatarUrl;
    await dispatch(sendProfile({ avatarUrl }));
    if (oldUrl && oldUrl !== avatarUrl) forgetCachedMedia([oldUrl]);
    dispatch(noticeShown(i18n.t('more.photoChanged')));
};
