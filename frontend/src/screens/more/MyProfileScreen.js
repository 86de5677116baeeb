import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { PROFILE_FIELDS } from '../../../../common/fields';
import { TEXT_LIMITS } from '../../../../common/limits';
import AvatarEditor from '../../components/accounts/AvatarEditor';
import SignOutRow from '../../components/accounts/SignOutRow';
import ScrollPage from '../../components/common/ScrollPage';
import FormField from '../../components/forms/FormField';
import ResumedDraftNote from '../../components/forms/ResumedDraftNote';
import SubmitButton from '../../components/forms/SubmitButton';
import MenuRow from '../../components/ui/buttons/MenuRow';
import Panel from '../../components/ui/Panel';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useNotices } from '../../hooks/useNotices';
import { selectAccount } from '../../store/account/accountSlice';
import { saveProfile } from '../../store/account/accountThunks';
import { isolate } from '../../utils/text/bidi';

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
                    hint={t('more.seenBy.members')}
                    submitsForm
                />
                <FormField
                    form={form}
                    name="phone"
                    kind="phone"
                    label={t('auth.phone')}
                    hint={t('more.seenBy.editors')}
                    submitsForm
                />
                <FormField
                    form={form}
                    name="bio"
                    label={t('more.bio')}
                    hint={t('more.seenBy.editors')}
                    max={TEXT_LIMITS.bio.max}
                    multiline
                />
                <SubmitButton form={form} label={t('common.save')} />
            </Panel>
            <Panel>
                <MenuRow
                    icon="email-outline"
                    label={t('more.changeEmail')}
                    hint={`${isolate(account?.email)}\n${t('more.seenBy.editors')}`}
                    onPress={() => navigation.navigate('changeEmail')}
                />
                <MenuRow
                    icon="lock-outline"
                    label={t('more.changePassword')}
                    onPress={() => navigation.navigate('changePassword')}
                />
                <SignOutRow />
                <MenuRow
                    icon="account-remove-outline"
                    label={t('more.deleteAccount')}
                    isDestructive
                    onPress={() => navigation.navigate('deleteAccount')}
                />
            </Panel>
        </ScrollPage>
    );
};

export default MyProfileScreen;
