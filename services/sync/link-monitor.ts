import type { Core } from '@/services/core';
import type { Reader } from '@/services/library/reader';
import type { Transaction } from '@/services/library/transaction';

import { cancelFirstPull, isCloudWiped, linkAccount, relinkAccount } from './account-link';
import { META_KEYS } from './meta-keys';
import { isUploadBlocked, type LinkState, type ReportProgress } from './status';

const LINKS_WITH_ACCOUNT = ['linked', 'accountChanged', 'cloudWiped'] as const;

async function readStoredLink(reader: Reader): Promise<LinkState> {
  const storedLink = await reader.meta(META_KEYS.link);
  return LINKS_WITH_ACCOUNT.find((link) => link === storedLink) ?? 'signedOut';
}

async function storeLink(tx: Transaction, link: LinkState) {
  await tx.setMeta(META_KEYS.link, link);
  if (link !== 'cloudWiped') return;
  // The unreadable changes no longer exist, so their records must not stay read-only.
  await tx.run('DELETE FROM unreadable_changes');
  await tx.setMeta(META_KEYS.hasSkippedRecords, null);
}

/** Determines whether the library may sync with the signed-in account, and reports it. */
export function createLinkMonitor(core: Core, reportProgress: ReportProgress) {
  const { library, ports } = core;
  let blockedAccountId: string | null = null;

  async function reportLink(link: LinkState) {
    if (link !== 'linked') await cancelFirstPull(core);
    const isDeletionPending =
      link === 'cloudWiped' && Boolean(await library.meta(META_KEYS.deletionPending));
    const isConfirmationPending =
      blockedAccountId !== null &&
      !isDeletionPending &&
      (await library.meta(META_KEYS.declinedAccountId)) !== blockedAccountId;
    reportProgress({ link, isConfirmationPending, isDeletionPending });
  }

  async function determineLink(accountId: string | null): Promise<LinkState> {
    if (accountId === null) return 'signedOut';
    if (!(await library.write((tx) => linkAccount(tx, accountId), 'sync'))) return 'accountChanged';
    return (await isCloudWiped(core)) ? 'cloudWiped' : 'linked';
  }

  async function updateLink(link: LinkState, accountId: string | null) {
    blockedAccountId = isUploadBlocked(link) ? accountId : null;
    if (link !== (await readStoredLink(library))) {
      await library.write((tx) => storeLink(tx, link), 'sync');
    }
    // A deletion that failed before it removed the marker has nothing to resume.
    if (link === 'linked' && (await library.meta(META_KEYS.deletionPending))) {
      await library.write((tx) => tx.setMeta(META_KEYS.deletionPending, null), 'sync');
    }
    await reportLink(link);
  }

  /** Fetches only the account id and the marker, and applies nothing. */
  async function checkLink(): Promise<LinkState> {
    try {
      const { accountId, canConnect } = await ports.syncStore.status();
      reportProgress({ canConnect });
      const link = await determineLink(accountId);
      await updateLink(link, accountId);
      return link;
    } catch (error) {
      // The store reports "signed out" without a request, so a failure implies an account.
      const storedLink = await readStoredLink(library);
      if (isUploadBlocked(storedLink)) await reportLink(storedLink);
      else reportProgress({ link: 'unknown' });
      throw error;
    }
  }

  return {
    checkLink,
    updateLink,
    reportStoredLink: async () => reportLink(await readStoredLink(library)),

    async confirmUpload() {
      if (blockedAccountId === null) {
        // The user saw the stored link, so the answer counts only if that is still current.
        const storedLink = await readStoredLink(library);
        if ((await checkLink()) !== storedLink) return;
      }
      const accountId = blockedAccountId;
      if (accountId === null) return;
      await relinkAccount(core, accountId);
      await updateLink('linked', accountId);
    },

    async declineUpload() {
      await library.write(
        (tx) => tx.setMeta(META_KEYS.declinedAccountId, blockedAccountId),
        'sync',
      );
      reportProgress({ isConfirmationPending: false });
    },
  };
}
