import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectAccountId } from '../../store/account/accountSlice';
import { styles } from '../../styles/components/accounts/MemberCardStyles';
import { isolate } from '../../utils/text/bidi';
import { squeezeBlankLines } from '../../utils/text/excerpt';
import AppText from '../ui/AppText';
import GlyphButton from '../ui/buttons/GlyphButton';
import SwitchRow from '../ui/inputs/SwitchRow';
import ActionSheet from '../ui/overlays/ActionSheet';
import ConfirmDialog from '../ui/overlays/ConfirmDialog';
import Panel from '../ui/Panel';
import WrittenText from '../ui/WrittenText';

import PersonAvatar from './PersonAvatar';

// Each has its texts at `more.membership.<id>`.
const STEPS = {
    appoint: { icon: 'shield-account-outline', changes: { role: 'editor' } },
    demote: { icon: 'shield-off-outline', changes: { role: 'member' } },
    suspend: { icon: 'account-cancel-outline', changes: { suspended: true }, isDestructive: true },
    clear: { icon: 'message-off-outline', clearsMessages: true, isDestructive: true },
    restore: { icon: 'account-check-outline', changes: { suspended: false } },
};

const StepDialog = ({ member, step, onChange, onClose }) => {
    const { t } = useTranslation();
    const { changes, isDestructive } = STEPS[step];
    const [clearsMessages, setClearsMessages] = useState(Boolean(STEPS[step].clearsMessages));
    return (
        <ConfirmDialog
            title={isolate(member.displayName)}
            text={t(`more.membership.${step}.effect`)}
            confirmLabel={t(`more.membership.${step}.label`)}
            isDestructive={isDestructive}
            onConfirm={() => onChange(member, { changes, clearsMessages })}
            onClose={onClose}
        >
            {member.role === 'editor' && !member.suspended && (
                <AppText tone="muted">{t('joining.knowsInvitations')}</AppText>
            )}
            {step === 'suspend' && (
                <View style={styles.option}>
                    <SwitchRow
                        label={t('more.membership.clear.label')}
                        hint={t('more.clearing.hint')}
                        isOn={clearsMessages}
                        onChange={setClearsMessages}
                    />
                </View>
            )}
        </ConfirmDialog>
    );
};

/** `onChange` gets the member and `{ changes?, clearsMessages }`. */
const MemberCard = ({ member, onChange }) => {
    const { t } = useTranslation();
    const [isChoosing, setChoosing] = useState(false);
    const [step, setStep] = useState(null);
    const name = isolate(member.displayName);
    const isEditor = member.role === 'editor';
    const isOwn = useSelector(selectAccountId) === member.id;
    const steps = [isEditor ? 'demote' : 'appoint'];
    if (!isOwn) steps.push(...(member.suspended ? ['restore', 'clear'] : ['suspend']));

    const toAction = (id) => ({
        icon: STEPS[id].icon,
        isDestructive: STEPS[id].isDestructive,
        label: t(`more.membership.${id}.label`),
        onPress: () => setStep(id),
    });

    return (
        <Panel style={styles.card}>
            <PersonAvatar person={member} size={44} />
            <View style={styles.texts}>
                <AppText variant="strong">{name}</AppText>
                {[member.email, member.phone].filter(Boolean).map((contact) => (
                    <AppText key={contact} selectable variant="small" tone="muted" direction="ltr">
                        {contact}
                    </AppText>
                ))}
                {member.bio && (
                    <WrittenText
                        variant="small"
                        text={squeezeBlankLines(member.bio)}
                        style={styles.bio}
                    />
                )}
                {isEditor && (
                    <AppText variant="label" tone="primary">
                        {t('more.roles.editor')}
                    </AppText>
                )}
                {member.suspended && (
                    <AppText variant="label" tone="error">
                        {t('more.suspended')}
                    </AppText>
                )}
            </View>
            <GlyphButton
                icon="dots-vertical"
                label={t('more.manageMember', { name: member.displayName })}
                onPress={() => setChoosing(true)}
            />
            {isChoosing && (
                <ActionSheet
                    title={name}
                    actions={steps.map(toAction)}
                    onClose={() => setChoosing(false)}
                />
            )}
            {step && (
                <StepDialog
                    member={member}
                    step={step}
                    onChange={onChange}
                    onClose={() => setStep(null)}
                />
            )}
        </Panel>
    );
};

export default MemberCard;
