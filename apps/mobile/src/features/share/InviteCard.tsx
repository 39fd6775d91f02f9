import type { Invite } from '@village-planner/domain/wire';
import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { useServices } from '../../data/services.ts';
import { useFormatters, useTranslation } from '../../i18n/index.ts';
import { shareMessage } from '../../platform/share-message';
import { Button, Card, createStyles, radii, showToast, spacing, Text } from '../../ui/index.ts';
import { useAccount } from '../account/sharing-context.ts';
import { formatInviteCode, formatInviteFragment, getJoinPath } from './invite-text.ts';

interface InviteCardProps {
  invite: Invite;
  worldName: string;
  onRevoke: () => void;
}

function createJoinUrl(code: string, webAppUrl: string | undefined): string {
  const path = getJoinPath(code);
  return webAppUrl ? new URL(path, webAppUrl).href : createURL(path);
}

export function InviteCard({ invite, worldName, onRevoke }: InviteCardProps) {
  const { t } = useTranslation('sharing');
  const styles = useStyles();
  const { formatDate, formatTime } = useFormatters();
  const code = formatInviteCode(invite.code);
  const joinUrl = createJoinUrl(invite.code, useServices().sharing?.webAppUrl);
  const senderName = useAccount()?.displayName ?? null;
  const link = `${joinUrl}#${formatInviteFragment({ worldName, senderName })}`;

  async function copyText(text: string, confirmation: string) {
    const isCopied = await setStringAsync(text).catch(() => false);
    if (isCopied) showToast({ message: confirmation });
    else showToast({ message: t('invite.copyFailed'), tone: 'error' });
  }

  async function shareInvite() {
    const message = t('invite.message', { name: worldName, code, link });
    const isShared = await shareMessage(message).catch(() => false);
    if (!isShared) await copyText(message, t('invite.messageCopied'));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.codeBox}>
        <Text
          selectable
          testID="invite-code"
          variant="display"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.code}
        >
          {code}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {t('invite.expires', {
            date: formatDate(invite.expiresAt),
            time: formatTime(invite.expiresAt),
          })}
        </Text>
      </View>
      <Button icon={Share} label={t('invite.share')} onPress={() => void shareInvite()} />
      <View style={styles.buttons}>
        <Button
          variant="tinted"
          size="compact"
          icon={Copy}
          label={t('invite.copyCode')}
          onPress={() => void copyText(code, t('invite.codeCopied'))}
          style={styles.button}
        />
        <Button
          variant="tinted"
          size="compact"
          icon={Link}
          label={t('invite.copyLink')}
          onPress={() => void copyText(link, t('invite.linkCopied'))}
          style={styles.button}
        />
        <Button
          variant="outline"
          size="compact"
          label={t('invite.revoke')}
          onPress={onRevoke}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { marginBottom: spacing.xs },
  codeBox: {
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.sunken,
  },
  code: { letterSpacing: 3, fontVariant: ['tabular-nums'] },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
