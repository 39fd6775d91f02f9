import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { Button } from '../controls/Button.tsx';
import { Icon, type IconComponent } from '../primitives/Icon.tsx';
import { Heading, Text } from '../primitives/Text.tsx';
import { createStyles, useTheme } from '../theme/ThemeScope.tsx';
import { radii, spacing } from '../theme/tokens.ts';

interface EmptyStateProps {
  icon?: IconComponent;
  /** Drawn above the title, in place of `icon`. */
  illustration?: ReactNode;
  title: string;
  /** Use 1 when the state replaces a whole screen, header included. */
  headingLevel?: 1 | 2;
  message?: string;
  action?: { label: string; icon?: IconComponent; onPress: () => void };
  /** Secondary buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  illustration,
  title,
  headingLevel,
  message,
  action,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconTile}>
          <Icon icon={icon} size={32} color="accent" />
        </View>
      )}
      <View style={styles.texts}>
        <Heading level={headingLevel} align="center">
          {title}
        </Heading>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

interface ErrorStateProps extends Partial<Omit<EmptyStateProps, 'action'>> {
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry, ...props }: ErrorStateProps) {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      icon={TriangleAlert}
      title={title ?? t('loadFailed.title')}
      message={message ?? t('loadFailed.message')}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
      {...props}
    />
  );
}

/** Stays blank for `delayMs`, so that a short wait does not flash a spinner. */
export function LoadingState({ label, delayMs = 300 }: { label?: string; delayMs?: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('common');
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs]);

  if (!isVisible) return <View style={styles.container} />;
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label ?? t('loading')} size="large" color={colors.accent} />
      {label ? (
        <Text aria-hidden color="muted" align="center">
          {label}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  iconTile: { padding: 20, borderRadius: radii.xl, backgroundColor: colors.accentTint },
  texts: { gap: 6, width: '100%', maxWidth: 360 },
  actions: { gap: spacing.sm, maxWidth: '100%' },
}));
