import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon.tsx';
import { Text } from '../primitives/Text.tsx';
import type { ColorName } from '../theme/palettes.ts';
import { useTheme } from '../theme/ThemeScope.tsx';
import { radii, spacing } from '../theme/tokens.ts';
import { useLiveRegionFallback } from './use-live-region-fallback.ts';

const TONE_COLORS = {
  neutral: { foreground: 'text', background: 'sunken' },
  accent: { foreground: 'accent', background: 'accentTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

interface ToneProps {
  tone?: keyof typeof TONE_COLORS;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: ToneProps & { label: string }) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="label" color={foreground} style={styles.badgeLabel}>
        {label}
      </Text>
    </View>
  );
}

interface NoticeProps extends ToneProps {
  title?: string;
  message: string;
  /** Buttons shown under the message. */
  children?: ReactNode;
}

/** An inline message inside a screen or sheet. */
export function Notice({ title, message, tone = 'neutral', icon, style, children }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const isAlert = tone === 'danger';
  useLiveRegionFallback(isAlert ? message : null);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'assertive' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon icon={icon} size={20} color={foreground} />}
      <View style={styles.noticeContent}>
        {title ? (
          <Text variant="headline" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text style={styles.noticeMessage}>{message}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  badgeLabel: { flexShrink: 1, fontSize: 12 },
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.md },
  noticeContent: { flex: 1, gap: spacing.xs },
  noticeMessage: { fontSize: 14, lineHeight: 20 },
});
