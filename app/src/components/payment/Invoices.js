import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors, sizes } from '../../constants';
import { useDownload } from '../../hooks/common/useDownload';
import { formatExactMoney } from '../../utils/money';
import { ErrorNotice, ListRow, Stack } from '../common';

function InvoiceRow({ invoice: { id, kind, number, amount } }) {
  const { t } = useTranslation();
  const download = useDownload(`/invoices/${id}`, `${number}.pdf`);
  return (
    <>
      <ListRow
        icon={FileText}
        title={t(`receipt.paper.${kind}`, { number })}
        subtitle={`PDF · ${formatExactMoney(amount)}`}
        disabled={download.isPending}
        right={
          download.isPending ? (
            <ActivityIndicator aria-hidden color={colors.brand} />
          ) : (
            <Download size={sizes.icon} color={colors.brand} />
          )
        }
        onPress={download.mutate}
      />
      <ErrorNotice error={download.error} />
    </>
  );
}

/** A trip's invoices and credit notes, to download. */
export function Invoices({ trip: { invoices = [] } }) {
  if (invoices.length === 0) return null;
  return (
    <Stack gap="none">
      {invoices.map((invoice) => (
        <InvoiceRow key={invoice.id} invoice={invoice} />
      ))}
    </Stack>
  );
}
