import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ComponentProps } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../data/services.ts';
import { i18n, useLanguage } from '../../i18n/index.ts';
import { Icon, Row, showToast } from '../../ui/index.ts';

type ServerPage = 'privacy' | 'terms' | 'delete-account' | 'support';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ tone: 'error', message: i18n.t('linkFailed', { ns: 'settings' }) }),
  );
}

/** For components that render only in a build that has a server. */
export function usePageUrl() {
  const serverUrl = useServices().sharing?.serverUrl;
  const lang = useLanguage();
  return function getPageUrl(page: ServerPage, parameters: Record<string, string> = {}): string {
    const query = new URLSearchParams({ lang, ...parameters }).toString();
    return new URL(`/${page}?${query}`, serverUrl).href;
  };
}

/** A row that opens `url` in the browser. */
export function LinkRow({ url, ...props }: ComponentProps<typeof Row> & { url: string }) {
  return (
    <Row
      {...props}
      role="link"
      trailing={<Icon icon={ExternalLink} size={18} color="muted" />}
      onPress={() => openLink(url)}
    />
  );
}
