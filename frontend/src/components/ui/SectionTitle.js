import { styles } from '../../styles/components/ui/SectionTitleStyles';

import AppText from './AppText';

const SectionTitle = ({ text }) => (
    <AppText role="heading" variant="label" tone="muted" style={styles.title}>
        {text}
    </AppText>
);

export default SectionTitle;
