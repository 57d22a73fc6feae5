import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  ConfirmDialog,
  Divider,
  EmptyState,
  ErrorNotice,
  Row,
  Screen,
  Stack,
  Text,
  ValueRow,
} from '../../components/common';
import { DriverLine } from '../../components/operator/DriverLine';
import { PaperRows } from '../../components/operator/DriverPapers';
import { ListTabs } from '../../components/ui/ListTabs';
import { PagedList } from '../../components/ui/PagedList';
import { useDecideApplication, useDrivers } from '../../hooks/operator/useFleet';
import { spacedPhone } from '../../utils/phone';

const STATUSES = ['pending', 'rejected'];

function Application({ driver }) {
  const { t } = useTranslation();
  const approve = useDecideApplication(driver.id);
  const reject = useDecideApplication(driver.id);
  const [rejecting, setRejecting] = useState(false);
  return (
    <Card>
      <DriverLine driver={driver} />
      <Divider />
      <Stack gap="sm">
        <ValueRow label={t('application.licence')} value={driver.licenceNumber} />
        <ValueRow
          label={t('application.class')}
          value={t(`vehicleClass.${driver.vehicle.class}`)}
        />
        <PaperRows papers={driver.papers} />
        {driver.phone ? (
          <ValueRow label={t('profile.phoneLabel')} value={spacedPhone(driver.phone)} />
        ) : null}
        <Text selectable color="textMuted">
          {driver.email}
        </Text>
      </Stack>
      <ErrorNotice error={approve.error} />
      <Row wrap gap="sm">
        {driver.driverStatus !== 'rejected' && (
          <Button
            small
            variant="dangerOutline"
            label={t('approvals.reject')}
            onPress={() => setRejecting(true)}
            style={styles.action}
          />
        )}

        <Button
          small
          label={t('approvals.approve')}
          loading={approve.isPending}
          onPress={() => approve.mutate(true)}
          style={styles.action}
        />
      </Row>
      <ConfirmDialog
        danger
        visible={rejecting}
        title={t('approvals.rejectTitle', { name: driver.name || driver.email })}
        body={t('approvals.rejectBody')}
        confirmLabel={t('approvals.reject')}
        loading={reject.isPending}
        error={reject.error}
        onConfirm={() => reject.mutate(false)}
        onClose={() => setRejecting(false)}
      />
    </Card>
  );
}

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('pending');
  return (
    <Screen quiet scroll={false} leading="menu" title={t('menu.Approvals')}>
      <ListTabs tabs={STATUSES} texts="approvals" value={status} onChange={setStatus} />
      <PagedList
        key={status}
        query={useDrivers(status)}
        renderItem={(driver) => <Application driver={driver} />}
        empty={
          <EmptyState
            icon={BadgeCheck}
            title={t(`approvals.none.${status}`)}
            body={t('approvals.noneBody')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 120 } });
