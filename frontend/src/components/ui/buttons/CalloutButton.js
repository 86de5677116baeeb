import { styles } from '../../../styles/components/ui/CalloutStyles';

import PillButton from './PillButton';

const CalloutButton = (props) => <PillButton look="outlined" style={styles.button} {...props} />;

export default CalloutButton;
