import { claimExpiringCertificates } from '../queries/certificateExpiries.js';
import { claimUnannouncedCertificates } from '../queries/documents.js';
import { claimNewlyDatedWishlistItems } from '../queries/wishlistNotices.js';

// Each function returns the notices that have become due since its last call, for insertNotices.

/** Certificates are claimed only for `participantIds`, when that is given. */
export async function claimCertificateNotices(transaction, participantIds) {
  const unannouncedCertificates = await claimUnannouncedCertificates(transaction, participantIds);
  const expiringCertificates = await claimExpiringCertificates(transaction, participantIds);
  return [
    ...unannouncedCertificates.map(({ participantId, runId, isReplacement }) => ({
      participantId,
      runId,
      kind: isReplacement ? 'certificateUpdated' : 'certificateReady',
    })),
    ...expiringCertificates.map(({ participantId, runId, ...parameters }) => ({
      participantId,
      runId,
      kind: 'certificateExpiring',
      parameters,
    })),
  ];
}

export async function claimWishlistNotices(transaction) {
  const items = await claimNewlyDatedWishlistItems(transaction);
  return items.map(({ participantId, courseId, ...parameters }) => ({
    participantId,
    courseId,
    kind: 'wishlistDate',
    parameters,
  }));
}
