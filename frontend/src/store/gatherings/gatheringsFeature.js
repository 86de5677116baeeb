import { listenForPush } from './pushTask';
import { dropWithdrawnDrafts } from './withdrawnDrafts';

export const gatheringsFeature = {
    tasks: [listenForPush, dropWithdrawnDrafts],
};
