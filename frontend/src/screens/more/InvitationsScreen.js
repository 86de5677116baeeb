import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConnectionStrip from '../../components/common/ConnectionStrip';
import ScrollPage from '../../components/common/ScrollPage';
import InvitationCard from '../../components/joining/InvitationCard';
import InvitationForm from '../../components/joining/InvitationForm';
import JoiningChoice from '../../components/joining/JoiningChoice';
import ListFoot from '../../components/lists/ListFoot';
import ListPlaceholder from '../../components/lists/ListPlaceholder';
import PillButton from '../../components/ui/buttons/PillButton';
import Panel from '../../components/ui/Panel';
import SectionTitle from '../../components/ui/SectionTitle';
import { useList } from '../../hooks/useList';
import { invitationList } from '../../store/joining/invitationList';

const InvitationsScreen = () => {
    const { t } = useTranslation();
    const invitations = useList(invitationList);
    const [isAdding, setAdding] = useState(false);

    return (
        <>
            <ConnectionStrip updatedAt={invitations.updatedAt} />
            <ScrollPage>
                <SectionTitle text={t('joining.whoJoins')} />
                <Panel>
                    <JoiningChoice />
                </Panel>
                {isAdding ? (
                    <InvitationForm onClose={() => setAdding(false)} />
                ) : (
                    <PillButton
                        icon="plus"
                        label={t('joining.add')}
                        onPress={() => setAdding(true)}
                    />
                )}
                {invitations.items.map((invitation) => (
                    <InvitationCard key={invitation.id} invitation={invitation} />
                ))}
                {invitations.items.length === 0 && !isAdding && (
                    <ListPlaceholder
                        list={invitations}
                        icon="ticket-outline"
                        title={t('joining.none')}
                        help={t('joining.noneHelp')}
                    />
                )}
                <ListFoot list={invitations} />
            </ScrollPage>
        </>
    );
};

export default InvitationsScreen;
