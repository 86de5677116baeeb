// What the CLI can ask for. Each runs in the server's process if there is one, or else in the CLI's.
import { email as emailRule } from '../../common/rules.js';
import { getDatabase } from '../config/database.js';
import { findCredentials, hasMembers } from '../models/accounts/members.js';
import OperatorError from '../utils/OperatorError.js';

import { exportForum } from './backup/exportForum.js';
import { appointEditor } from './editors.js';
import { createMailLink, RESET_PASSWORD } from './mailLinks.js';
import { closeRegistration } from './registration.js';

const findMemberId = async (typedEmail) => {
    const { value: email } = emailRule(typedEmail);
    const member = email && (await findCredentials(getDatabase(), { email }));
    if (!member) throw new OperatorError(`No member has the email ${typedEmail}.`);
    return member.id;
};

export const HOST_OPERATIONS = {
    createResetLink: async ({ email }) => createMailLink(RESET_PASSWORD, await findMemberId(email)),
    makeEditor: async ({ email }) => appointEditor(await findMemberId(email)),
    closeRegistration,
    hasMembers: () => hasMembers(getDatabase()),
    exportForum: (_input, report) => exportForum(report),
};
