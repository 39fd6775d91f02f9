import Copy from 'lucide-react-native/icons/copy';
import type { StyleProp, ViewStyle } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useWorld } from '../../data/store/hooks/use-rows.ts';
import { copyOrigins } from '../../data/store/queries/copy-origins.ts';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import { Badge } from '../../ui/index.ts';

/** Marks the copy of a shared world with its date, so that it differs from the world itself. */
export function CopyBadge({ worldId, style }: { worldId: string; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('sharing');
  const { formatDate } = useFormatters();
  const origin = useQuery(copyOrigins.observeAllValues)?.get(worldId);
  const world = useWorld(worldId);
  if (origin?.kind !== 'copy' || world?.shared) return null;
  const label = joinDetails(t('copies.badge'), formatDate(origin.createdAt));
  return <Badge icon={Copy} label={label} style={style} />;
}
