import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '#rules/limits.js';
import { useAddressSearch } from '../../hooks/booking/useAddressSearch';
import { Dialog, Input } from '../common';
import { SearchResults } from './SearchResults';

export function AddressDialog({ title, text, onChangeText, onPick, onClose }) {
  const { t } = useTranslation();
  const search = useAddressSearch(text);
  return (
    <Dialog visible title={title} onClose={onClose}>
      <Input
        autoFocus
        icon={Search}
        label={t('savedPlaces.address')}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        value={text}
        onChangeText={onChangeText}
      />
      <View style={styles.results}>
        {text.trim() !== '' && <SearchResults search={search} onPick={onPick} />}
      </View>
    </Dialog>
  );
}

// Taller than any phone, so that the field does not move as the list grows and shrinks.
const styles = StyleSheet.create({ results: { minHeight: 720 } });
