import { create } from 'zustand';

export const useDrawer = create(() => ({ open: false, pinned: false, counts: {} }));
export const openDrawer = () => useDrawer.setState({ open: true });
export const closeDrawer = () => useDrawer.setState({ open: false });

/** How many things wait behind a row of the menu. */
export const setMenuCount = (name, count) =>
  useDrawer.setState(({ counts }) => ({ counts: { ...counts, [name]: count } }));
