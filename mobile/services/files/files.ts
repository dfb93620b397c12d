import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { NetworkError } from '../http';
import type { FileUpload, UploadResponse } from './types';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** Returns 0 for a file that cannot be read. */
export function getFileSize(uri: string): Promise<number> {
  return Promise.resolve(new File(uri).size);
}

/** Streams the file from disk. Resolves for every HTTP status. */
export async function putFile(
  url: string,
  headers: Record<string, string>,
  { uri, onProgress }: FileUpload,
): Promise<UploadResponse> {
  try {
    return await new File(uri).upload(url, {
      httpMethod: 'PUT',
      headers,
      // The default background session can crash on iOS.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
  } catch {
    throw new NetworkError();
  }
}

/** Opens the system share sheet. The file must outlive the sheet, because the receiving app reads it later. */
export async function exportPdf(fileName: string, content: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export function deleteExportedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
