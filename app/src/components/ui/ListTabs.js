import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import { Segmented } from '../common';

/** The tabs that stay above a list. `texts` is the group of translations that names them. */
export function ListTabs({ tabs, texts, ...segmented }) {
  const { t } = useTranslation();
  const options = tabs.map((value) => ({ value, label: t(`${texts}.${value}`) }));
  return <Segmented options={options} style={styles.tabs} {...segmented} />;
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
