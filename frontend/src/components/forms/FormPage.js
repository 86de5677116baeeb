import ScrollPage from '../common/ScrollPage';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';

import SubmitButton from './SubmitButton';

/** A screen that is one form: any `help`, its fields, and a SubmitButton that takes the other props. */
const FormPage = ({ help, children, ...submit }) => (
    <ScrollPage>
        <Panel isPadded>
            {help && <AppText tone="muted">{help}</AppText>}
            {children}
            <SubmitButton {...submit} />
        </Panel>
    </ScrollPage>
);

export default FormPage;
