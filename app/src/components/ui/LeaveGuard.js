import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from '../common';

/** Asks before a screen is left with text that was typed and not saved. */
export function LeaveGuard({ when }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <DiscardDialog
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
