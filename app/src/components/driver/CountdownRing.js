import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { OFFER_LIFE } from '#rules/limits.js';
import { SECOND } from '#rules/time.js';
import { colors } from '../../constants';
import { Text } from '../common';

const SIZE = 68;
const STROKE = 6;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  fill: 'none',
  strokeWidth: STROKE,
};
const ROUND = 2 * Math.PI * RING.r;
const HURRY_MS = 10 * SECOND;

export function CountdownRing({ leftMs }) {
  const { t } = useTranslation();
  const left = Math.min(leftMs, OFFER_LIFE);
  const seconds = Math.ceil(left / SECOND);
  const hurry = left <= HURRY_MS;
  return (
    <View
      accessible
      role="timer"
      aria-label={t('offer.left', { count: seconds })}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.drawing} aria-hidden>
        <Circle {...RING} stroke={colors.fill} />
        <Circle
          {...RING}
          stroke={hurry ? colors.danger : colors.brand}
          strokeLinecap="round"
          strokeDasharray={`${(ROUND * left) / OFFER_LIFE} ${ROUND}`}
        />
      </Svg>
      <Text variant="screenTitle" color={hurry ? 'dangerText' : 'text'}>
        {seconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
