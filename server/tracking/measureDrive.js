export const measureDrive = async () => null;
