import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDates } from '../../../hooks/useDates';
import { styles } from '../../../styles/components/chat/actions/ReportCardStyles';
import PersonAvatar from '../../accounts/PersonAvatar';
import PersonName from '../../accounts/PersonName';
import AppText from '../../ui/AppText';
import GlyphButton from '../../ui/buttons/GlyphButton';
import PillButton from '../../ui/buttons/PillButton';
import Callout from '../../ui/Callout';
import Panel from '../../ui/Panel';
import WrittenText from '../../ui/WrittenText';
import MessageMedia from '../media/MessageMedia';
import FoldedText from '../message/FoldedText';

// Links are left as plain text: a reported one should not open by a slip of the finger.
const KeptCopy = ({ message, senderEmail, onShowMember }) => {
    const { t } = useTranslation();
    const { dayAndTime } = useDates();
    const [width, setWidth] = useState(null);
    const { sender, text, poll, media } = message;
    return (
        <View style={styles.copy}>
            <View
                style={styles.sender}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
                <PersonAvatar person={sender} size={32} />
                <View style={styles.name}>
                    <PersonName person={sender} />
                    {senderEmail && (
                        <AppText selectable variant="small" tone="muted" direction="ltr">
                            {senderEmail}
                        </AppText>
                    )}
                    <AppText variant="caption" tone="muted">
                        {dayAndTime(message.createdAt)}
                    </AppText>
                </View>
                {sender && (
                    <GlyphButton
                        icon="account-search-outline"
                        label={t('safety.showMember', { name: sender.displayName })}
                        onPress={() => onShowMember(sender.id)}
                    />
                )}
            </View>
            {message.deletedAt && <AppText tone="muted">{t('chat.removed')}</AppText>}
            {media && width !== null && <MessageMedia message={message} maxWidth={width} />}
            {text && <FoldedText text={text} hasLinks={false} />}
            {poll && <WrittenText variant="strong" text={poll.question} />}
            {poll?.options.map(({ id, label }) => (
                <View key={id} style={styles.option}>
                    <AppText aria-hidden>•</AppText>
                    <WrittenText text={label} style={styles.optionLabel} />
                </View>
            ))}
        </View>
    );
};

/** `onAsk` gets the step: 'remove', 'dismiss' or 'close'. Each has texts at `safety.<step>`. */
const ReportCard = ({ report, onAsk, onShowMember }) => {
    const { t } = useTranslation();
    const { dayAndTime } = useDates();
    const { reporter, note, messageRemoved } = report;
    const ending = messageRemoved ? 'close' : 'dismiss';

    return (
        <Panel isPadded>
            <View>
                <AppText role="heading" variant="strong" tone="error">
                    {t(`safety.reasons.${report.reason}`)}
                </AppText>
                {reporter && (
                    <PersonName
                        person={reporter}
                        phrase="safety.reportedBy"
                        variant="small"
                        tone="muted"
                    />
                )}
                <AppText variant="small" tone="muted">
                    {t('safety.reportedAt', { when: dayAndTime(report.createdAt) })}
                </AppText>
                {note && <FoldedText text={note} hasLinks={false} style={styles.note} />}
            </View>
            <KeptCopy
                message={report.message}
                senderEmail={report.senderEmail}
                onShowMember={onShowMember}
            />
            {messageRemoved && (
                <Callout
                    text={t(report.message.deletedAt ? 'safety.noCopy' : 'safety.alreadyRemoved')}
                />
            )}
            {report.needsOtherEditor ? (
                <Callout look="warning" text={t('failures.needs_other_editor')} />
            ) : (
                <View style={styles.buttons}>
                    <PillButton
                        look="outlined"
                        label={t(`safety.${ending}.label`)}
                        onPress={() => onAsk(ending)}
                        style={styles.button}
                    />
                    {!messageRemoved && (
                        <PillButton
                            look="danger"
                            label={t('safety.remove.label')}
                            onPress={() => onAsk('remove')}
                            style={styles.button}
                        />
                    )}
                </View>
            )}
        </Panel>
    );
};

export default ReportCard;
