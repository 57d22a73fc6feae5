const vibrate = (pattern) => {
  // Browsers refuse to vibrate until the page has been touched.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(pattern);
};

export const haptics = {
  light: () => {},
  strong: () => vibrate(40),
  success: () => vibrate([30, 60, 30]),
  urgent: () => vibrate([500, 250, 500]),
};
