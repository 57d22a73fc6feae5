const BROWSER = { kind: 'browser' };

/** A page that is closed rings nothing. */
export const findAlarmHindrance = async () => BROWSER;
