import { AppState, Platform } from 'react-native';
import { DEFAULT_SETTINGS, observeSettings } from '../data/store/queries/settings.ts';
import type { Store } from '../data/store/store.ts';
import { getSystemLanguage, i18n } from '../i18n/index.ts';

/** Keeps the interface in the language of the stored setting for the life of the app. */
export function followLanguageSetting(store: Store): void {
  let setting = DEFAULT_SETTINGS.language;

  function applyLanguage() {
    const language = setting === 'system' ? getSystemLanguage() : setting;
    if (language !== i18n.language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }

  observeSettings(store).subscribe(({ language }) => {
    setting = language;
    applyLanguage();
  });
  // Android does not restart the app when the system language changes.
  AppState.addEventListener('change', applyLanguage);
}
