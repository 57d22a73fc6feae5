import { useTranslation } from 'react-i18next';
import { Button } from '../common';

/** The button for the next page of a query, while it has one. */
export function ShowMore({ query, onPress = query.fetchNextPage }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      small
      variant="ghost"
      label={t('controls.showMore')}
      loading={query.isFetchingNextPage}
      onPress={onPress}
    />
  );
}
