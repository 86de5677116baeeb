import { screen } from '@testing-library/react-native';

import ForumSettingsScreen from '../../src/screens/more/ForumSettingsScreen';
import { fetchForum, patchForum } from '../../src/services/api/forumService';
import { Failure } from '../../src/utils/failures';
import { EDITOR, showScreen } from '../support/renderScreen';
import { press, settle, type } from '../support/steps';

jest.mock('../../src/services/api/forumService');

const FORUM = { rules: 'Be kind', contact: null, registrationOpen: true };

test('rules that another editor saved meanwhile are shown before they are replaced', async () => {
    const current = { ...FORUM, rules: 'Their rules' };
    fetchForum.mockResolvedValue(FORUM);
    patchForum
        .mockRejectedValueOnce(new Failure({ code: 'conflict', current }))
        .mockResolvedValue({ ...FORUM, rules: 'My rules' });
    await showScreen(ForumSettingsScreen, { account: EDITOR });
    await settle(() => type('Community rules', 'My rules'));

    await press('Save');
    expect(screen.getByText('Their rules')).toBeOnTheScreen();
    expect(screen.getByLabelText('Community rules')).toHaveDisplayValue('My rules');

    await press('Save');
    expect(patchForum.mock.calls).toEqual([
        [{ rules: 'My rules', expected: { rules: 'Be kind' } }],
        [{ rules: 'My rules', expected: { rules: 'Their rules' } }],
    ]);
    expect(screen.queryByText('Their rules')).toBeNull();
});
