import CableCar from 'lucide-react-native/icons/cable-car';
import Luggage from 'lucide-react-native/icons/luggage';
import Plane from 'lucide-react-native/icons/plane';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../common';

/** Who and what must fit in the car, from an offer or a trip. */
export function Party({ of: { passengers, luggage, skis, flightNumber } }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm">
      <Badge icon={Users} label={t('trip.passengers', { count: passengers })} />
      <Badge icon={Luggage} label={t('trip.bags', { count: luggage })} />
      {skis && <Badge icon={CableCar} tone="brand" label={t('trip.skis')} />}
      {flightNumber ? <Badge icon={Plane} tone="brand" label={flightNumber} /> : null}
    </Row>
  );
}
