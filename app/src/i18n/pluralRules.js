// Hermes has no Intl.PluralRules, without which i18next gives French the plurals of English.
import 'intl-pluralrules';
