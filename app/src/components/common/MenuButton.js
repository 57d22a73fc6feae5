import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { openDrawer, useDrawer } from '../../store/drawer';
import { IconButton } from './IconButton';

export function MenuButton({ variant }) {
  const { t } = useTranslation();
  const pinned = useDrawer((drawer) => drawer.pinned);
  const marked = useDrawer(({ counts }) => Object.values(counts).some(Boolean));
  if (pinned) return null;
  return (
    <IconButton
      icon={Menu}
      variant={variant}
      label={t('controls.menu')}
      dot={marked}
      accessibilityHint={marked ? t('news.title') : undefined}
      onPress={openDrawer}
    />
  );
}
