import {
  calculateRetryDelayMs,
  listOrphanedFiles,
  listUnsentUploads,
  MAX_ATTEMPTS,
} from '@/features/sync';
import type { Api } from '@/shared/api/Api';
import { ApiError, ServerUnreachableError } from '@/shared/api/errors';
import type { Database } from '@/shared/database/Database';
import type { PhotoFile } from '@/shared/database/schema/photos';
import type { Services } from '@/shared/platform/Services';

import { getPhotoDirectory, getPhotoPath } from '../domain/photos';
import { deletePhotoFile, updatePhotoFile } from '../infrastructure/photoRepository';

interface PhotoUploaderOptions {
  database: Database;
  api: Api;
  services: Pick<Services, 'crashReporter' | 'fileStore'>;
}

/** Uploads one file at a time, outside the sync engine, so that records never wait for a photo. */
export class PhotoUploader {
  private currentRun: Promise<void> | null = null;
  private isRequested = false;
  private isStopped = false;
  /** By photo ID. Syncs follow every edit, so without a delay a few taps would use every attempt. */
  private readonly retryTimes = new Map<string, number>();

  constructor(private readonly options: PhotoUploaderOptions) {}

  /**
   * Call it only after a completed sync: until then, a missing row does not mean a deleted photo.
   * It never rejects; failures are stored with their file.
   */
  uploadPendingPhotos(): Promise<void> {
    this.isRequested = true;
    this.currentRun ??= this.runRequestedUploads();
    return this.currentRun;
  }

  async waitUntilIdle(): Promise<void> {
    await this.currentRun;
  }

  /** Does not wait for a transfer in progress. Its result is dropped, and the resend is harmless. */
  stop(): void {
    this.isStopped = true;
  }

  private async runRequestedUploads(): Promise<void> {
    try {
      do {
        this.isRequested = false;
        await this.removeOrphanedFiles();
        await this.uploadDueFiles();
      } while (this.isRequested && !this.isStopped);
    } catch (error) {
      if (!(
        error instanceof ServerUnreachableError ||
        error instanceof ApiError ||
        this.isStopped
      )) {
        this.options.services.crashReporter.reportError(error, 'photos');
      }
    } finally {
      this.currentRun = null;
    }
  }

  private async removeOrphanedFiles(): Promise<void> {
    const { database, services } = this.options;
    for (const { id } of await listOrphanedFiles(database.reader)) {
      await services.fileStore.remove(getPhotoDirectory(id));
      await database.runTransaction(transaction => deletePhotoFile(transaction, id));
    }
  }

  private async uploadDueFiles(): Promise<void> {
    const { database } = this.options;
    for (const file of await listUnsentUploads(database.reader)) {
      if (file.uploadState === 'pending' && !this.isDelayed(file)) {
        const result = await this.attemptUpload(file);
        if (this.isStopped) {
          return;
        }
        await database.runTransaction(transaction => updatePhotoFile(transaction, file.id, result));
      }
    }
  }

  private isDelayed({ id, attempts }: PhotoFile): boolean {
    return attempts > 0 && Date.now() < (this.retryTimes.get(id) ?? 0);
  }

  /** Returns the file's new fields. Rejects, using no attempt, while offline or signed out. */
  private async attemptUpload(file: PhotoFile): Promise<Partial<PhotoFile>> {
    if (!(await this.options.services.fileStore.exists(getPhotoPath(file.id, 'original')))) {
      return { uploadState: 'failed', lastError: 'The photo’s file is no longer on this device.' };
    }
    const error = await this.sendFile(file.id);
    if (error === null) {
      return { uploadState: 'uploaded', lastError: null };
    }
    if (error.status === 401) {
      throw error;
    }
    const attempts = file.attempts + 1;
    this.retryTimes.set(file.id, Date.now() + calculateRetryDelayMs(attempts, Math.random()));
    const uploadState = error.isRetryable && attempts < MAX_ATTEMPTS ? 'pending' : 'failed';
    return { uploadState, attempts, lastError: error.message };
  }

  private async sendFile(photoId: string): Promise<ApiError | null> {
    const { api, services } = this.options;
    const response = await services.fileStore
      .upload({
        url: `${api.serverUrl}/api/photos`,
        headers: { Authorization: `Bearer ${await api.getAccessToken()}` },
        path: getPhotoPath(photoId, 'original'),
        fileName: `${photoId}.jpg`,
        mimeType: 'image/jpeg',
        fields: { id: photoId },
      })
      .catch(() => null);
    if (response === null) {
      if (await api.isServerReachable()) {
        return new ApiError(408, 'The upload was interrupted.');
      }
      throw new ServerUnreachableError();
    }
    const { remoteUrl, detail } = parseJsonObject(response.body);
    if (response.status >= 400) {
      return new ApiError(response.status, typeof detail === 'string' ? detail : null);
    }
    if (typeof remoteUrl !== 'string') {
      // A captive portal answers 200 with its own page.
      throw new ServerUnreachableError();
    }
    return null;
  }
}

function parseJsonObject(text: string): Record<string, unknown> {
  try {
    return Object(JSON.parse(text));
  } catch {
    return {};
  }
}
