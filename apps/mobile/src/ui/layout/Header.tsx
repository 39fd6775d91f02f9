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
  /** Above a table, these two share the width beside the title. */
  viewSwitch?: ReactNode;
  searchField?: ReactNode;
}

export function Header({
  title,
  subtitle,
  variant = 'stack',
  actions,
  viewSwitch,
  searchField,
}: HeaderProps) {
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
      {searchField && (
        <View style={styles.controls}>
          {viewSwitch && <View style={styles.viewSwitch}>{viewSwitch}</View>}
          <View style={styles.searchField}>{searchField}</View>
        </View>
      )}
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
  viewSwitch: { flexGrow: 1, flexBasis: 230 },
  searchField: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '48%' },
});
