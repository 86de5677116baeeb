import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectAccount } from '../../store/account/accountSlice';
import { styles } from '../../styles/components/accounts/AccountCardStyles';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';

import PersonAvatar from './PersonAvatar';

const AccountCard = () => {
    const { t } = useTranslation();
    const account = useSelector(selectAccount);
    return (
        account && (
            <Panel isPadded style={styles.card}>
                <PersonAvatar person={account} size={56} />
                <View style={styles.texts}>
                    <AppText variant="subtitle">{account.displayName}</AppText>
                    <AppText variant="small" tone="muted">
                        {t(`more.roles.${account.role}`)}
                    </AppText>
                </View>
            </Panel>
        )
    );
};

export default AccountCard;
