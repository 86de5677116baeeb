import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { readInvitationCode } from '../../../../common/invitations';
import { useForumName } from '../../hooks/joining/useForumName';
import { dropFragment } from '../../services/device/sharing/linkFragment';
import { selectForum } from '../../store/forumSlice';
import { invitationReceived } from '../../store/joining/joiningSlice';
import { describeFailure } from '../../utils/failures';
import { isolate } from '../../utils/text/bidi';
import ForumContact from '../common/ForumContact';
import PillButton from '../ui/buttons/PillButton';
import Callout from '../ui/Callout';
import LabelledField from '../ui/inputs/LabelledField';
import OutlinedInput from '../ui/inputs/OutlinedInput';
import Panel from '../ui/Panel';

const InvitationEntry = ({ text, onChange }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const code = readInvitationCode(text);
    const enter = () => {
        if (!code) return;
        // Or a reload would bring back the link that this replaces.
        dropFragment();
        dispatch(invitationReceived(code));
    };
    return (
        <Panel isPadded>
            <LabelledField label={t('auth.invitation')}>
                <OutlinedInput
                    label={t('auth.invitation')}
                    direction="ltr"
                    autoCapitalize="none"
                    autoCorrect={false}
                    value={text}
                    onChangeText={onChange}
                    onSubmitEditing={enter}
                />
            </LabelledField>
            <PillButton
                look="outlined"
                label={t('auth.useInvitation')}
                disabled={!code}
                onPress={enter}
            />
        </Panel>
    );
};

/** Above the form: welcomes the holder of an `invitation`, or says why one is needed and takes it. */
const InvitationNote = ({ invitation: { code, isValid, refusal } }) => {
    const { t } = useTranslation();
    const name = isolate(useForumName());
    const { registrationOpen, needsEditor } = useSelector(selectForum);
    const [typed, setTyped] = useState('');
    const isUnchecked = code && !isValid && !refusal;

    // A link is trusted until it is refused, so that a slow check moves no field under a finger.
    if (isValid || (isUnchecked && !typed)) {
        return <Callout icon="ticket-outline" text={t('auth.invited', { name })} />;
    }
    if (registrationOpen) return null;
    const why = refusal ? describeFailure(t, refusal) : t('failures.registration_closed');
    return (
        <>
            {isUnchecked ? (
                <Callout text={t('auth.invitationUnchecked')} />
            ) : (
                <Callout look="warning" text={why}>
                    <ForumContact variant="small" />
                </Callout>
            )}
            {/* A host would take it for the place of the set-up code. */}
            {!needsEditor && <InvitationEntry text={typed} onChange={setTyped} />}
        </>
    );
};

export default InvitationNote;
