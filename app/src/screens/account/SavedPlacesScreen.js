import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AddPlaceDialog,
  RemovePlaceDialog,
  RenamePlaceDialog,
} from '../../components/account/PlaceDialogs';
import {
  BottomBar,
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  Row,
  Screen,
} from '../../components/common';
import { PagedList } from '../../components/ui/PagedList';
import { spacing } from '../../constants';
import { usePlaces } from '../../hooks/account/usePlaces';

export function SavedPlacesScreen() {
  const { t } = useTranslation();
  const [{ Dialog, place: edited }, setOpen] = useState({});
  return (
    <Screen
      quiet
      scroll={false}
      title={t('menu.SavedPlaces')}
      leading="close"
      footer={
        <BottomBar>
          <Button
            label={t('savedPlaces.add')}
            onPress={() => setOpen({ Dialog: AddPlaceDialog })}
          />
        </BottomBar>
      }
    >
      <PagedList
        query={usePlaces()}
        renderItem={(place) => (
          <Card style={styles.card}>
            <ListRow
              icon={Star}
              title={place.label}
              subtitle={place.address}
              right={
                <Row gap="none">
                  <IconButton
                    icon={Pencil}
                    variant="plain"
                    label={t('savedPlaces.rename', { label: place.label })}
                    onPress={() => setOpen({ Dialog: RenamePlaceDialog, place })}
                  />
                  <IconButton
                    icon={Trash}
                    variant="plain"
                    label={t('savedPlaces.remove', { label: place.label })}
                    onPress={() => setOpen({ Dialog: RemovePlaceDialog, place })}
                  />
                </Row>
              }
            />
          </Card>
        )}
        empty={
          <EmptyState icon={Star} title={t('savedPlaces.none')} body={t('savedPlaces.noneBody')} />
        }
      />
      {Dialog && <Dialog place={edited} onClose={() => setOpen({})} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingRight: spacing.xs },
});
