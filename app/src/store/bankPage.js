import { create } from 'zustand';

/** While the bank's page is open in another tab: how to `open` it again, and how to `cancel`. */
export const useBankPage = create(() => ({ page: null }));
