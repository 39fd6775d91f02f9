import Archive from 'lucide-react-native/icons/archive';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import {
  observeSettings,
  updateSettings,
  type DeviceSettings,
} from '../../data/store/queries/settings.ts';
import { AccountSection } from '../../features/account/AccountSection.tsx';
import { useAppNavigation } from '../../features/navigation/index.ts';
import { reportWriteFailure } from '../../features/save/use-dispatch.ts';
import { useTranslation } from '../../i18n/index.ts';
import {
  Header,
  RadioRow,
  Row,
  RowGroup,
  Screen,
  ScreenScrollView,
  SectionLabel,
  spacing,
  SwitchRow,
  Text,
} from '../../ui/index.ts';
import { HelpSection } from './HelpSection.tsx';

const LANGUAGE_SETTINGS = ['system', 'en', 'es'] as const;

function Preferences() {
  const { t } = useTranslation('settings');
  const store = useStore();
  const settings = useQuery(observeSettings);
  if (!settings) return null;

  function saveSettings(changes: Partial<DeviceSettings>) {
    updateSettings(store, changes).catch(reportWriteFailure);
  }

  return (
    <>
      <SectionLabel>{t('language.title')}</SectionLabel>
      <RowGroup role="radiogroup" aria-label={t('language.title')}>
        {LANGUAGE_SETTINGS.map((language) => (
          <RadioRow
            key={language}
            title={t(`language.${language}`)}
            isSelected={language === settings.language}
            onPress={() => saveSettings({ language })}
          />
        ))}
      </RowGroup>
      <SectionLabel>{t('lists.title')}</SectionLabel>
      <RowGroup>
        <SwitchRow
          title={t('lists.keepAwake')}
          subtitle={t('lists.keepAwakeHint')}
          isChecked={settings.keepAwake}
          onChange={(keepAwake) => saveSettings({ keepAwake })}
        />
      </RowGroup>
    </>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Header variant="large" title={t('common:tabs.settings')} />
      <ScreenScrollView>
        <Preferences />
        <AccountSection />
        <SectionLabel>{t('common:appName')}</SectionLabel>
        <RowGroup>
          <Row
            hasChevron
            icon={Archive}
            title={t('backup')}
            subtitle={t('backupHint')}
            onPress={() => navigation.navigate('Backup')}
          />
          <Row
            hasChevron
            icon={Info}
            title={t('about.title')}
            subtitle={t('about.hint')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        <HelpSection />
        <Text variant="caption" color="muted" style={styles.disclaimer}>
          {t('disclaimer')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingTop: spacing.lg, paddingHorizontal: spacing.xs },
});
