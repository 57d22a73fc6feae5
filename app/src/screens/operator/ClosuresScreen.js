import Search from 'lucide-react-native/icons/search';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  Chip,
  ChipRow,
  EmptyState,
  ErrorNotice,
  Input,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
  Touchable,
} from '../../components/common';
import { OpenRoadDialog } from '../../components/operator/OpenRoadDialog';
import { RoadOrderDialog } from '../../components/operator/RoadOrderDialog';
import { PagedList } from '../../components/ui/PagedList';
import { sizes } from '../../constants';
import { useStretches, useWithdrawRoadOrder } from '../../hooks/operator/useClosures';
import { formatDateTime, formatDayOfYear } from '../../utils/format';

const FILTERS = {
  all: () => true,
  closedNow: (stretch) => stretch.closedNow,
  pass: (stretch) => stretch.kind === 'pass',
  tunnel: (stretch) => stretch.kind === 'tunnel',
  access: (stretch) => stretch.kind === 'access',
};

const lettersOf = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

/** By its own name, its two ends, or a place that it leads to. */
const isFoundBy = (text, { name, between = '', serves = [] }) =>
  [name, between, ...serves].some((words) => lettersOf(words).includes(lettersOf(text)));

function describeSeason(season, t) {
  if (!season) return t('roads.season.never');
  if (season === 'always') return t('roads.season.always');
  return t('roads.season.between', {
    from: formatDayOfYear(season.from),
    to: formatDayOfYear(season.to),
  });
}

function Stretch({ stretch, onPress }) {
  const { t } = useTranslation();
  const withdraw = useWithdrawRoadOrder();
  const state = stretch.closedNow ? 'closed' : 'open';
  return (
    <Card>
      <Touchable onPress={onPress} style={{ minHeight: sizes.touch, justifyContent: 'center' }}>
        <Row>
          <Stack gap="none" grow>
            <Text variant="strong">{stretch.name}</Text>
            <Text variant="small" color="textMuted">
              {`${stretch.between}\n${describeSeason(stretch.season, t)}`}
            </Text>
          </Stack>
          <Badge
            label={t(`roads.state.${state}`)}
            tone={stretch.closedNow ? 'danger' : 'success'}
          />
        </Row>
      </Touchable>
      {stretch.orders.map(({ id, state: ordered, from, until, reason }) => (
        <Notice
          key={id}
          tone={ordered === 'closed' ? 'warning' : 'success'}
          title={t(`roads.order.${ordered}`, {
            from: formatDateTime(from),
            until: formatDateTime(until),
          })}
          action={{ label: t('roads.withdraw'), onPress: () => withdraw.mutate(id) }}
        >
          {reason}
        </Notice>
      ))}
      <ErrorNotice error={withdraw.error} />
    </Card>
  );
}

export function ClosuresScreen() {
  const { t } = useTranslation();
  const stretches = useStretches();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState('all');
  const [ordering, setOrdering] = useState(null);
  const shown = stretches.data
    ?.filter((stretch) => FILTERS[filter](stretch) && isFoundBy(text, stretch))
    .sort((a, b) => b.orders.length - a.orders.length || a.name.localeCompare(b.name, 'fr'));
  const OrderDialog = ordering?.reopensAt ? OpenRoadDialog : RoadOrderDialog;

  return (
    <Screen
      quiet
      scroll={false}
      leading="menu"
      title={t('menu.Closures')}
      subtitle={t('roads.how')}
    >
      <PagedList
        query={stretches}
        items={shown}
        header={
          <Stack gap="sm">
            <Input
              hideLabel
              icon={Search}
              label={t('roads.search')}
              placeholder={t('roads.search')}
              value={text}
              onChangeText={setText}
            />
            <ChipRow>
              {Object.keys(FILTERS).map((name) => (
                <Chip
                  key={name}
                  label={t(`roads.filter.${name}`)}
                  selected={name === filter}
                  onPress={() => setFilter(name)}
                />
              ))}
            </ChipRow>
          </Stack>
        }
        renderItem={(stretch) => <Stretch stretch={stretch} onPress={() => setOrdering(stretch)} />}
        empty={<EmptyState icon={TrafficCone} title={t('roads.none')} body={t('roads.noneBody')} />}
      />
      {ordering && <OrderDialog stretch={ordering} onClose={() => setOrdering(null)} />}
    </Screen>
  );
}
