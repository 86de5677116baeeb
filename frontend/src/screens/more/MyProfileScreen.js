import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { PROFILE_FIELDS } from '../../../../common/fields';
import { TEXT_LIMITS } from '../../../../common/limits';
import AvatarEditor from '../../components/common/AvatarEditor';
import FormField from '../../components/common/FormField';
import ResumedDraftNote from '../../components/common/ResumedDraftNote';
import ScrollPage from '../../components/common/ScrollPage';
import SignOutRow from '../../components/common/SignOutRow';
import SubmitButton from '../../components/common/SubmitButton';
import MenuRow from '../../components/ui/MenuRow';
import Panel from '../../components/ui/Panel';
import { SCREENS } from '../../constants/screens';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useNotices } from '../../hooks/useNotices';
import { selectAccount } from '../../store/accountSlice';
import { saveProfile } from '../../store/accountThunks';
import { isolate } from '../../utils/bidi';

const { displayName, phone, bio } = PROFILE_FIELDS;

const MyProfileScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { notify } = useNotices();
    const account = useSelector(selectAccount);
    const form = useCheckedForm({
        fields: { displayName, phone, bio },
        defaultValues: {
            displayName: account?.displayName,
            phone: account?.phone,
            bio: account?.bio,
        },
        draftName: 'profile',
        onSubmit: async (changes) => {
            const isSent = await dispatch(saveProfile(changes));
            notify(t(isSent ? 'common.saved' : 'more.profileWaits'));
        },
    });

    return (
        <ScrollPage>
            <Panel isPadded>
                <AvatarEditor />
                <ResumedDraftNote form={form} />
                <FormField
                    form={form}
                    name="displayName"
                    label={t('auth.displayName')}
                    submitsForm
                />
                <FormField
                    form={form}
                    name="phone"
                    kind="phone"
                    label={t('auth.phone')}
                    hint={t('auth.contactPrivacy')}
                    submitsForm
                />
                <FormField
                    form={form}
                    name="bio"
                    label={t('more.bio')}
                    max={TEXT_LIMITS.bio.max}
                    multiline
                />
                <SubmitButton form={form} label={t('common.save')} />
            </Panel>
            <Panel>
                <MenuRow
                    icon="email-outline"
                    label={t('more.changeEmail')}
                    hint={isolate(account?.email)}
                    onPress={() => navigation.navigate(SCREENS.changeEmail)}
                />
                <SignOutRow />
                <MenuRow
                    icon="account-remove-outline"
                    label={t('more.deleteAccount')}
                    isDestructive
                    onPress={() => navigation.navigate(SCREENS.deleteAccount)}
                />
            </Panel>
        </ScrollPage>
    );
};

export default MyProfileScreen;
