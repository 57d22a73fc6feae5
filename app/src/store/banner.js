import { create } from 'zustand';

/** The one in-app banner on show, as `{ title, body, tone, onPress }`, or null. */
export const useBanner = create(() => null);
export const showBanner = (banner) => useBanner.setState(banner, true);
export const hideBanner = () => useBanner.setState(null, true);
