import { Controller, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { roadOrder } from '#rules/schemas/closure.js';
import { after, DAY } from '#rules/time.js';
import { useGiveRoadOrder, useRoadOrderPreview } from '../../hooks/operator/useClosures';
import { useZodForm } from '../../hooks/common/useZodForm';
import { serverNow } from '../../lib/serverClock';
import { DateTimeField } from '../booking/DateTimeField';
import { ConfirmDialog, Field, Segmented } from '../common';
import { RoadOrderPreview } from './RoadOrderPreview';

/** From this very minute for a day, and the opposite of how the road stands. */
function usualOrder(stretch) {
  const from = new Date(serverNow());
  from.setSeconds(0, 0);
  return {
    stretchId: stretch.id,
    state: stretch.closedNow ? 'open' : 'closed',
    from: from.toISOString(),
    until: after(from, DAY).toISOString(),
    reason: '',
  };
}

export function RoadOrderDialog({ stretch, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useZodForm(roadOrder, usualOrder(stretch));
  const { field: state } = useController({ control, name: 'state' });
  const give = useGiveRoadOrder();
  const { data: draft } = roadOrder.safeParse({ ...useWatch({ control }), reason: '' });
  const preview = useRoadOrderPreview(draft?.state === 'closed' ? draft : null);
  return (
    <ConfirmDialog
      visible
      danger={state.value === 'closed'}
      title={stretch.name}
      body={t('roads.effect')}
      confirmLabel={t(`roads.confirm.${state.value}`)}
      loading={give.isPending}
      disabled={preview.isLoading || preview.error?.refused}
      error={give.error}
      unsaved={formState.isDirty}
      onConfirm={handleSubmit((order) => give.mutate(order, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <Segmented
        options={['closed', 'open'].map((value) => ({ value, label: t(`roads.state.${value}`) }))}
        value={state.value}
        onChange={state.onChange}
      />
      {['from', 'until'].map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <DateTimeField
              label={t(`roads.${name}`)}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      <Field
        control={control}
        name="reason"
        label={t('roads.reason')}
        placeholder={t('controls.optional')}
      />
      <RoadOrderPreview query={preview} />
    </ConfirmDialog>
  );
}
