import type { ListKind } from '@village-planner/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ViewProps } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { Button, createStyles, IconButton } from '../../ui/index.ts';

interface AddButtonsProps {
  kind: ListKind;
  buttonStyle?: ViewProps['style'];
  onOpenSheet: (kind: 'request' | 'addTask') => void;
}

export function AddButtons({ kind, buttonStyle, onOpenSheet }: AddButtonsProps) {
  const { t } = useTranslation('lists');
  const props = { icon: Plus, variant: 'tinted', size: 'compact', style: buttonStyle } as const;
  return (
    <>
      {kind !== 'materials' && (
        <Button {...props} label={t('task.add')} onPress={() => onOpenSheet('addTask')} />
      )}
      {kind !== 'tasks' && (
        <Button {...props} label={t('request.title')} onPress={() => onOpenSheet('request')} />
      )}
    </>
  );
}

/** Shares a narrow line with the view switch. */
export function RequestIconButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation('lists');
  return (
    <IconButton
      icon={Plus}
      color="onAccent"
      label={t('request.title')}
      onPress={onPress}
      style={styles.iconButton}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  iconButton: { backgroundColor: colors.accent },
}));
