import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import { getFileSize } from './files/files';

export interface PickedFile {
  uri: string;
  name: string;
  kind: 'image' | 'video';
  /** Measured, because the picker's `fileSize` may be absent or describe the original file. */
  byteCount: number;
}

async function toPickedFile({ uri, fileName, type }: ImagePickerAsset): Promise<PickedFile> {
  return {
    uri,
    name: fileName ?? '',
    kind: type === 'video' ? 'video' : 'image',
    byteCount: await getFileSize(uri),
  };
}

/** Browsers ignore `selectionLimit`, and reject when a file is neither a photo nor a video. */
export async function pickMediaFiles(selectionLimit: number): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    selectionLimit,
    shouldDownloadFromNetwork: true,
    // Converts HEVC and spatial video on iOS to a format that every device plays.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  return Promise.all((assets ?? []).map(toPickedFile));
}

/** Returns the selection that was lost when Android destroyed the activity behind the picker. */
export async function recoverPickedFiles(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? Promise.all((result.assets ?? []).map(toPickedFile)) : [];
}
