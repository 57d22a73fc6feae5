/** On phones a screen slides in, so a second tap reaches only controls, which refuse it themselves. */
export const showShield = () => {};
