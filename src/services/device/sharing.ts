import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Sharing } from '@/services/types';

/** In points. Only iOS reads them; Android takes margins from the document's `@page` rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteExports(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

async function shareExport(
  fileName: string,
  mimeType: string,
  writeFile: (file: File) => void | Promise<void>,
): Promise<void> {
  deleteExports();
  const directory = getExportDirectory();
  directory.create();
  const file = new File(directory, fileName.replace(/[\s/\\:*?"<>|#%[\]]+/g, '-'));
  try {
    await writeFile(file);
    await shareAsync(file.uri, { mimeType });
  } finally {
    // On Android the receiving app may read the file after shareAsync resolves.
    if (Platform.OS === 'ios') deleteExports();
  }
}

async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: PAGE_MARGINS });
  } catch (error) {
    // iOS rejects with this code when the print dialog is cancelled.
    const isCancelled = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!isCancelled) throw error;
  }
}

/** Exports hold guests' names, so none outlives the next export or the next app start. */
export function createSharing(): Sharing {
  deleteExports();
  return {
    shareFile: ({ fileName, mimeType, content }) => shareExport(fileName, mimeType, (file) => file.write(content)),
    sharePdf: ({ fileName, html }) =>
      shareExport(fileName, 'application/pdf', async (file) => {
        // expo-print writes to a random file name.
        const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
        await new File(uri).move(file);
      }),
    printHtml,
    copyText: async (text) => void (await setStringAsync(text)),
  };
}
