import { dropWithdrawnDrafts } from './withdrawnDrafts';

export const gatheringsFeature = {
    tasks: [dropWithdrawnDrafts],
};
