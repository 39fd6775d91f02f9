import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Earth from 'lucide-react-native/icons/earth';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/index.ts';
import {
  createStyles,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useIsWide,
} from '../ui/index.ts';
import { TABS, type Tab } from './tabs.ts';

const TAB_ICONS = { worlds: Earth, catalog: BookOpen, favorites: Star, settings: Settings };

interface TabBarProps extends Pick<BottomTabBarProps, 'navigation'> {
  selectedIndex: number;
}

/** A bottom bar in a narrow window and a side rail in a wide one. */
export function TabBar({ selectedIndex, navigation }: TabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();

  function selectTab(tab: Tab, index: number) {
    // The focused tab's stack answers this event by returning to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: navigation.getState().routes[index]?.key,
      canPreventDefault: true,
    });
    if (index !== selectedIndex) navigation.navigate(tab.name);
  }

  return (
    <View
      role="navigation"
      aria-label={t('tabs.label')}
      style={[
        styles.surface,
        isWide
          ? [styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]
          : [styles.bar, { paddingBottom: insets.bottom }],
      ]}
    >
      <View role="tablist" style={isWide ? styles.railTabs : styles.barTabs}>
        {TABS.map((tab, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'accent' : 'muted';
          const label = t(`tabs.${tab.name}`);
          return (
            <Touchable
              key={tab.name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(tab, index)}
              style={[
                styles.tab,
                isWide ? styles.railTab : styles.barTab,
                isWide && isSelected && styles.selectedRailTab,
              ]}
            >
              <Icon icon={TAB_ICONS[tab.name]} size={23} color={color} />
              <Text variant="micro" color={color} maxFontSizeMultiplier={isWide ? 1.2 : 1.35}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: { borderColor: colors.line, backgroundColor: colors.card },
  bar: { borderTopWidth: 1 },
  rail: { borderRightWidth: 1 },
  barTabs: { flexDirection: 'row' },
  railTabs: {
    width: sizes.railWidth - 1,
    gap: spacing.xs,
    padding: spacing.xs,
    paddingTop: spacing.md,
  },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radii.md,
  },
  barTab: { flex: 1, minHeight: 56 },
  railTab: { minHeight: 60 },
  selectedRailTab: { backgroundColor: colors.accentTint },
}));
