import CircleCheck from 'lucide-react-native/icons/circle-check';
import Volume from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AlertCard } from '../../components/alerts/AlertCard';
import { useRemedies } from '../../components/alerts/useRemedies';
import { EmptyState, IconButton, Notice, Segmented } from '../../components/common';
import { DeskFrame } from '../../components/operator/DeskFrame';
import { useSelection } from '../../components/operator/SplitView';
import { TripFile } from '../../components/operator/TripFile';
import { PagedList } from '../../components/ui/PagedList';
import { colors, spacing } from '../../constants';
import { useWide } from '../../hooks/common/useWide';
import { useAlertCount, useAlerts, useClosedAlerts } from '../../hooks/operator/useAlerts';
import { chime } from '../../lib/chime';
import { prepareUrgentNotifications } from '../../lib/notifications';

const TABS = ['open', 'closed'];

/** A browser allows sounds and notifications only after a click. */
function tryRinging() {
  chime({ urgent: true });
  prepareUrgentNotifications();
}

function OpenAlerts({ cardOf }) {
  const { t } = useTranslation();
  const query = useAlerts();
  const unlisted = useAlertCount() - (query.data?.alerts.length ?? 0);
  const { actionsOf, dialog } = useRemedies();
  return (
    <>
      <PagedList
        query={query}
        items={query.data?.alerts}
        header={
          unlisted > 0 && (
            <Notice tone="neutral">{t('alerts.unlisted', { number: unlisted })}</Notice>
          )
        }
        renderItem={(alert) => <AlertCard {...cardOf(alert)} {...actionsOf(alert)} />}
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('alerts.none')}
            body={t('alerts.noneBody')}
          />
        }
      />
      {dialog}
    </>
  );
}

function ClosedAlerts({ cardOf }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useClosedAlerts()}
      renderItem={(alert) => <AlertCard {...cardOf(alert)} />}
      empty={
        <EmptyState
          icon={CircleCheck}
          tone="neutral"
          title={t('alerts.noneClosed')}
          body={t('alerts.noneClosedBody')}
        />
      }
    />
  );
}

export function AlertsScreen() {
  const { t } = useTranslation();
  const wide = useWide();
  const [tab, setTab] = useState(TABS[0]);
  const [tripId, select] = useSelection((id) => ['BoardTrip', { tripId: id }]);
  const List = tab === 'open' ? OpenAlerts : ClosedAlerts;
  const cardOf = (alert) => ({
    alert,
    listed: true,
    inLine: wide,
    selected: Boolean(tripId) && alert.tripId === tripId,
    onOpen: alert.trip && (() => select(alert.tripId)),
  });
  return (
    <DeskFrame
      title={t('menu.Alerts')}
      right={
        <IconButton
          icon={Volume}
          variant="quiet"
          label={t('alerts.trySound')}
          onPress={tryRinging}
        />
      }
      tools={
        <Segmented
          label={t('menu.Alerts')}
          options={TABS.map((value) => ({ value, label: t(`inbox.${value}`) }))}
          value={tab}
          onChange={setTab}
          style={wide && styles.tabs}
        />
      }
      panel={tripId && <TripFile key={tripId} tripId={tripId} onClose={() => select(null)} />}
    >
      <View style={styles.list}>
        <List cardOf={cardOf} />
      </View>
    </DeskFrame>
  );
}

const styles = StyleSheet.create({
  tabs: { minWidth: 240 },
  list: { flex: 1, paddingTop: spacing.sm, backgroundColor: colors.groundQuiet },
});
