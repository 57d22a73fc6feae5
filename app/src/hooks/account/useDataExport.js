import { useMutation } from '@tanstack/react-query';
import { saveFile } from '../../lib/saveFile';

export const useDataExport = () =>
  useMutation({ mutationFn: () => saveFile('/me/export', 'mountain-ride-data.json') });
