import { styles } from '../../styles/components/common/ScrollPageStyles';
import KeyboardScroll from '../ui/KeyboardScroll';

/** A padded, scrolling screen body whose fields stay above the keyboard. */
const ScrollPage = (props) => <KeyboardScroll contentContainerStyle={styles.content} {...props} />;

export default ScrollPage;
