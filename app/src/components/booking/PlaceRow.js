import BedDouble from 'lucide-react-native/icons/bed-double';
import Building2 from 'lucide-react-native/icons/building-2';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Plane from 'lucide-react-native/icons/plane';
import Signpost from 'lucide-react-native/icons/signpost';
import Star from 'lucide-react-native/icons/star';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../constants';
import { shortName } from '../../utils/draft';
import { ListRow, Row, Skeleton, Stack } from '../common';

export const PLACE_ICONS = {
  airport: Plane,
  resort: MountainSnow,
  station: TrainFront,
  lodging: BedDouble,
  commune: Building2,
  hamlet: House,
  street: Signpost,
  saved: Star,
  recent: History,
};
const HIGHLIGHTED = ['airport', 'resort', 'station', 'saved'];

function secondLine(place) {
  if (place.label) return place.address;
  return place.detail ?? place.address.split(', ').slice(1).join(', ');
}

export function PlaceRow({ place, kind = place.kind, onPress }) {
  return (
    <ListRow
      icon={PLACE_ICONS[kind] ?? MapPin}
      tone={HIGHLIGHTED.includes(kind) ? 'brand' : 'neutral'}
      title={shortName(place)}
      subtitle={secondLine(place)}
      onPress={onPress && (() => onPress(place))}
    />
  );
}

export const PlaceRowSkeleton = ({ width = '55%' }) => (
  <Row style={{ minHeight: sizes.button }}>
    <Skeleton round width={40} height={40} />
    <Stack gap="sm" grow>
      <Skeleton width={width} />
      <Skeleton width="35%" height={12} />
    </Stack>
  </Row>
);

export function PlaceRowSkeletons() {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" role="progressbar" aria-label={t('controls.loading')}>
      {['55%', '70%', '45%'].map((width) => (
        <PlaceRowSkeleton key={width} width={width} />
      ))}
    </Stack>
  );
}
