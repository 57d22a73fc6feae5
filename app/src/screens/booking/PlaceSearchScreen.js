import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { EndField, EndFields } from '../../components/booking/EndFields';
import { LocationNotice } from '../../components/booking/LocationNotice';
import { PlaceShortcuts } from '../../components/booking/PlaceShortcuts';
import { RisingPage } from '../../components/booking/RisingPage';
import { SearchResults } from '../../components/booking/SearchResults';
import { BottomBar, Button, Chip, ChipRow, Divider } from '../../components/common';
import { spacing } from '../../constants';
import { useAddressSearch } from '../../hooks/booking/useAddressSearch';
import { useBooking, useHere } from '../../hooks/booking/useBooking';
import { useBottomInset } from '../../hooks/common/useBottomInset';
import { afterChoosing, showFares } from '../../navigation/afterChoosing';
import { chooseEnd, updateDraft, useDraft } from '../../store/bookingDraft';
import { otherEnd, placeAt, swapped } from '../../utils/draft';

const ENDS = ['pickup', 'drop'];

export function PlaceSearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { end, index, only } = route.params;
  const forStop = end === 'stop';
  const booking = useBooking();
  const here = useHere().place;
  const focused = useIsFocused();
  const paddingBottom = useBottomInset();
  const inputs = useRef({});
  const beforeSwap = useRef(null);
  const [typed, setTyped] = useState({});
  const text = typed[end]?.trim() ?? '';
  const search = useAddressSearch(text, booking[otherEnd(end)] ?? here);
  const outside = text !== '' && search.data?.outsideArea;
  const complete = !forStop && ENDS.every((one) => booking[one] && typed[one] === undefined);

  useEffect(() => {
    if (focused) inputs.current[end].focus();
  }, [end, focused]);

  // Leaving without going on takes a swap back.
  useEffect(
    () => navigation.addListener('beforeRemove', () => updateDraft({ ...beforeSwap.current })),
    [navigation],
  );

  function goOn() {
    beforeSwap.current = null;
    setTyped({});
  }

  function openPin(unsurePlace) {
    Keyboard.dismiss();
    goOn();
    updateDraft({ unsurePlace });
    navigation.navigate('Pin', route.params);
  }

  function pick(place) {
    if (place?.confirmPin) return openPin(place);
    goOn();
    chooseEnd(end, place, index);
    return afterChoosing(navigation, { end, only }, booking);
  }

  function seeFares() {
    goOn();
    showFares(navigation);
  }

  function pickFirst() {
    const [first] = search.current && !outside ? search.data.results : [];
    if (first) pick(first);
  }

  function swap() {
    setTyped({});
    beforeSwap.current ??= useDraft.getState();
    updateDraft(swapped(booking));
  }

  const footer = ((outside && !forStop) || (complete && !only)) && (
    <BottomBar>
      <Button label={t('search.seeFares')} disabled={!complete} onPress={seeFares} />
    </BottomBar>
  );

  return (
    <RisingPage
      title={t(forStop ? 'stops.numbered' : 'search.title', { number: index + 1 })}
      footer={footer}
      onClose={navigation.goBack}
    >
      <EndFields swappable={!forStop} onSwap={booking.pickup && booking.drop ? swap : undefined}>
        {(forStop ? [end] : ENDS).map((one) => (
          <EndField
            key={one}
            ref={(input) => void (inputs.current[one] = input)}
            end={one}
            place={placeAt(booking, { end: one, index })}
            typed={typed[one]}
            active={one === end}
            onType={(value) => setTyped({ ...typed, [one]: value })}
            onFocus={() => one !== end && navigation.setParams({ end: one, only: undefined })}
            onSubmitEditing={pickFirst}
          />
        ))}
      </EndFields>
      <Divider />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom }]}
      >
        {end === 'pickup' && text === '' && <LocationNotice />}
        {text !== '' && <SearchResults search={search} onPick={pick} />}
        <ChipRow wrap>
          {end === 'pickup' && here && (
            // With no pickup chosen, the booking follows the rider's position.
            <Chip icon={LocateFixed} label={t('search.here')} onPress={() => pick(null)} />
          )}
          <Chip icon={MapPinned} label={t('search.onMap')} onPress={() => openPin(null)} />
        </ChipRow>
        {text === '' && <PlaceShortcuts end={end} onPick={pick} />}
      </ScrollView>
    </RisingPage>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.lg, padding: spacing.lg } });
