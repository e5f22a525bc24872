import { useServices } from '@/services/ServicesContext';
import type { Sharing } from '@/services/types';

import { useApiMutation, type ApiMutation } from './useApiMutation';

const DOWNLOAD_OPTIONS = {
  // Decoding the response as text would drop the byte order mark that Excel needs.
  responseType: 'arraybuffer',
  // Years of bookings take longer to download than the default timeout allows.
  timeout: 120_000,
} as const;

interface FileExportOptions<Variables> {
  mimeType: Parameters<Sharing['shareFile']>[0]['mimeType'];
  /** Must pass options on to callApi. */
  downloadFile(options: typeof DOWNLOAD_OPTIONS, variables: Variables): Promise<unknown>;
  getFileName(variables: Variables): string;
}

/** Downloads a file and opens the share sheet with it. */
export function useFileExport<Variables = void>({
  mimeType,
  downloadFile,
  getFileName,
}: FileExportOptions<Variables>): ApiMutation<void, Variables> {
  const { sharing } = useServices();
  return useApiMutation({
    mutationFn: async (variables: Variables) => {
      const content = new Uint8Array((await downloadFile(DOWNLOAD_OPTIONS, variables)) as ArrayBuffer);
      await sharing.shareFile({ fileName: getFileName(variables), mimeType, content });
    },
    invalidates: [],
  });
}
