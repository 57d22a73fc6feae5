import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar, Button, Dialog, IconButton, Row, Stack } from '../common';
import { TRIP_DIALOGS, TripDialog } from './tripDialogs';

const IN_THE_BAR = 2;

/** All that an operator may do to the trip as it stands. */
export function TripActions({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const names = Object.keys(TRIP_DIALOGS).filter((name) => TRIP_DIALOGS[name].applies(trip));

  function start(name) {
    const { screen } = TRIP_DIALOGS[name];
    setOpen(screen ? null : name);
    if (screen) navigation.navigate(screen, { tripId: trip.id });
  }

  function button(name) {
    const outline = TRIP_DIALOGS[name].danger ? 'dangerOutline' : 'outline';
    return (
      <Button
        key={name}
        small
        label={t(`operate.${name === 'assign' && trip.driverId ? 'reassign' : name}`)}
        variant={name === 'assign' ? 'filled' : outline}
        onPress={() => start(name)}
        style={{ flexGrow: 1, flexShrink: 1 }}
      />
    );
  }
  return (
    <>
      {names.length > 0 && (
        <BottomBar>
          <Row gap="sm">
            {names.slice(0, IN_THE_BAR).map(button)}
            {names.length > IN_THE_BAR && (
              <IconButton
                icon={Ellipsis}
                variant="quiet"
                label={t('operate.more')}
                onPress={() => setOpen('more')}
              />
            )}
          </Row>
        </BottomBar>
      )}
      <Dialog visible={open === 'more'} title={t('operate.more')} onClose={close}>
        <Stack gap="sm">{names.slice(IN_THE_BAR).map(button)}</Stack>
      </Dialog>
      {TRIP_DIALOGS[open] && (
        <TripDialog name={open} tripId={trip.id} trip={trip} onClose={close} />
      )}
    </>
  );
}
