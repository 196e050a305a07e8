import type { FileUpload } from './files';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

/** Posts body, which already holds the file part. XMLHttpRequest reports upload progress; fetch does not. */
export function sendMultipartRequest(
  { url, headers, fields, onProgress }: FileUpload,
  body: FormData,
): Promise<{ status: number; body: string }> {
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.timeout = UPLOAD_TIMEOUT_MS;
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = event =>
      onProgress?.(event.total > 0 ? event.loaded / event.total : 0);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`The upload to ${url} failed.`));
    request.ontimeout = () =>
      reject(new Error(`The upload to ${url} exceeded ${UPLOAD_TIMEOUT_MS} ms.`));
    request.send(body);
  });
}
