import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants';
import { legLooks, linkColors } from '../../constants/desk';
import { useWide } from '../../hooks/common/useWide';
import { dotted } from '../../utils/desk';
import { totalsOf } from '../../utils/timeline';
import { Badge, IconButton, Row, Text } from '../common';

const WORRIES = { unplanned: 'danger', late: 'danger', tight: 'warning' };
const LEGEND = ['planned', 'proposed', 'confirmed', 'under_way', 'done'];
const SLOW_PACE = 1.1;

const Key = ({ label, style }) => (
  <Row gap="xs">
    <View style={[styles.swatch, style]} />
    <Text variant="caption" color="textMuted">
      {label}
    </Text>
  </Row>
);

/** The day in figures, and what the timeline's colours mean. */
export function DaySummary({ day, onZoomIn, onZoomOut }) {
  const { t } = useTranslation();
  const wide = useWide();
  const totals = totalsOf(day);
  const counted = (name) => t(`timeline.count.${name}`, { count: totals[name] });
  return (
    <Row gap="none" style={styles.bar}>
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <Row gap="sm">
          {!wide && <Worries totals={totals} counted={counted} />}
          <Text variant="smallStrong">{dotted(counted('trips'), counted('drivers'))}</Text>
          {wide && <Worries totals={totals} counted={counted} />}
          {day.pace >= SLOW_PACE && (
            <Badge
              tone="warning"
              label={t('timeline.slow', { percent: Math.round((day.pace - 1) * 100) })}
            />
          )}
        </Row>
        <Row>
          {LEGEND.map((status) => (
            <Key
              key={status}
              label={t(`timeline.leg.${status}`)}
              style={{
                backgroundColor: legLooks[status].ground,
                borderColor: legLooks[status].border,
              }}
            />
          ))}
          <Key label={t('timeline.empty')} style={styles.link} />
        </Row>
      </ScrollView>
      {wide && (
        <>
          <IconButton
            icon={ZoomOut}
            variant="plain"
            label={t('timeline.zoomOut')}
            disabled={!onZoomOut}
            onPress={onZoomOut}
          />
          <IconButton
            icon={ZoomIn}
            variant="plain"
            label={t('timeline.zoomIn')}
            disabled={!onZoomIn}
            onPress={onZoomIn}
          />
        </>
      )}
    </Row>
  );
}

const Worries = ({ totals, counted }) =>
  Object.entries(WORRIES).map(
    ([name, tone]) => totals[name] > 0 && <Badge key={name} tone={tone} label={counted(name)} />,
  );

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touch, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  swatch: { width: 14, height: 10, borderRadius: 3, borderWidth: 1 },
  link: { height: 3, borderWidth: 0, backgroundColor: linkColors.empty },
});
