import type { ListKind } from '@village-planner/domain';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from '../../i18n/index.ts';
import { Button, createStyles, IconButton } from '../../ui/index.ts';

interface AddButtonsProps {
  kind: ListKind;
  /** Icons only, to share a narrow line with the view switch. */
  isCompact: boolean;
  onOpenSheet: (kind: 'request' | 'addTask') => void;
}

export function AddButtons({ kind, isCompact, onOpenSheet }: AddButtonsProps) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  const taskProps = { icon: ListPlus, label: t('task.add'), onPress: () => onOpenSheet('addTask') };
  const requestProps = {
    icon: Plus,
    label: t('request.title'),
    onPress: () => onOpenSheet('request'),
  };
  if (kind === 'tasks')
    return (
      <Button {...taskProps} icon={Plus} size="compact" style={isCompact && styles.onlyButton} />
    );
  return isCompact ? (
    <>
      {kind === 'project' && <IconButton {...taskProps} color="accent" style={styles.tinted} />}
      <IconButton {...requestProps} color="onAccent" style={styles.primary} />
    </>
  ) : (
    <>
      {kind === 'project' && <Button {...taskProps} variant="tinted" size="compact" />}
      <Button {...requestProps} variant="tinted" size="compact" />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  onlyButton: { flexGrow: 1 },
  primary: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentTint },
}));
