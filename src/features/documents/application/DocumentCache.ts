import type { Api } from '@/shared/api/Api';
import { ServerUnreachableError } from '@/shared/api/errors';
import { downloadFile } from '@/shared/api/fileTransfers';
import type { Database } from '@/shared/database/Database';
import type { Document, DocumentCopy } from '@/shared/database/schema/documents';
import { ObservableValue } from '@/shared/domain/Emitter';
import { getUserMessage, UserFacingError } from '@/shared/domain/UserFacingError';
import type { Services } from '@/shared/platform/Services';

import { isDownloadNeeded, selectEvictedDocuments, type DownloadStatus } from '../domain/documents';
import {
  deleteCopy,
  findDocument,
  listCopiedDocuments,
  listOrphanedCopyIds,
  saveCopy,
} from '../infrastructure/documentRepository';
import { deletePages, insertPages } from '../infrastructure/pageTextRepository';

const PAGE_TEXT_TIMEOUT_MS = 120_000;

interface DocumentCacheOptions {
  accountId: string;
  api: Api;
  database: Database;
  services: Pick<Services, 'crashReporter' | 'fileStore'>;
}

/** Keeps one account's document files and searchable text on the device. */
export class DocumentCache {
  /** Downloads that are running or have failed, by document ID. */
  readonly downloads = new ObservableValue<Record<string, DownloadStatus | undefined>>({});

  /** The last task of each document. A document's tasks run one at a time. */
  private readonly lastTasks = new Map<string, Promise<unknown>>();
  private isStopped = false;

  constructor(private readonly options: DocumentCacheOptions) {}

  /** Resolves once the mark is stored. A download that fails is repeated by the next refresh. */
  async markDocument(documentId: string): Promise<void> {
    await this.saveCopy(documentId, { isMarked: true });
    void this.completeMarkedCopy(documentId);
  }

  /** Unmarks the document and deletes its copy. During a download, it resolves before the deletion. */
  async removeCopy(documentId: string): Promise<void> {
    await this.saveCopy(documentId, { isMarked: false });
    const isDownloading = this.lastTasks.has(documentId);
    const deletion = this.runExclusively(documentId, () => this.deleteUnmarkedCopy(documentId));
    if (isDownloading) {
      deletion.catch(error => this.reportUnexpectedError(error));
    } else {
      await deletion;
    }
  }

  /** Returns the file's URI, after downloading it if the device lacks it. */
  async openFile(document: Document): Promise<string> {
    const documentId = document.id;
    await this.runExclusively(documentId, () => this.downloadMissingFile(document));
    await this.saveCopy(documentId, { openedAt: new Date().toISOString() });
    return this.options.services.fileStore.getUri(this.getPath(documentId));
  }

  /** Deletes copies that are no longer needed, and completes marked ones. Call it after each sync. */
  async refresh(): Promise<void> {
    const { reader } = this.options.database;
    try {
      const documents = await listCopiedDocuments(reader);
      const evictedIds = selectEvictedDocuments(documents).map(document => document.id);
      for (const documentId of [...(await listOrphanedCopyIds(reader)), ...evictedIds]) {
        await this.runExclusively(documentId, () => this.deleteUnmarkedCopy(documentId));
      }
      for (const { id } of documents.filter(isDownloadNeeded)) {
        if (!this.lastTasks.has(id)) {
          await this.completeMarkedCopy(id);
        }
      }
    } catch (error) {
      this.reportUnexpectedError(error);
    }
  }

  /** Call it before the database closes. Tasks that are still running then fail without a report. */
  stop(): void {
    this.isStopped = true;
  }

  private async completeMarkedCopy(documentId: string): Promise<void> {
    try {
      await this.runExclusively(documentId, async () => {
        const document = await findDocument(this.options.database.reader, documentId);
        if (!document || !isDownloadNeeded(document)) {
          return;
        }
        await this.downloadMissingFile(document);
        if (document.indexState === 'indexed') {
          await this.downloadText(documentId);
        }
      });
    } catch (error) {
      this.setDownloadStatus(documentId, { state: 'failed', errorMessage: getUserMessage(error) });
      this.reportUnexpectedError(error);
    }
  }

  private async downloadMissingFile({ id: documentId, byteCount }: Document): Promise<void> {
    const { api, services } = this.options;
    const path = this.getPath(documentId);
    const isComplete = async () => (await services.fileStore.getByteCount(path)) === byteCount;
    if (!(await isComplete())) {
      const onProgress = (fraction: number) =>
        this.setDownloadStatus(documentId, { state: 'running', fraction });
      onProgress(0);
      await downloadFile(api, services.fileStore, {
        apiPath: `/api/documents/${documentId}/file`,
        path,
        onProgress,
      });
      if (!(await isComplete())) {
        // A captive portal also answers with status 200.
        await services.fileStore.remove(path);
        throw new ServerUnreachableError();
      }
    }
    await this.saveCopy(documentId, { hasFile: true });
  }

  private async downloadText(documentId: string): Promise<void> {
    const pages = await this.options.api.send(
      client =>
        client.GET('/api/documents/{document_id}/pages', {
          params: { path: { document_id: documentId } },
        }),
      { timeoutMs: PAGE_TEXT_TIMEOUT_MS },
    );
    await this.options.database.runTransaction(async transaction => {
      await deletePages(transaction, documentId);
      await insertPages(transaction, documentId, pages);
      await saveCopy(transaction, documentId, { hasText: true });
    });
  }

  /** Does nothing if the document was marked again while this task waited. */
  private async deleteUnmarkedCopy(documentId: string): Promise<void> {
    const { database, services } = this.options;
    if ((await findDocument(database.reader, documentId))?.copy?.isMarked) {
      return;
    }
    await services.fileStore.remove(this.getPath(documentId));
    await database.runTransaction(async transaction => {
      await deletePages(transaction, documentId);
      await deleteCopy(transaction, documentId);
    });
  }

  private async runExclusively(documentId: string, task: () => Promise<void>): Promise<void> {
    const previousTask = this.lastTasks.get(documentId) ?? Promise.resolve();
    const currentTask = previousTask.then(task, task);
    this.lastTasks.set(documentId, currentTask);
    try {
      await currentTask;
    } finally {
      if (this.lastTasks.get(documentId) === currentTask) {
        this.lastTasks.delete(documentId);
        this.setDownloadStatus(documentId, undefined);
      }
    }
  }

  private saveCopy(documentId: string, fields: Partial<DocumentCopy>): Promise<void> {
    return this.options.database.runTransaction(transaction =>
      saveCopy(transaction, documentId, fields),
    );
  }

  private setDownloadStatus(documentId: string, status: DownloadStatus | undefined): void {
    this.downloads.setValue({ ...this.downloads.getValue(), [documentId]: status });
  }

  private reportUnexpectedError(error: unknown): void {
    if (!this.isStopped && !(error instanceof UserFacingError)) {
      this.options.services.crashReporter.reportError(error, 'documents');
    }
  }

  private getPath(documentId: string): string {
    return `${this.options.accountId}/documents/${documentId}.pdf`;
  }
}
