import type { World } from '@village-planner/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../data/services.ts';
import { useTranslation } from '../../i18n/index.ts';
import { useObservableValue } from '../../platform/observable-value.ts';
import { evictionRisk } from '../../platform/persistent-storage';
import {
  Badge,
  createStyles,
  Icon,
  radii,
  Row,
  RowGroup,
  Sheet,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { useIsAtRisk } from './use-is-at-risk.ts';

function ProtectionSheet({ worldId, onClose }: { worldId: string; onClose: () => void }) {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { sharing } = useServices();
  const browser = useObservableValue(evictionRisk)?.isSafari ? 'safari' : 'other';
  return (
    <Sheet title={t('eviction.title')} onClose={onClose}>
      <Text color="muted">{t(`eviction.reason.${browser}`)}</Text>
      <RowGroup>
        {sharing && (
          <Row
            hasChevron
            icon={CloudUpload}
            title={t('eviction.share')}
            subtitle={t('eviction.shareHint')}
            onPress={() => navigation.navigate('Share', { worldId })}
          />
        )}
        <Row
          hasChevron
          icon={Download}
          title={t('eviction.backUp')}
          subtitle={t('eviction.backUpHint')}
          onPress={() => navigation.navigate('Backup')}
        />
        <Row
          icon={Smartphone}
          title={t('eviction.install')}
          subtitle={t(`eviction.installHint.${browser}`)}
        />
      </RowGroup>
    </Sheet>
  );
}

/** Leads to the ways of keeping `world`. Renders nothing unless the world is at risk. */
export function EvictionNotice({ world }: { world: World }) {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!useIsAtRisk(world)) return null;
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.notice}>
        <Icon icon={TriangleAlert} size={18} color="warning" />
        <Text variant="label" color="warning" style={styles.message}>
          {t('eviction.notice')}
        </Text>
        <Icon icon={ChevronRight} size={18} color="warning" />
      </Touchable>
      {isSheetOpen && <ProtectionSheet worldId={world.id} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Marks a world's card. Renders nothing unless the world is at risk. */
export function EvictionBadge({ world, style }: { world: World; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('settings');
  if (!useIsAtRisk(world)) return null;
  return <Badge tone="warning" icon={TriangleAlert} label={t('eviction.badge')} style={style} />;
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1 },
}));
