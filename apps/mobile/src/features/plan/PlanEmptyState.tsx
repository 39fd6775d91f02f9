import Blocks from 'lucide-react-native/icons/blocks';
import Hammer from 'lucide-react-native/icons/hammer';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from '../../i18n/index.ts';
import { EmptyState } from '../../ui/index.ts';

const ICONS = { items: Blocks, gather: Pickaxe, craft: Hammer, ready: Pickaxe, noMatch: SearchX };

export function PlanEmptyState({ reason }: { reason: keyof typeof ICONS }) {
  const { t } = useTranslation('plan');
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`empty.${reason}.title`)}
      message={t(`empty.${reason}.message`)}
    />
  );
}
