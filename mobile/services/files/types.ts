export interface FileUpload {
  uri: string;
  /** `fraction` is in [0, 1]. */
  onProgress: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}
