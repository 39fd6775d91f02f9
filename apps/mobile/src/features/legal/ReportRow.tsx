import Earth from 'lucide-react-native/icons/earth';
import Flag from 'lucide-react-native/icons/flag';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { ActionMenu, Row } from '../../ui/index.ts';
import { useCurrentMembers } from '../members/use-current-members.ts';
import { openLink, usePageUrl } from './links.tsx';

/** Reports a shared world or one of its members to whoever runs the server. */
export function ReportRow({ worldId }: { worldId: string }) {
  const { t } = useTranslation('settings');
  const getPageUrl = usePageUrl();
  const selfId = useSelfMemberId(worldId);
  const otherMembers = useCurrentMembers(worldId).filter(({ userId }) => userId !== selfId);
  const [isChoosing, setIsChoosing] = useState(false);
  const openReport = (ids = {}) => openLink(getPageUrl('support', { world: worldId, ...ids }));

  return (
    <>
      <Row icon={Flag} title={t('report.action')} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <ActionMenu
          title={t('report.title')}
          subtitle={t('report.hint')}
          onClose={() => setIsChoosing(false)}
          actions={[
            { icon: Earth, label: t('report.world'), onPress: () => openReport() },
            ...otherMembers.map(({ userId, displayName }) => ({
              icon: User,
              label: displayName,
              onPress: () => openReport({ member: userId }),
            })),
          ]}
        />
      )}
    </>
  );
}
