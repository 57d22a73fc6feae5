import Baby from 'lucide-react-native/icons/baby';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Luggage from 'lucide-react-native/icons/luggage';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Users from 'lucide-react-native/icons/users';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { alertTitle } from '#rules/alerts.js';
import { childSeatList } from '#rules/party.js';
import { colors, spacing } from '../../constants';
import { deskSizes } from '../../constants/desk';
import { i18n } from '../../i18n';
import { driverText, routeText, travellerName } from '../../utils/desk';
import { formatClock, formatDay } from '../../utils/format';
import { spacedPhone } from '../../utils/phone';
import { partyText } from '../../utils/tripDetails';
import { Badge, Row, Text, Touchable } from '../common';
import { StatusBadge } from '../trip/StatusBadge';
import { PagedList } from '../ui/PagedList';

const ICON = { size: 13, color: colors.textMuted };

const Cell = ({ strong, ...text }) => (
  <Text variant={strong ? 'smallStrong' : 'small'} numberOfLines={1} {...text} />
);

const Party = ({ trip }) => (
  <Row gap="xs" role="img" aria-label={partyText(trip)}>
    <Users {...ICON} />
    <Cell>{trip.passengers}</Cell>
    <Luggage {...ICON} />
    <Cell>{trip.luggage}</Cell>
    {trip.skis && <Snowflake {...ICON} />}
    {childSeatList(trip.childSeats).length > 0 && <Baby {...ICON} />}
  </Row>
);

const Standing = ({ trip: { flags, status } }) =>
  flags.length > 0 ? (
    <Badge
      tone="danger"
      icon={BellRing}
      numberOfLines={1}
      label={alertTitle(flags[0], i18n.language)}
    />
  ) : (
    <StatusBadge status={status} />
  );

function driverColor({ driver, standing }) {
  if (driver) return 'text';
  return standing === 'no_car' ? 'dangerText' : 'textMuted';
}

/** A column shows once the table is as wide as its `from`. */
const COLUMNS = [
  {
    name: 'day',
    width: 86,
    cell: (trip) => <Cell color="textMuted">{formatDay(trip.pickupAt)}</Cell>,
  },
  { name: 'time', width: 44, cell: (trip) => <Cell strong>{formatClock(trip.pickupAt)}</Cell> },
  { name: 'route', flex: 5, cell: (trip) => <Cell strong>{routeText(trip)}</Cell> },
  { name: 'rider', flex: 3, from: 520, cell: (trip) => <Cell>{travellerName(trip)}</Cell> },
  { name: 'flight', width: 56, from: 740, cell: (trip) => <Cell>{trip.flightNumber}</Cell> },
  { name: 'party', width: 92, from: 900, cell: (trip) => <Party trip={trip} /> },
  {
    name: 'class',
    width: 50,
    from: 1100,
    cell: (trip) => <Cell>{i18n.t(`vehicleClass.${trip.vehicleClass}`)}</Cell>,
  },
  {
    name: 'driver',
    flex: 3,
    cell: (trip) => <Cell color={driverColor(trip)}>{driverText(trip)}</Cell>,
  },
  {
    name: 'phone',
    width: 120,
    from: 1000,
    cell: (trip) => <Cell color="textMuted">{spacedPhone(trip.driverPhone)}</Cell>,
  },
  { name: 'status', width: 168, from: 660, cell: (trip) => <Standing trip={trip} /> },
];

const Cells = ({ columns, draw }) =>
  columns.map((column) => (
    <View key={column.name} style={{ width: column.width, flex: column.flex }}>
      {draw(column)}
    </View>
  ));

const TripRow = memo(function TripRow({ trip, columns, selected, onOpen }) {
  // The cells are worded in the language of the moment.
  useTranslation();
  return (
    <Touchable
      aria-pressed={selected}
      onPress={() => onOpen(trip.id)}
      style={[styles.row, selected && styles.selected]}
    >
      <Cells columns={columns} draw={({ cell }) => cell(trip)} />
    </Touchable>
  );
});

export function TripTable({ list, oneDay, tripId, onOpen }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(Infinity);
  const columns = useMemo(
    () => COLUMNS.filter(({ name, from = 0 }) => width >= from && !(oneDay && name === 'day')),
    [oneDay, width],
  );
  return (
    <View
      testID="trip-table"
      style={styles.table}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <View aria-hidden style={[styles.row, styles.head]}>
        <Cells
          columns={columns}
          draw={({ name }) => (
            <Text variant="captionStrong" color="textMuted" numberOfLines={1}>
              {t(`board.column.${name}`)}
            </Text>
          )}
        />
      </View>
      <PagedList
        dense
        {...list}
        renderItem={(trip) => (
          <TripRow trip={trip} columns={columns} selected={trip.id === tripId} onOpen={onOpen} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  row: {
    minHeight: deskSizes.tableRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  head: {
    minHeight: deskSizes.axis,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.groundQuiet,
  },
  selected: { backgroundColor: colors.brandTint },
});
