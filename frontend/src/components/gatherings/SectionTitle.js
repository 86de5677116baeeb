import { styles } from '../../styles/components/gatherings/SectionTitleStyles';
import AppText from '../ui/AppText';

const SectionTitle = ({ text }) => (
    <AppText role="heading" variant="label" tone="muted" style={styles.title}>
        {text}
    </AppText>
);

export default SectionTitle;
