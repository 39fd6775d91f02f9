import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n/index.ts';
import { IconButton } from '../controls/Button.tsx';
import { registerToastAnchor } from '../feedback/toast.ts';
import { Heading, Text } from '../primitives/Text.tsx';
import { sizes, spacing } from '../theme/tokens.ts';

interface HeaderProps {
  /** Also names the browser tab. */
  title: string;
  subtitle?: string;
  /**
   * `stack`: back button and title. `large`: a tab's first screen, without a back button.
   * `bare`: back button only, for a screen whose content draws its own level 1 heading.
   */
  variant?: 'stack' | 'large' | 'bare';
  /** `IconButton`s or a plain compact `Button`. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, variant = 'stack', actions }: HeaderProps) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const titleRef = useRef<ViewInstance>(null);
  const isLarge = variant === 'large';

  useFocusEffect(useCallback(() => registerToastAnchor(titleRef), []));
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = t('documentTitle', { title });
    }, [t, title]),
  );

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.lg }]}>
      {!isLarge && (
        <IconButton icon={ChevronLeft} label={t('back')} onPress={() => navigation.goBack()} />
      )}
      <View ref={titleRef} collapsable={false} style={[styles.titles, isLarge && styles.large]}>
        {variant !== 'bare' && (
          <Heading
            level={1}
            variant={isLarge ? 'display' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={isLarge ? 1.3 : 1.6}
          >
            {title}
          </Heading>
        )}
        {subtitle ? (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.6}>
            {subtitle}
          </Text>
        ) : null}
      </View>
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
  titles: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  large: { marginLeft: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '48%' },
});
