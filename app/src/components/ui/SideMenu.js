import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, gradients, radius, sizes, spacing } from '../../constants';
import { useBottomInset } from '../../hooks/common/useBottomInset';
import { useWide } from '../../hooks/common/useWide';
import { closeDrawer, openDrawer, setMenuCount, useDrawer } from '../../store/drawer';
import { useUser } from '../../store/session';
import { AccountLanguage } from '../account/AccountLanguage';
import { Avatar, Text, Touchable } from '../common';
import { RidgeArt } from './RidgeArt';

const MOST_COUNTED = 99;

function Head() {
  const { t } = useTranslation();
  const { name, email, role } = useUser();
  const paddingTop = useSafeAreaInsets().top + spacing.xxl;
  return (
    <LinearGradient colors={gradients.brand} style={[styles.head, { paddingTop }]}>
      <RidgeArt height={72} />
      <Avatar name={name} size={56} />
      <View>
        <Text variant="heading" color="onBrand" numberOfLines={2}>
          {name || t(`role.${role}`)}
        </Text>
        <Text variant="small" color="onBrand" numberOfLines={1}>
          {email}
        </Text>
      </View>
    </LinearGradient>
  );
}

/** Stands outside the drawer, so that the menu button has its mark while the drawer is shut. */
function Counter({ name, useCount }) {
  const count = useCount();
  useEffect(() => {
    setMenuCount(name, count);
    return () => setMenuCount(name, 0);
  }, [count, name]);
  return null;
}

function Item({ item: { name, title = `menu.${name}`, icon: Icon }, current, onPress }) {
  const { t } = useTranslation();
  const count = useDrawer(({ counts }) => counts[name]);
  const countId = useId();
  return (
    <Touchable
      label={t(title)}
      {...(count > 0 && {
        'aria-describedby': countId,
        accessibilityHint: t('menu.waiting', { number: count }),
      })}
      aria-current={current ? 'page' : undefined}
      onPress={onPress}
      style={[styles.item, current && styles.current]}
    >
      <Icon size={sizes.icon} color={current ? colors.brandDark : colors.textMuted} />
      <Text variant="strong" color={current ? 'brandDark' : 'text'} style={styles.title}>
        {t(title)}
      </Text>
      {count > 0 && (
        <View id={countId} style={styles.count}>
          <Text variant="captionStrong" color="onBrand" center>
            {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/**
 * The drawer round a role's stack. `items` are `{ name, icon }`, named after their screens. One may
 * have the key of its own `title`, and a `useCount` hook for how many things wait there.
 */
export function SideMenu({ items, routes, onChoose, pinnable, children }) {
  const { t } = useTranslation();
  const open = useDrawer((drawer) => drawer.open);
  const pinned = useWide() && Boolean(pinnable);
  const paddingBottom = useBottomInset();
  const current = routes.findLast(({ name }) => items.some((item) => item.name === name))?.name;

  useEffect(() => useDrawer.setState({ pinned, open: false }), [pinned]);
  useEffect(() => {
    if (!open || Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      closeDrawer();
      return true;
    });
    return () => back.remove();
  }, [open]);

  function choose(name) {
    closeDrawer();
    onChoose(name);
  }

  // A closed drawer only lies off screen, where the Tab key would still reach it.
  const content = () =>
    (open || pinned || Platform.OS !== 'web') && (
      <ScrollView role="navigation" contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Head />
        <View style={styles.items}>
          {items.map((item) => (
            <Item
              key={item.name}
              item={item}
              current={item.name === current}
              onPress={() => choose(item.name)}
            />
          ))}
        </View>
        <View style={styles.language}>
          <AccountLanguage />
        </View>
      </ScrollView>
    );

  return (
    <Drawer
      open={open}
      onOpen={openDrawer}
      onClose={closeDrawer}
      swipeEnabled={open}
      drawerType={pinned ? 'permanent' : 'front'}
      drawerStyle={pinned ? styles.pinned : styles.floating}
      overlayStyle={styles.overlay}
      overlayAccessibilityLabel={t('menu.close')}
      renderDrawerContent={content}
    >
      {items.map(
        ({ name, useCount }) => useCount && <Counter key={name} name={name} useCount={useCount} />,
      )}
      {children}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  floating: {
    width: sizes.drawer,
    overflow: 'hidden',
    borderTopRightRadius: radius.drawer,
    borderBottomRightRadius: radius.drawer,
  },
  pinned: { width: 260, borderRightWidth: 1, borderRightColor: colors.hairline },
  overlay: { backgroundColor: colors.scrim },
  content: { flexGrow: 1 },
  head: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingBottom: 76 },
  items: { flexGrow: 1, gap: 2, padding: spacing.md },
  item: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radius.lg,
  },
  title: { flex: 1 },
  count: {
    minWidth: spacing.xxl,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerText,
  },
  current: { backgroundColor: colors.brandSoft },
  language: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
});
