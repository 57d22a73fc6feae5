import { create } from 'zustand';

/** "Online" means that our server answered the last request, whatever the radio claims. */
export const useOnline = create(() => true);
export const isOnline = useOnline.getState;
export const setOnline = (online) => useOnline.setState(online, true);

/** Whether the server has refused this version of the app as too old. */
export const useOutdated = create(() => false);
