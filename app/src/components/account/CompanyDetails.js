import { useTranslation } from 'react-i18next';
import { useService } from '../../hooks/account/useAccount';
import { Text } from '../common';

export function CompanyDetails() {
  const { t } = useTranslation();
  const company = useService().data?.company;
  if (!company) return null;
  const lines = [
    company.name,
    company.contact,
    company.registerNumber && t('about.register', { number: company.registerNumber }),
    company.siren && t('about.siren', { number: company.siren }),
  ];
  return (
    <Text selectable variant="small" color="textMuted" center>
      {lines.filter(Boolean).join('\n')}
    </Text>
  );
}
