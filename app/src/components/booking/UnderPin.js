import { ErrorNotice, Notice } from '../common';
import { PlaceRow, PlaceRowSkeleton } from './PlaceRow';
import { OutsideAreaNotice } from './SearchResults';

/** The place under a `usePin`, or why there is none. */
export const UnderPin = ({ pin: { named: place, outside, address } }) => (
  <>
    {place && <PlaceRow place={place} />}
    {address.isLoading && <PlaceRowSkeleton />}
    {outside && <OutsideAreaNotice />}
    {place?.note && <Notice>{place.note}</Notice>}
    <ErrorNotice error={address.error} onRetry={address.refetch} />
  </>
);
