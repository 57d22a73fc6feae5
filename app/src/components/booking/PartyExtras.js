import Baby from 'lucide-react-native/icons/baby';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { spacedPhone } from '../../utils/phone';
import { childSeatsText } from '../../utils/tripDetails';
import { Chip, ChipRow, ListRow } from '../common';
import { ChildSeatsDialog } from './ChildSeatsDialog';
import { PassengerDialog } from './PassengerDialog';

/** What few bookings need. Each is a small chip until it is chosen, and then a row. */
export function PartyExtras({ booking, maxPassengers }) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const { passenger } = booking;
  const extras = [
    { name: 'childSeats', icon: Baby, chosen: childSeatsText(booking.childSeats) },
    {
      name: 'forGuest',
      icon: UserRound,
      chosen: passenger && `${passenger.name} · ${spacedPhone(passenger.phone)}`,
    },
  ].map((extra) => ({
    ...extra,
    title: t(`${extra.name}.title`),
    open: () => setDialog(extra.name),
  }));

  return (
    <>
      {extras.map(({ name, icon, title, chosen, open }) =>
        chosen ? (
          <ListRow key={name} chevron icon={icon} title={title} subtitle={chosen} onPress={open} />
        ) : null,
      )}
      <ChipRow wrap>
        {extras.map(({ name, icon, title, chosen, open }) =>
          chosen ? null : <Chip key={name} icon={icon} label={title} onPress={open} />,
        )}
      </ChipRow>
      {dialog === 'childSeats' && (
        <ChildSeatsDialog booking={booking} maxPassengers={maxPassengers} onClose={close} />
      )}
      {dialog === 'forGuest' && <PassengerDialog passenger={passenger} onClose={close} />}
    </>
  );
}
