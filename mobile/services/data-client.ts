import { type Auth, runWithAccessToken } from './auth';
import { putFile } from './files/files';
import type { FileUpload } from './files/types';
import { type ApiRequest, parseResponse, sendRequest } from './http';

/** Authenticated access to the API. Both methods reject with an `ApiError`. */
export interface DataClient {
  sendRequest<Result>(request: ApiRequest): Promise<Result>;
  uploadFile<Result>(path: string, upload: FileUpload): Promise<Result>;
}

export function createDataClient(apiUrl: string, auth: Auth): DataClient {
  return {
    sendRequest: (request) =>
      runWithAccessToken(auth, (accessToken) => sendRequest(apiUrl, request, accessToken)),
    uploadFile: <Result>(path: string, upload: FileUpload) =>
      runWithAccessToken(auth, async (accessToken) => {
        const headers = {
          authorization: `Bearer ${accessToken}`,
          'content-type': 'application/octet-stream',
        };
        const { status, body } = await putFile(apiUrl + path, headers, upload);
        return parseResponse(status, body) as Result;
      }),
  };
}
