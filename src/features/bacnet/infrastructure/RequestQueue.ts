import type { Apdu } from '../domain/codec/apdus';
import { BacnetError } from '../domain/codec/BacnetError';
import { tryDecode } from '../domain/codec/bytes';
import { decodeError } from '../domain/codec/services';
import { decodeTags } from '../domain/codec/tags';
import { SegmentAssembler } from '../domain/SegmentAssembler';

const DEFAULT_MAX_ATTEMPT_COUNT = 3;
const INVOKE_ID_COUNT = 256;

export interface RequestOptions {
  /** Goes ahead of other requests, and of their retries. */
  isUrgent?: boolean;
  maxAttemptCount?: number;
  signal?: AbortSignal;
}

export interface ConfirmedRequest<Result> extends RequestOptions {
  service: number;
  payload: number[];
  /** Returns undefined for the reply to another request. `payload` is null in a simple ack. */
  decodeAck(payload: Uint8Array | null): Result | undefined;
}

interface Transaction {
  request: ConfirmedRequest<unknown>;
  invokeId: number | null;
  attemptCount: number;
  /** Returns false if the acknowledgement belongs to another request. */
  accept(payload: Uint8Array | null): boolean;
  reject(error: BacnetError): void;
}

interface Attempt {
  transaction: Transaction;
  timer?: ReturnType<typeof setTimeout>;
  assembler?: SegmentAssembler;
}

/** The confirmed requests to one device, with one in flight at a time. */
export class RequestQueue {
  private readonly transactions = new Set<Transaction>();
  private attempt: Attempt | null = null;
  private exclusiveTaskCount = 0;
  // Random, so that a restarted app is unlikely to reuse an ID that the device still remembers.
  private lastInvokeId = Math.floor(Math.random() * INVOKE_ID_COUNT);

  constructor(
    private readonly sendApdu: (apdu: Apdu) => Promise<void>,
    private readonly apduTimeoutMs: number,
  ) {}

  send<Result>(
    request: ConfirmedRequest<Result>,
  ): Promise<{ result: Result; attemptCount: number }> {
    return new Promise((resolve, reject) => {
      const cancel = () => transaction.reject(new BacnetError({ kind: 'cancelled' }));
      const dequeue = () => {
        this.transactions.delete(transaction);
        request.signal?.removeEventListener('abort', cancel);
      };
      const transaction: Transaction = {
        request,
        invokeId: null,
        attemptCount: 0,
        accept: payload => {
          const result = request.decodeAck(payload);
          if (result !== undefined) {
            dequeue();
            resolve({ result, attemptCount: transaction.attemptCount });
          }
          return result !== undefined;
        },
        reject: error => {
          dequeue();
          reject(error);
        },
      };
      if (request.signal?.aborted) {
        return cancel();
      }
      request.signal?.addEventListener('abort', cancel);
      this.transactions.add(transaction);
      this.startNextAttempt();
    });
  }

  /** Holds back requests that are not urgent, so that none goes between the steps of `task`. */
  async runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    this.exclusiveTaskCount++;
    try {
      return await task();
    } finally {
      this.exclusiveTaskCount--;
      this.startNextAttempt();
    }
  }

  receive(apdu: Apdu): void {
    const { attempt } = this;
    if (!attempt || !('invokeId' in apdu) || apdu.invokeId !== attempt.transaction.invokeId) {
      return;
    }
    if ('service' in apdu && apdu.service !== attempt.transaction.request.service) {
      return;
    }
    switch (apdu.type) {
      case 'simpleAck':
        return this.receiveAck(attempt, null);
      case 'complexAck':
        return this.receiveComplexAck(attempt, apdu);
      case 'error': {
        const error = tryDecode(() => decodeError(decodeTags(apdu.payload)));
        return this.failAttempt(attempt, error ?? new BacnetError({ kind: 'invalidReply' }));
      }
      case 'reject':
      case 'abort':
        return this.failAttempt(attempt, new BacnetError({ kind: apdu.type, reason: apdu.reason }));
    }
  }

  private startNextAttempt(): void {
    const waiting = [...this.transactions];
    const transaction =
      waiting.find(({ request }) => request.isUrgent) ??
      (this.exclusiveTaskCount === 0 ? waiting[0] : undefined);
    if (this.attempt || !transaction) {
      return;
    }
    transaction.invokeId ??= this.lastInvokeId = (this.lastInvokeId + 1) % INVOKE_ID_COUNT;
    transaction.attemptCount++;
    this.attempt = { transaction };
    this.restartTimer(this.attempt);
    this.sendUnreliably({
      type: 'confirmedRequest',
      invokeId: transaction.invokeId,
      service: transaction.request.service,
      payload: Uint8Array.from(transaction.request.payload),
    });
  }

  /** A failed send counts as a lost datagram: on iOS it happens while the permission prompt is open. */
  private sendUnreliably(apdu: Apdu): void {
    this.sendApdu(apdu).catch(() => undefined);
  }

  private restartTimer(attempt: Attempt): void {
    clearTimeout(attempt.timer);
    attempt.timer = setTimeout(() => this.handleTimeout(attempt), this.apduTimeoutMs);
  }

  private handleTimeout(attempt: Attempt): void {
    const { transaction } = attempt;
    const { maxAttemptCount = DEFAULT_MAX_ATTEMPT_COUNT } = transaction.request;
    if (transaction.attemptCount >= maxAttemptCount) {
      return this.failAttempt(attempt, new BacnetError({ kind: 'timeout' }));
    }
    if (attempt.assembler) {
      // A new ID keeps late segments of this reply out of the next one.
      transaction.invokeId = null;
    }
    this.endAttempt(attempt);
  }

  private receiveComplexAck(attempt: Attempt, apdu: Extract<Apdu, { type: 'complexAck' }>): void {
    if (!apdu.segment) {
      return this.receiveAck(attempt, apdu.payload);
    }
    attempt.assembler ??= new SegmentAssembler();
    const { isNewSegment, ack, payload } = attempt.assembler.addSegment(apdu.segment, apdu.payload);
    if (isNewSegment) {
      this.restartTimer(attempt);
    }
    if (ack) {
      this.sendUnreliably({ type: 'segmentAck', invokeId: apdu.invokeId, ...ack });
    }
    if (payload) {
      this.receiveAck(attempt, payload);
    }
  }

  private receiveAck(attempt: Attempt, payload: Uint8Array | null): void {
    const isAccepted = tryDecode(() => attempt.transaction.accept(payload));
    if (isAccepted === undefined) {
      this.failAttempt(attempt, new BacnetError({ kind: 'invalidReply' }));
    } else if (isAccepted) {
      this.endAttempt(attempt);
    }
  }

  private failAttempt(attempt: Attempt, error: BacnetError): void {
    attempt.transaction.reject(error);
    this.endAttempt(attempt);
  }

  private endAttempt(attempt: Attempt): void {
    clearTimeout(attempt.timer);
    this.attempt = null;
    this.startNextAttempt();
  }
}
