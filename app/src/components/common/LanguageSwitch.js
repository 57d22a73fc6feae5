import { useTranslation } from 'react-i18next';
import { setLanguage } from '../../i18n';
import { Segmented } from './Segmented';

export function LanguageSwitch({ onChange = setLanguage }) {
  const { t, i18n } = useTranslation();
  // Each language is named in itself, so that it can be found from the other.
  const options = ['fr', 'en'].map((lng) => ({ value: lng, label: t('language.name', { lng }) }));
  return (
    <Segmented
      label={t('language.label')}
      options={options}
      value={i18n.language}
      onChange={onChange}
    />
  );
}
