import * as appleLogo from '@fortawesome/free-brands-svg-icons/faApple';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { use } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useServices } from '../../data/services.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Button, Notice, radii, spacing, Text, Touchable, useTheme } from '../../ui/index.ts';
import { SignInTerms } from '../legal/SignInTerms.tsx';
import { SharingContext, useSharingState } from './sharing-context.ts';
import { useErrorMessage } from './use-server-action.ts';

const BUTTON_HEIGHT = 50;

/** Apple allows only black or white for this button. */
const BUTTON_COLORS = {
  light: { backgroundColor: '#000000', color: '#ffffff' },
  dark: { backgroundColor: '#ffffff', color: '#000000' },
};

function AppleLogo({ color }: { color: string }) {
  return (
    <Svg aria-hidden width={20} height={22} viewBox={`0 0 ${appleLogo.width} ${appleLogo.height}`}>
      <Path d={appleLogo.svgPathData} fill={color} />
    </Svg>
  );
}

function AppleButton({ isPending, onPress }: { isPending: boolean; onPress: () => void }) {
  const { t } = useTranslation('sharing');
  const { appearance } = useTheme();
  const flow = useServices().sharing?.signInProvider.flow;
  const { backgroundColor, color } = BUTTON_COLORS[appearance];

  if (flow === 'native' && !isPending) {
    const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
    return (
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.SIGN_IN}
        buttonStyle={appearance === 'dark' ? WHITE : BLACK}
        cornerRadius={radii.md}
        onPress={onPress}
        style={styles.nativeButton}
      />
    );
  }
  return (
    <Touchable
      aria-label={t('signIn.button')}
      aria-busy={isPending}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      {isPending ? <ActivityIndicator aria-hidden color={color} /> : <AppleLogo color={color} />}
      <Text variant="title" align="center" style={[styles.label, { color }]}>
        {t('signIn.button')}
      </Text>
    </Touchable>
  );
}

/** The sign-in button, and under it the outcome of an attempt that did not succeed. */
export function SignInButton() {
  const { t } = useTranslation(['sharing', 'common']);
  const controller = use(SharingContext);
  const status = useSharingState()?.signInStatus ?? 'idle';
  const getErrorMessage = useErrorMessage();
  if (!controller) return null;

  const retryButton = (
    <Button
      variant="outline"
      size="compact"
      label={t('common:retry')}
      onPress={controller.startSignIn}
      style={styles.retryButton}
    />
  );
  return (
    <View style={styles.container}>
      <AppleButton isPending={status === 'pending'} onPress={controller.startSignIn} />
      {status === 'cancelled' && (
        <Notice title={t('signIn.cancelled')} message={t('signIn.nothingChanged')}>
          {retryButton}
        </Notice>
      )}
      {typeof status === 'object' && (
        <Notice tone="danger" title={t('signIn.failed')} message={getErrorMessage(status.error)}>
          {retryButton}
        </Notice>
      )}
      <Text variant="caption" color="muted" align="center">
        {t('signIn.appleAccount')}
      </Text>
      <SignInTerms />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, alignSelf: 'stretch' },
  nativeButton: { height: BUTTON_HEIGHT },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
  retryButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
