import { NetworkError } from '../http';
import type { FileUpload, UploadResponse } from './types';

const exportedUrls: string[] = [];

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function getFileSize(uri: string): Promise<number> {
  return (await readBlob(uri)).size;
}

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export async function putFile(
  url: string,
  headers: Record<string, string>,
  { uri, onProgress }: FileUpload,
): Promise<UploadResponse> {
  const blob = await readBlob(uri);
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new NetworkError());
    request.send(blob);
  });
}

/** Downloads the file. */
export function exportPdf(fileName: string, content: Uint8Array<ArrayBuffer>): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'application/pdf' }));
  link.download = fileName;
  link.click();
  exportedUrls.push(link.href);
  return Promise.resolve();
}

export function deleteExportedFiles(): void {
  for (const url of exportedUrls.splice(0)) URL.revokeObjectURL(url);
}
