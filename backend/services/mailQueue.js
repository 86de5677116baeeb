// All mail waits in the database until a mail server has taken it.
import { getNow } from '../../common/clock.js';
import { asServer, getDatabase } from '../config/database.js';
import { log } from '../config/log.js';
import { settings } from '../config/settings.js';
import {
    claimDueMail,
    deleteMail,
    deleteMailOlderThan,
    insertClaimedMail,
    makeAllMailDue,
    postponeMail,
} from '../models/accounts/mailQueue.js';
import { findUser } from '../models/accounts/members.js';
import { findForum } from '../models/forum.js';
import { repeat } from '../utils/repeat.js';

import { deliverMail, isAddressRefused } from './mailer.js';
import { addMailLink, reissueMailLink } from './mailLinks.js';
import { composeGatheringMail, composeLinkMail } from './mailTexts.js';

const RETRY_HOURS = 24;
const FIRST_PAUSE_SECONDS = 5;
const LONGEST_PAUSE_SECONDS = 15 * 60;
// A trigger queues mail, on any server and unseen by this code.
const LOOK_EVERY_MS = 2000;

const underWay = new Set();

const track = (work) => {
    underWay.add(work);
    return work.finally(() => underWay.delete(work));
};

const writeLinkMail = async ({ tokenHash }, member, forumName) => {
    const link = await reissueMailLink(tokenHash);
    return (
        link && {
            address: link.newEmail ?? member.email,
            ...composeLinkMail(link, { language: member.language, forumName }),
        }
    );
};

const writeGatheringMail = ({ gatheringId, gathering, timeZone }, member, forumName) => {
    const isNews = Date.parse(gathering.endsAt) > getNow() && (gathering.cancelled || gatheringId);
    if (!settings.smtpUrl || member.suspended || !isNews) return null;
    const link = `${settings.publicUrl}/app/gathering${gatheringId ? `/${gatheringId}` : ''}`;
    return {
        address: member.email,
        ...composeGatheringMail(gathering, link, {
            language: member.language,
            timeZone,
            forumName,
        }),
    };
};

/** Sends nothing if the mail has lost its reason while it waited. */
const send = async (mail) => {
    const member = await findUser(getDatabase(), mail.memberId);
    const { name: forumName } = await findForum(getDatabase());
    const write = mail.tokenHash ? writeLinkMail : writeGatheringMail;
    const written = member && (await write(mail, member, forumName));
    if (written) await deliverMail({ ...written, forumName });
};

/** Tries a claimed mail once. Gives false if its address was refused for good. */
const tryMail = async (mail) => {
    try {
        await send(mail);
    } catch (error) {
        const isRefused = isAddressRefused(error);
        log.error(
            `A mail could not be sent${isRefused ? '' : ', and will wait'}: ${error.message}`
        );
        const pause = Math.min(FIRST_PAUSE_SECONDS * 2 ** mail.tries, LONGEST_PAUSE_SECONDS);
        await (isRefused
            ? deleteMail(getDatabase(), mail)
            : postponeMail(getDatabase(), mail, pause));
        return !isRefused;
    }
    await deleteMail(getDatabase(), mail);
    return true;
};

/**
 * Queues a mail with a link for `{ purpose, memberId, newEmail? }`, and makes its first try.
 * Gives `{ firstTry }`, a promise that is false if the address was refused for good.
 */
export const queueLinkMail = async (link) => {
    const mail = await asServer(async (db) =>
        insertClaimedMail(db, { ...link, ...(await addMailLink(db, link)) })
    );
    // If the database fails now, the claim lapses and the mail is tried again.
    const firstTry = track(tryMail(mail)).catch((error) => {
        log.error(`The mail queue could not be updated: ${error.message}`);
        return true;
    });
    return { firstTry };
};

export const sendDueMail = async (signal) => {
    const givenUp = await deleteMailOlderThan(getDatabase(), RETRY_HOURS);
    if (givenUp > 0) log.error(`Mails given up after ${RETRY_HOURS} hours: ${givenUp}`);
    while (!signal.aborted) {
        const mail = await claimDueMail(getDatabase());
        if (!mail) return;
        await track(tryMail(mail));
    }
};

export const finishDeliveries = () => Promise.allSettled(underWay);

/** Starts with all that waits, since a restart may have mended the settings. Gives a stop function. */
export const startMailQueue = async () => {
    await makeAllMailDue(getDatabase());
    const stopping = new AbortController();
    const sending = repeat(stopping.signal, LOOK_EVERY_MS, () => sendDueMail(stopping.signal));
    return () => {
        stopping.abort();
        return sending;
    };
};
