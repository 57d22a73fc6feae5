import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressDialog } from '../booking/AddressDialog';
import { ListRow } from '../common';

/** Where a shift starts and ends. */
export function BaseRow({ base, onChange }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  function pick({ address, lat, lng }) {
    setTyped(null);
    onChange({ address, lat, lng });
  }
  return (
    <>
      <ListRow
        chevron
        icon={Warehouse}
        title={base?.address ?? t('shifts.base.choose')}
        subtitle={t('shifts.base.hint')}
        onPress={() => setTyped('')}
      />
      {typed !== null && (
        <AddressDialog
          title={t('shifts.base.choose')}
          text={typed}
          onChangeText={setTyped}
          onPick={pick}
          onClose={() => setTyped(null)}
        />
      )}
    </>
  );
}
