import { useDownload } from '../common/useDownload';

export const useDataExport = () => useDownload('/me/export', 'mountain-ride-data.json');
