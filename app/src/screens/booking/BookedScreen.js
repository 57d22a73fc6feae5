import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Check from 'lucide-react-native/icons/check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NEW_CARD_DEADLINE_LEAD } from '#rules/limits.js';
import { after } from '#rules/time.js';
import { CancellationTerms } from '../../components/booking/CancellationTerms';
import { mapOfTrip, MapPage } from '../../components/booking/MapPage';
import { NewCardDialog } from '../../components/booking/NewCardDialog';
import { cardName } from '../../components/booking/PaymentCards';
import { MeetingPoint } from '../../components/booking/QuoteNotices';
import { TripGate } from '../../components/booking/TripGate';
import { pickupTimeText, TripTable } from '../../components/booking/TripTable';
import {
  BottomBar,
  Button,
  Divider,
  IconButton,
  IconDisc,
  ListRow,
  Notice,
  Row,
  Stack,
  Text,
  ValueRow,
} from '../../components/common';
import { CancelTripDialog } from '../../components/trip/CancelTripDialog';
import { PlateBadge } from '../../components/trip/PlateBadge';
import { RouteEnds } from '../../components/trip/RouteEnds';
import { sizes } from '../../constants';
import { useBookAgain } from '../../hooks/booking/useBookAgain';
import { formatDateTime, formatMoney } from '../../utils/format';
import { vehicleName } from '../../utils/liveTrip';

function Heading({ trip }) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconDisc icon={Check} tone="success" size={sizes.input} />
      <Stack gap="none" grow>
        <Text role="heading" variant="screenTitle">
          {t('booked.title')}
        </Text>
        <Text color="textMuted">
          {pickupTimeText(trip.pickupAt, t)} · {formatMoney(trip.quotedFare)}
        </Text>
      </Stack>
    </Row>
  );
}

function Driver({ driver }) {
  const { t } = useTranslation();
  if (!driver)
    return (
      <Text variant="small" color="textMuted">
        {t('booked.whatNext')}
      </Text>
    );
  const { plate, winterEquipped } = driver.vehicle;
  const car = [vehicleName(driver.vehicle), winterEquipped && t('booked.winter')];
  return (
    <Stack gap="xs">
      <ListRow
        icon={UserRound}
        title={t('booked.driver', { name: driver.name })}
        subtitle={car.filter(Boolean).join(' · ')}
      />
      <Row>
        <PlateBadge plate={plate} />
      </Row>
    </Stack>
  );
}

function CardNeeded({ trip, onChoose }) {
  const { t } = useTranslation();
  const deadline = formatDateTime(after(trip.pickupAt, -NEW_CARD_DEADLINE_LEAD));
  return (
    <Notice
      tone="danger"
      title={t('booked.needsCard')}
      action={{ label: t('booked.chooseCard'), onPress: onChoose }}
    >
      {t('booked.needsCardBody', { deadline })}
    </Notice>
  );
}

function Booked({ trip, navigation }) {
  const { t } = useTranslation();
  const bookAgain = useBookAgain();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const tripId = trip.id;
  return (
    <MapPage
      map={mapOfTrip(trip)}
      overMap={
        <IconButton icon={ArrowLeft} label={t('controls.back')} onPress={navigation.goBack} />
      }
      footer={
        <BottomBar>
          <Button label={t('controls.done')} onPress={navigation.goBack} />
        </BottomBar>
      }
    >
      <Heading trip={trip} />
      {trip.needsCard && <CardNeeded trip={trip} onChoose={() => setDialog('card')} />}
      <RouteEnds from={trip.pickupAddress} to={trip.dropAddress} />
      <MeetingPoint airport={trip.airport} />
      <Driver driver={trip.driver} />
      <Stack gap="none">
        <ListRow
          chevron
          icon={Pencil}
          title={t('change.title')}
          subtitle={t(trip.airport?.end === 'pickup' ? 'booked.changeFlight' : 'booked.change')}
          onPress={() => navigation.navigate('ChangeTrip', { tripId })}
        />
        <ListRow
          chevron
          icon={Repeat}
          title={t('booked.return')}
          onPress={() => bookAgain(trip, { reverse: true })}
        />
        <ListRow
          chevron
          icon={LifeBuoy}
          title={t('controls.support')}
          onPress={() => navigation.navigate('NewThread', { tripId })}
        />
      </Stack>
      <Divider />
      <TripTable trip={trip}>
        {trip.card && <ValueRow label={t('confirm.payment')} value={cardName(trip.card, t)} />}
        <ValueRow strong label={t('trip.fare')} value={formatMoney(trip.quotedFare)} />
      </TripTable>
      <CancellationTerms trip={trip} />
      <Button
        variant="dangerOutline"
        label={t('waiting.cancel')}
        onPress={() => setDialog('cancel')}
      />
      <CancelTripDialog trip={trip} visible={dialog === 'cancel'} onClose={close} />
      {dialog === 'card' && <NewCardDialog trip={trip} onClose={close} />}
    </MapPage>
  );
}

export const BookedScreen = ({ navigation, route }) => (
  <TripGate tripId={route.params.tripId} statuses={['scheduled']}>
    {(trip) => <Booked trip={trip} navigation={navigation} />}
  </TripGate>
);
