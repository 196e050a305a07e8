/** Authenticated file transfers. As with Api.send, a failure is an ApiError or a ServerUnreachableError. */
import { isStorageFullError } from '@/shared/domain/UserFacingError';
import type { FileStore, FileTransfer, FileUpload } from '@/shared/platform/files';

import type { Api } from './Api';
import { ApiError, ServerUnreachableError } from './errors';

type ApiTransfer<Transfer extends FileTransfer> = Omit<Transfer, 'url' | 'headers'> & {
  apiPath: string;
};

export async function downloadFile(
  api: Api,
  fileStore: FileStore,
  { apiPath, ...transfer }: ApiTransfer<FileTransfer>,
): Promise<void> {
  const { status } = await fileStore
    .download({ ...transfer, ...(await addressRequest(api, apiPath)) })
    .catch(throwTransferError);
  if (status !== 200) {
    throw new ApiError(status, status === 404 ? 'This file is no longer on the server.' : null);
  }
}

export async function uploadFile(
  api: Api,
  fileStore: FileStore,
  { apiPath, ...upload }: ApiTransfer<FileUpload>,
): Promise<void> {
  const { status, body } = await fileStore
    .upload({ ...upload, ...(await addressRequest(api, apiPath)) })
    .catch(throwTransferError);
  if (status < 200 || status >= 300) {
    throw new ApiError(status, parseErrorDetail(body));
  }
}

async function addressRequest(
  api: Api,
  apiPath: string,
): Promise<Pick<FileTransfer, 'url' | 'headers'>> {
  return {
    url: `${api.serverUrl}${apiPath}`,
    headers: { Authorization: `Bearer ${await api.getAccessToken()}` },
  };
}

function throwTransferError(error: unknown): never {
  throw isStorageFullError(error) ? error : new ServerUnreachableError();
}

/** Returns null for a body that is not the API's, such as a proxy's error page. */
function parseErrorDetail(body: string): string | null {
  try {
    const { detail } = JSON.parse(body);
    return typeof detail === 'string' ? detail : null;
  } catch {
    return null;
  }
}
