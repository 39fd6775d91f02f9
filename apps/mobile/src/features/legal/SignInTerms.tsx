import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { sizes, spacing, Text, Touchable } from '../../ui/index.ts';
import { openLink, usePageUrl } from './links.tsx';

const PAGES = ['terms', 'privacy'] as const;

export function SignInTerms() {
  const { t } = useTranslation('settings');
  const getPageUrl = usePageUrl();
  return (
    <View>
      <Text variant="caption" color="muted" align="center">
        {t('legal.signInTerms')}
      </Text>
      <View style={styles.links}>
        {PAGES.map((page) => (
          <Touchable
            key={page}
            role="link"
            onPress={() => openLink(getPageUrl(page))}
            style={styles.link}
          >
            <Text variant="label" color="accent" align="center">
              {t(`legal.${page}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
