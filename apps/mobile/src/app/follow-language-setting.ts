import { AppState, Platform } from 'react-native';
import { observeSettings } from '../data/store/queries/device.ts';
import type { Store } from '../data/store/store.ts';
import { getSystemLanguage, i18n } from '../i18n/index.ts';

/** Keeps the interface in the language of the stored setting for the life of the app. */
export function followLanguageSetting(store: Store): void {
  const settings = observeSettings(store);

  function applyLanguage() {
    const setting = settings.getValue()?.language ?? 'system';
    const language = setting === 'system' ? getSystemLanguage() : setting;
    if (language !== i18n.language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }

  settings.subscribe(applyLanguage);
  // Android does not restart the app when the system language changes.
  AppState.addEventListener('change', applyLanguage);
  applyLanguage();
}
