// Runs before a worker starts its threads, which inherit this: the live room comes first.
const os = require('node:os');

os.setPriority(Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));
