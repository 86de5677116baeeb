import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { POLL_FIELDS } from '../../../../common/fields';
import { TEXT_LIMITS } from '../../../../common/limits';
import { chain, instant, laterThanNow, optional } from '../../../../common/rules';
import PollOptionFields from '../../components/chat/polls/PollOptionFields';
import ScrollPage from '../../components/common/ScrollPage';
import DateTimeField from '../../components/forms/DateTimeField';
import FormField from '../../components/forms/FormField';
import SubmitButton from '../../components/forms/SubmitButton';
import SwitchRow from '../../components/ui/inputs/SwitchRow';
import Panel from '../../components/ui/Panel';
import { useRoomDraft } from '../../hooks/chat/useRoomDraft';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';

const FIELDS = {
    ...POLL_FIELDS,
    options: (labels) => POLL_FIELDS.options(labels.filter((label) => label.trim())),
    closesAt: optional(chain(instant, laterThanNow)),
};

const PollComposerScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { sendPoll } = useRoomDraft();
    const form = useCheckedForm({
        fields: FIELDS,
        defaultValues: { question: '', options: ['', ''], multiple: false, closesAt: null },
        draftName: 'poll',
        onSubmit: async (poll) => {
            const sent = await sendPoll({ poll });
            navigation.popTo('generalRoom', { sent });
        },
    });
    const { field: multiple } = useController({ control: form.control, name: 'multiple' });

    return (
        <ScrollPage>
            <Panel isPadded>
                <FormField
                    form={form}
                    name="question"
                    label={t('chat.poll.question')}
                    max={TEXT_LIMITS.pollQuestion.max}
                />
                <PollOptionFields form={form} />
            </Panel>
            <Panel>
                <SwitchRow
                    label={t('chat.poll.multiple')}
                    hint={t('chat.poll.multipleHint')}
                    isOn={multiple.value}
                    onChange={multiple.onChange}
                />
            </Panel>
            <Panel isPadded>
                <DateTimeField
                    form={form}
                    name="closesAt"
                    label={t('chat.poll.closesAt')}
                    hint={t('chat.poll.closesAtHint')}
                    isOptional
                />
            </Panel>
            <SubmitButton form={form} label={t('chat.poll.submit')} />
        </ScrollPage>
    );
};

export default PollComposerScreen;
