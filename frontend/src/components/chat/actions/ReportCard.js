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

const SHOWN_AT_FIRST = 3;

// Links are left as plain text: a reported one should not open by a slip of the finger.
const KeptCopy = ({ copies, senderEmail, onShowMember }) => {
    const { t } = useTranslation();
    const { dayAndTime } = useDates();
    const [width, setWidth] = useState(null);
    // An edit changes only the text.
    const [message, ...edits] = copies;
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
            {edits.map((edit) => (
                <View key={edit.key}>
                    <AppText variant="label" tone="muted">
                        {t('safety.editedTo')}
                    </AppText>
                    <FoldedText text={edit.text ?? t('safety.noCaption')} hasLinks={false} />
                </View>
            ))}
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

const FiledReport = ({ report: { reason, reporter, createdAt, note } }) => {
    const { t } = useTranslation();
    const { dayAndTime } = useDates();
    return (
        <View>
            <AppText role="heading" variant="strong" tone="error">
                {t(`safety.reasons.${reason}`)}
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
                {t('safety.reportedAt', { when: dayAndTime(createdAt) })}
            </AppText>
            {note && <FoldedText text={note} hasLinks={false} style={styles.note} />}
        </View>
    );
};

/**
 * One message with all its open reports. `onAsk` gets the step: 'remove', 'dismiss' or 'close'. Each
 * has texts at `safety.<step>`.
 */
const ReportCard = ({ reported, onAsk, onShowMember }) => {
    const { t } = useTranslation();
    const [showsAll, setShowsAll] = useState(false);
    const { reports, reportCount, copies, messageRemoved } = reported;
    const shown = showsAll ? reports : reports.slice(0, SHOWN_AT_FIRST);
    const ending = messageRemoved ? 'close' : 'dismiss';

    return (
        <Panel isPadded>
            {reportCount > 1 && (
                <AppText variant="label" tone="muted">
                    {t('safety.reportCount', { count: reportCount })}
                </AppText>
            )}
            {shown.map((report) => (
                <FiledReport key={report.id} report={report} />
            ))}
            {shown.length < reports.length && (
                <PillButton
                    look="plain"
                    label={t('safety.showEarlier')}
                    onPress={() => setShowsAll(true)}
                />
            )}
            <KeptCopy
                copies={copies}
                senderEmail={reported.senderEmail}
                onShowMember={onShowMember}
            />
            {messageRemoved && (
                <Callout
                    text={t(copies[0].deletedAt ? 'safety.noCopy' : 'safety.alreadyRemoved')}
                />
            )}
            {reported.needsOtherEditor ? (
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
