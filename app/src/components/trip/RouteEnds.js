import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, radius, spacing } from '../../constants';
import { formatMinutes } from '../../utils/format';
import { Row, Stack, Text } from '../common';

const DOT = 10;

function Point({ kind, label, address, compact }) {
  const last = kind === 'drop';
  return (
    <Row style={styles.end}>
      <View style={styles.rail}>
        <View style={[styles.dot, styles[kind], !compact && styles.besideLabel]} />
        {!last && (
          <View style={styles.line}>
            <Svg width={2} height="100%" style={styles.dashes} aria-hidden>
              <Line
                x1={1}
                x2={1}
                y1={0}
                y2="100%"
                stroke={colors.border}
                strokeWidth={2}
                strokeDasharray="2 3"
              />
            </Svg>
          </View>
        )}
      </View>
      <Stack gap="none" grow style={!last && styles.spaced}>
        {!compact && (
          <Text variant="label" color="textMuted">
            {label}
          </Text>
        )}
        <Text numberOfLines={compact ? 2 : undefined}>{address}</Text>
      </Stack>
    </Row>
  );
}

/** A trip's two addresses, with its `stops` between them. */
export function RouteEnds({ from, stops = [], to, compact }) {
  const { t } = useTranslation();
  return (
    <View>
      <Point kind="pickup" label={t('trip.pickup')} address={from} compact={compact} />
      {stops.map(({ address, stayMin }, index) => (
        <Point
          key={index}
          kind="stop"
          label={t('stops.numbered', { number: index + 1 })}
          address={stayMin > 0 ? `${address} · ${formatMinutes(stayMin)}` : address}
          compact={compact}
        />
      ))}
      <Point kind="drop" label={t('trip.dropOff')} address={to} compact={compact} />
    </View>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'stretch' },
  rail: { width: DOT, alignItems: 'center' },
  dot: {
    width: DOT,
    height: DOT,
    marginTop: 7,
    borderRadius: radius.pill,
  },
  besideLabel: { marginTop: 3 },
  pickup: { backgroundColor: colors.brand },
  stop: { backgroundColor: colors.ink },
  drop: { backgroundColor: colors.danger },
  line: { flex: 1, width: 2, marginTop: spacing.xs },
  dashes: { position: 'absolute' },
  spaced: { paddingBottom: spacing.md },
});
