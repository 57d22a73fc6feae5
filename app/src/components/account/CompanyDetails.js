import { useTranslation } from 'react-i18next';
import { useService } from '../../hooks/account/useAccount';
import { Text } from '../common';

/** Today's, unless those of a trip's day are given. */
export function CompanyDetails({ company: kept }) {
  const { t } = useTranslation();
  const today = useService().data?.company;
  const company = kept ?? today;
  if (!company) return null;
  const lines = [
    company.name,
    company.legalForm,
    company.address,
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
