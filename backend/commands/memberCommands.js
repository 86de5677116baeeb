import { runOperation } from './runOperation.js';

export const printResetLink = async (settings, email) => {
    const link = await runOperation(settings, 'createResetLink', { email });
    console.log(`Give this link to the member. It works once, within an hour.\n${link}`);
};

export const makeEditor = async (settings, email) => {
    const user = await runOperation(settings, 'makeEditor', { email });
    console.log(`${user.email} is now an editor.`);
};

export const closeRegistration = async (settings) => {
    const accounts = await runOperation(settings, 'closeRegistration', {});
    console.log(
        `Registering now needs an invitation, or the set-up code. Accounts so far: ${accounts}.`
    );
};
