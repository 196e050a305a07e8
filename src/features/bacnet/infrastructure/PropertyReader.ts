import type { BacnetDevice } from '../domain/addresses';
import { BacnetError, isBacnetError } from '../domain/codec/BacnetError';
import {
  CONFIRMED_SERVICE,
  DEVICE_OBJECT_TYPE,
  ERROR_CLASS,
  MAX_APDU_LENGTH,
  PROPERTY,
  REJECT_REASON,
} from '../domain/codec/constants';
import {
  decodeReadPropertyAck,
  decodeReadPropertyMultipleAck,
  encodeReadProperty,
  encodeReadPropertyMultiple,
  isReplyTo,
  type PropertyReference,
  type PropertyResult,
} from '../domain/codec/services';
import type { PropertyGroup } from '../domain/objectProperties';
import { ReplySizeEstimator } from '../domain/ReplySizeEstimator';
import type { RequestOptions, RequestQueue } from './RequestQueue';

const ACK_HEADER_LENGTH = 3;
const BUDGET_FACTOR_AFTER_ABORT = 0.9;
const BUDGET_FACTOR_AFTER_TIMEOUT = 0.5;

export interface GroupOptions<Item> extends RequestOptions {
  onBatch?(items: Item[]): void;
}

function isDeviceRefusal(error: unknown): error is BacnetError {
  return isBacnetError(error, 'error', 'reject', 'abort', 'invalidReply');
}

/** Returns a refusal as the result. Rejects only if the device does not answer. */
export async function readSingleProperty(
  queue: RequestQueue,
  reference: PropertyReference,
  options: RequestOptions,
): Promise<PropertyResult> {
  try {
    const { result } = await queue.send({
      ...options,
      service: CONFIRMED_SERVICE.readProperty,
      payload: encodeReadProperty(reference),
      decodeAck: payload => {
        const reply = payload && decodeReadPropertyAck(payload);
        return reply && isReplyTo(reference, reply.reference) ? reply.result : undefined;
      },
    });
    return result;
  } catch (error) {
    if (isDeviceRefusal(error)) {
      return error;
    }
    throw error;
  }
}

export async function readEachProperty(
  queue: RequestQueue,
  references: PropertyReference[],
  options: RequestOptions,
): Promise<PropertyResult[]> {
  const results: PropertyResult[] = [];
  for (const reference of references) {
    results.push(await readSingleProperty(queue, reference, options));
  }
  return results;
}

/** Reads many properties of one device in few requests, and learns the device's limits. */
export class PropertyReader {
  private readonly estimator = new ReplySizeEstimator();
  private supportsMultiple = true;
  /** A request is always shorter than its reply, so this bounds both. */
  private replyBudget: number;

  constructor(
    private readonly queue: RequestQueue,
    private readonly device: BacnetDevice,
  ) {
    this.replyBudget = Math.min(device.maxApduLength, MAX_APDU_LENGTH) - ACK_HEADER_LENGTH;
  }

  async readGroups<Item>(
    groups: PropertyGroup<Item>[],
    options: GroupOptions<Item>,
  ): Promise<Item[]> {
    const items: Item[] = [];
    while (items.length < groups.length) {
      items.push(...(await this.readBatch(this.takeBatch(groups, items.length), options)));
    }
    return items;
  }

  /** Returns the groups from `startIndex` whose reply fits the budget, and at least one. */
  private takeBatch<Item>(
    groups: PropertyGroup<Item>[],
    startIndex: number,
  ): PropertyGroup<Item>[] {
    const batch: PropertyGroup<Item>[] = [];
    let size = 0;
    let previous: PropertyReference | undefined;
    for (const group of groups.slice(startIndex)) {
      for (const reference of group.references) {
        size += this.estimator.estimateSize(reference, previous);
        previous = reference;
      }
      if (batch.length > 0 && (size > this.replyBudget || !this.supportsMultiple)) {
        break;
      }
      batch.push(group);
    }
    return batch;
  }

  private async readBatch<Item>(
    batch: PropertyGroup<Item>[],
    options: GroupOptions<Item>,
  ): Promise<Item[]> {
    const references = batch.flatMap(group => group.references);
    let results = this.supportsMultiple
      ? await this.readMultiple(references, options)
      : await readEachProperty(this.queue, references, options);

    if (results instanceof BacnetError) {
      this.adaptToFailure(results, batch.length);
      if (batch.length > 1) {
        const middleIndex = Math.ceil(batch.length / 2);
        const firstItems = await this.readGroups(batch.slice(0, middleIndex), options);
        return [...firstItems, ...(await this.readGroups(batch.slice(middleIndex), options))];
      }
      results = await readEachProperty(this.queue, references, options);
    }

    this.estimator.recordReply(references, results);
    const remainingResults = [...results];
    const items = batch.map(group =>
      group.createItem(remainingResults.splice(0, group.references.length)),
    );
    options.onBatch?.(items);
    return items;
  }

  private adaptToFailure({ failure }: BacnetError, groupCount: number): void {
    const isServiceRefused =
      (failure.kind === 'reject' && failure.reason === REJECT_REASON.unrecognizedService) ||
      (failure.kind === 'error' && failure.errorClass === ERROR_CLASS.services);
    if (isServiceRefused || (failure.kind === 'timeout' && groupCount === 1)) {
      this.supportsMultiple = false;
    } else if (failure.kind === 'timeout') {
      this.replyBudget *= BUDGET_FACTOR_AFTER_TIMEOUT;
    } else if (failure.kind === 'abort' && groupCount > 1) {
      this.replyBudget *= BUDGET_FACTOR_AFTER_ABORT;
    }
  }

  /** Returns an error if the device is up but fails or drops the request as a whole. */
  private async readMultiple(
    references: PropertyReference[],
    options: RequestOptions,
  ): Promise<PropertyResult[] | BacnetError> {
    try {
      const { result } = await this.queue.send({
        ...options,
        service: CONFIRMED_SERVICE.readPropertyMultiple,
        payload: encodeReadPropertyMultiple(references),
        decodeAck: payload => {
          const replies = payload ? decodeReadPropertyMultipleAck(payload) : [];
          const isMatch = references.every((reference, index) => {
            const reply = replies[index];
            return reply && isReplyTo(reference, reply.reference);
          });
          return isMatch ? replies.map(reply => reply.result) : undefined;
        },
      });
      return result;
    } catch (error) {
      if (isDeviceRefusal(error)) {
        return error;
      }
      if (isBacnetError(error, 'timeout')) {
        await this.requireDeviceReply(options);
        return error;
      }
      throw error;
    }
  }

  /** Tells a device that is down from one that drops large requests. */
  private async requireDeviceReply(options: RequestOptions): Promise<void> {
    const object = { type: DEVICE_OBJECT_TYPE, instance: this.device.instance };
    const reference = { object, property: PROPERTY.objectIdentifier };
    await readSingleProperty(this.queue, reference, { ...options, maxAttemptCount: 1 });
  }
}
