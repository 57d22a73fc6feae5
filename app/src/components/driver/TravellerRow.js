import { useNavigation } from '@react-navigation/native';
import Presentation from 'lucide-react-native/icons/presentation';
import { useTranslation } from 'react-i18next';
import { travellerOf } from '#rules/party.js';
import { sizes } from '../../constants';
import { isToBeMet } from '../../utils/driving';
import { spacedPhone } from '../../utils/phone';
import { Avatar, Button, Row, Stack, Text } from '../common';

/** The person to greet, who is not always the one who booked. */
export function TravellerRow({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, phone } = travellerOf(trip) ?? {};
  const booker = trip.passenger && trip.rider?.name;
  return (
    <>
      <Row>
        <Avatar name={name || t('proof.rider')} size={sizes.touch} />
        <Stack gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {name || t('proof.rider')}
          </Text>
          {phone ? (
            <Text selectable variant="small" color="textMuted">
              {spacedPhone(phone)}
            </Text>
          ) : null}
          {booker ? (
            <Text variant="small" color="textMuted">
              {t('driverTrip.bookedBy', { name: booker })}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {name && isToBeMet(trip) && trip.status !== 'scheduled' ? (
        <Button
          small
          variant="outline"
          icon={Presentation}
          label={t('driverTrip.sign')}
          onPress={() => navigation.navigate('NameSign', { tripId: trip.id })}
        />
      ) : null}
    </>
  );
}
