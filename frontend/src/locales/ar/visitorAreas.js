import auth from './auth';
import common from './common';
import failures from './failures';
import more from './moreForVisitors';
import pictures from './pictures';
import problems from './problems';

export default {
    auth,
    common,
    failures,
    more,
    pictures,
    problems,
};
