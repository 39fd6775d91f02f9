import type { SyncNotice } from '../../data/sync/environment.ts';
import { i18n } from '../../i18n/index.ts';
import { getRefusalMessage } from '../save/use-dispatch.ts';

export function getNoticeMessage(notice: SyncNotice): string {
  const t = i18n.getFixedT(null, 'store', 'notices');
  switch (notice.type) {
    case 'applied':
      return t(notice.notice, { count: notice.opCount });
    case 'refused':
      return notice.reason === 'GONE'
        ? t('gone', { count: notice.opCount })
        : t('refused', { count: notice.opCount, reason: getRefusalMessage(notice.reason) });
    case 'accountRemoved':
      return i18n.t('account.removed', { ns: 'sharing' });
    case 'gameVersionChanged':
      return t(notice.type, { name: notice.worldName, gameVersion: notice.gameVersion });
    case 'loggedLineRemoved':
    case 'loggedListDeleted':
      return t(notice.type, { name: notice.listName });
  }
}
