import Baby from 'lucide-react-native/icons/baby';
import CableCar from 'lucide-react-native/icons/cable-car';
import Luggage from 'lucide-react-native/icons/luggage';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plane from 'lucide-react-native/icons/plane';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { childSeatsText } from '../../utils/tripDetails';
import { Badge, Notice, Row } from '../common';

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

export function ChildSeatsBadge({ of: { childSeats } }) {
  const seats = childSeatsText(childSeats);
  return seats ? <Badge icon={Baby} tone="warning" label={seats} /> : null;
}

/** What the rider has asked for, which the driver must know before leaving. */
export function Requests({ of: { childSeats, note } }) {
  const { t } = useTranslation();
  const seats = childSeatsText(childSeats);
  return (
    <>
      {seats ? (
        <Notice tone="warning" icon={Baby} title={t('driverTrip.bring', { seats })} />
      ) : null}
      {note ? (
        <Notice icon={MessageSquareText} title={t('driverTrip.note')}>
          {note}
        </Notice>
      ) : null}
    </>
  );
}
