import { useMutation } from '@tanstack/react-query';
import { saveFile } from '../../lib/saveFile';

export const useDownload = (path, name) => useMutation({ mutationFn: () => saveFile(path, name) });
