import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import en from './en.json';
import fr from './fr.json';
import './pluralRules';

const STORAGE_KEY = 'language';

export const i18n = createInstance();

if (Platform.OS === 'web') {
  i18n.on('languageChanged', (language) => (document.documentElement.lang = language));
}

/** A newer server may send a value, such as a status, for which this version has no text. */
function textOfUnknown(key, given) {
  const ofItsGroup = key.replace(/[^.]*$/, 'unknown');
  return given ?? i18n.t(i18n.exists(ofItsGroup) ? ofItsGroup : 'outdated.otherValue');
}

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: getLocales()[0]?.languageCode === 'fr' ? 'fr' : 'en',
  supportedLngs: ['en', 'fr'],
  parseMissingKeyHandler: textOfUnknown,
  fallbackLng: 'en',
  initAsync: false,
  // React never reads text as markup, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

export async function setLanguage(language) {
  if (language !== i18n.language) await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

export async function restoreLanguage() {
  const saved = await AsyncStorage.getItem(STORAGE_KEY);
  if (saved) await i18n.changeLanguage(saved);
}
