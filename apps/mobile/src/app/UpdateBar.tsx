import { useEffect, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/index.ts';
import { appUpdates } from '../platform/app-updates';
import { Button, createStyles, spacing, Text } from '../ui/index.ts';
import type { Startup } from './startup.ts';

/** Offers a reload into a newer version. It sits below the app, so that no list row moves. */
export function UpdateBar({ startup }: { startup: Startup }) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(false);
  const isStarting = useSyncExternalStore(startup.subscribe, startup.getState).status === 'opening';

  // A failed start also watches, because a newer version may be what fixes it.
  useEffect(
    () => (isStarting ? undefined : appUpdates.watchForUpdates(() => setIsVisible(true))),
    [isStarting],
  );

  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>
      <Text style={styles.message}>{t('update.message')}</Text>
      <Button
        variant="plain"
        size="compact"
        label={t('update.dismiss')}
        onPress={() => setIsVisible(false)}
      />
      <Button size="compact" label={t('update.reload')} onPress={appUpdates.applyUpdate} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
}));
