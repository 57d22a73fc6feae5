import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UnderPin } from '../../components/booking/UnderPin';
import { BottomBar, Button, Text } from '../../components/common';
import { MapView } from '../../components/map';
import { MapTopBar } from '../../components/ui/MapTopBar';
import { StatusPill } from '../../components/ui/StatusPill';
import { useBooking } from '../../hooks/booking/useBooking';
import { usePin } from '../../hooks/booking/usePin';
import { useNearbyResorts } from '../../hooks/booking/useSuggestions';
import { afterChoosing } from '../../navigation/afterChoosing';
import { chooseEnd } from '../../store/bookingDraft';
import { otherEnd, placeAt } from '../../utils/draft';

export function PinScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { end, index } = route.params;
  const booking = useBooking();
  const [place] = useState(booking.unsurePlace ?? placeAt(booking, route.params) ?? null);
  const [start] = useState(place ?? booking[otherEnd(end)]);
  const resorts = useNearbyResorts();
  const pin = usePin(start, place);

  function confirm() {
    chooseEnd(end, pin.place, index);
    afterChoosing(navigation, route.params, booking);
  }

  const above = (
    <>
      <Text variant="small" color="textMuted">
        {t(start?.confirmPin ? 'pin.unsure' : `pin.${end}`)}
      </Text>
      <UnderPin pin={pin} />
    </>
  );

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <MapView
          centrePin={end === 'pickup' ? 'pickup' : 'drop'}
          focus={start ? [start] : resorts}
          {...pin.map}
        />
        <MapTopBar style={styles.centred}>
          <StatusPill label={t(`search.${end}`)} />
        </MapTopBar>
      </View>
      <BottomBar onBack={navigation.goBack} above={above}>
        <Button label={t('pin.confirm')} disabled={!pin.place} onPress={confirm} />
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, centred: { justifyContent: 'center' } });
