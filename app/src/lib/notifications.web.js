// A browser has no device token, and the in-app banner is all that it shows.

export const getDeviceToken = async () => null;
export const showNotification = async () => {};
export const onNotificationTap = () => () => {};
export const stopNotifications = async () => {};
