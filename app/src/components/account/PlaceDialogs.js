import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { placeLabel } from '#rules/schemas/account.js';
import { radius } from '../../constants';
import { usePin } from '../../hooks/booking/usePin';
import { useAddPlace, useRemovePlace, useRenamePlace } from '../../hooks/account/usePlaces';
import { useZodForm } from '../../hooks/common/useZodForm';
import { AddressDialog } from '../booking/AddressDialog';
import { UnderPin } from '../booking/UnderPin';
import { Chip, ChipRow, ConfirmDialog, Field } from '../common';
import { MapView } from '../map';

const USUAL_NAMES = ['home', 'chalet', 'work', 'hotel'];

function NameDialog({ place: { id, label = '', address, lat, lng }, mutation, title, onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(placeLabel, { label });
  const save = form.handleSubmit((named) =>
    mutation.mutate({ id, address, lat, lng, ...named }, { onSuccess: onClose }),
  );
  return (
    <ConfirmDialog
      visible
      title={title}
      body={address}
      confirmLabel={t('controls.save')}
      loading={mutation.isPending}
      error={mutation.error}
      unsaved={form.formState.isDirty}
      onConfirm={save}
      onClose={onClose}
    >
      <Field
        control={form.control}
        name="label"
        label={t('savedPlaces.name')}
        onSubmitEditing={() => mutation.isPending || save()}
      />
      <ChipRow wrap>
        {USUAL_NAMES.map((key) => t(`savedPlaces.usual.${key}`)).map((name) => (
          <Chip
            key={name}
            label={name}
            onPress={() => form.setValue('label', name, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
    </ConfirmDialog>
  );
}

function PinDialog({ start, onConfirm, onClose }) {
  const { t } = useTranslation();
  const pin = usePin(start);
  return (
    <ConfirmDialog
      visible
      title={t('savedPlaces.add')}
      body={t('pin.unsure')}
      confirmLabel={t('pin.confirm')}
      cancelLabel={t('controls.back')}
      disabled={!pin.place}
      onConfirm={() => onConfirm(pin.place)}
      onClose={onClose}
    >
      <View style={styles.map}>
        <MapView apart centrePin="drop" focus={[start]} {...pin.map} />
      </View>
      <UnderPin pin={pin} />
    </ConfirmDialog>
  );
}

export function AddPlaceDialog({ onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [place, setPlace] = useState(null);
  const add = useAddPlace();
  if (place?.confirmPin)
    return <PinDialog start={place} onConfirm={setPlace} onClose={() => setPlace(null)} />;
  if (place)
    return (
      <NameDialog place={place} mutation={add} title={t('savedPlaces.nameIt')} onClose={onClose} />
    );
  return (
    <AddressDialog
      title={t('savedPlaces.add')}
      text={text}
      onChangeText={setText}
      onPick={setPlace}
      onClose={onClose}
    />
  );
}

export function RenamePlaceDialog(props) {
  const { t } = useTranslation();
  return <NameDialog {...props} mutation={useRenamePlace()} title={t('savedPlaces.renameTitle')} />;
}

export function RemovePlaceDialog({ place, onClose }) {
  const { t } = useTranslation();
  const remove = useRemovePlace();
  return (
    <ConfirmDialog
      visible
      danger
      title={t('savedPlaces.removeTitle', { label: place.label })}
      body={place.address}
      confirmLabel={t('controls.delete')}
      loading={remove.isPending}
      error={remove.error}
      onConfirm={() => remove.mutate(place.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: radius.lg, overflow: 'hidden' },
});
