import { findTextDirection } from '../../../../common/text';

import AppText from './AppText';

/** What a member wrote, in its own direction. Give `children` to decorate parts of `text`. */
const WrittenText = ({ text, children = text, ...rest }) => (
    <AppText direction={findTextDirection(text)} {...rest}>
        {children}
    </AppText>
);

export default WrittenText;
