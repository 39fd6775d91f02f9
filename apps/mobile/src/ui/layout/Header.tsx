import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n/index.ts';
import { IconButton } from '../controls/Button.tsx';
import { spacing } from '../theme/tokens.ts';
import { HeaderTitle, type HeaderTitleProps } from './HeaderTitle.tsx';

interface HeaderProps extends HeaderTitleProps {
  /** `IconButton`s or a plain compact `Button`. */
  actions?: ReactNode;
  /** Above a table: the view switch and search field, which share the width beside the title. */
  controls?: ReactNode;
}

export function Header({ title, subtitle, variant = 'stack', actions, controls }: HeaderProps) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = t('documentTitle', { title });
    }, [t, title]),
  );

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.lg }]}>
      {variant !== 'large' && (
        <IconButton icon={ChevronLeft} label={t('back')} onPress={() => navigation.goBack()} />
      )}
      <HeaderTitle title={title} subtitle={subtitle} variant={variant} />
      {controls && <View style={styles.controls}>{controls}</View>}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '55%',
    maxWidth: 560,
  },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '48%' },
});
