/** Only Android may ring late, so package.json keeps the library of its twin out of iOS. */
export const alarmsAreExact = async () => true;
export const openAlarmSettings = null;
