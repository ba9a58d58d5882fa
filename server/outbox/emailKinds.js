import { deletePasswordToken, insertPasswordToken } from '../queries/passwordTokens.js';
import { deleteStaffToken, insertStaffToken } from '../queries/staffMembers.js';
import { deleteUnsubscribeToken, insertUnsubscribeToken } from '../queries/unsubscribeTokens.js';
import {
  draftAutomaticInvitation,
  draftCertificateNotice,
  draftInvitation,
  draftMessage,
  draftPasswordReset,
  draftProviderAlert,
  draftScheduleNotice,
  draftStaffSignIn,
} from './drafts.js';

function createPasswordTokenStore(lifetimeSeconds) {
  return {
    insertToken: (database, token) => insertPasswordToken(database, { ...token, lifetimeSeconds }),
    deleteToken: deletePasswordToken,
  };
}

const STAFF_LINK_STORE = {
  insertToken: (database, { recipient: { email }, tokenHash }) =>
    insertStaffToken(database, { email, kind: 'link', tokenHash, lifetimeSeconds: 15 * 60 }),
  deleteToken: (database, tokenHash) => deleteStaffToken(database, 'link', tokenHash),
};

const INVITATION = {
  isAddressBound: true,
  tokenStore: createPasswordTokenStore(14 * 24 * 3600),
  createDraft: draftInvitation,
};
const OPTIONAL_EMAIL = {
  isOptional: true,
  tokenStore: { insertToken: insertUnsubscribeToken, deleteToken: deleteUnsubscribeToken },
};

/**
 * Every kind of e-mail, by its stored name.
 *
 * - `priority`, lowest first, or `isRequested` for a link that someone is waiting for.
 * - `retriesAddress`: enqueueing it takes the address off the list of undeliverable ones.
 * - `isAddressBound`: dropped when the participant's address changes; any other kind goes to the new address.
 * - `isOptional`: switched off by `emailMessages`.
 * - `tokenStore`: `insertToken(database, { recipient, tokenHash })`, which returns false to postpone the e-mail,
 *   and `deleteToken(database, tokenHash)`, for the token of its link.
 * - `createDraft`: see drafts.js.
 */
export const EMAIL_KINDS = {
  passwordReset: {
    isRequested: true,
    retriesAddress: true,
    isAddressBound: true,
    tokenStore: createPasswordTokenStore(3600),
    createDraft: draftPasswordReset,
  },
  requestedInvitation: { isRequested: true, retriesAddress: true, ...INVITATION },
  staffSignIn: {
    isRequested: true,
    retriesAddress: true,
    tokenStore: STAFF_LINK_STORE,
    createDraft: draftStaffSignIn,
  },
  providerAlert: { priority: 0, retriesAddress: true, createDraft: draftProviderAlert },
  scheduleNotice: { priority: 1, createDraft: draftScheduleNotice },
  message: { priority: 2, ...OPTIONAL_EMAIL, createDraft: draftMessage },
  manualInvitation: { priority: 3, retriesAddress: true, ...INVITATION },
  certificateNotice: { priority: 4, ...OPTIONAL_EMAIL, createDraft: draftCertificateNotice },
  automaticInvitation: { priority: 5, ...INVITATION, createDraft: draftAutomaticInvitation },
};

export const BULK_INVITATION_KINDS = ['manualInvitation', 'automaticInvitation'];
export const INVITATION_KINDS = ['requestedInvitation', ...BULK_INVITATION_KINDS];
