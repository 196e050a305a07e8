import type { Segment } from './codec/apdus';
import { MAX_SEGMENT_COUNT } from './codec/constants';

const MAX_WINDOW_SIZE = 8;

interface SegmentAck {
  isNegative: boolean;
  sequenceNumber: number;
  windowSize: number;
}

export interface AssemblyProgress {
  isNewSegment: boolean;
  ack: SegmentAck | null;
  /** Set once every segment has arrived. */
  payload: Uint8Array | null;
}

/** Reassembles one segmented reply (ASHRAE 135, clause 5.4.4), keeping segments that arrive early. */
export class SegmentAssembler {
  private readonly payloads: Uint8Array[] = [];
  private contiguousCount = 0;
  private totalCount = Infinity;
  /** The sender waits for an acknowledgement after its first segment, then after each window. */
  private nextAckCount = 1;

  addSegment(segment: Segment, payload: Uint8Array): AssemblyProgress {
    const { sequenceNumber } = segment;
    const isNewSegment = sequenceNumber < MAX_SEGMENT_COUNT && !this.payloads[sequenceNumber];
    const isInOrder = sequenceNumber === this.contiguousCount;
    if (isNewSegment) {
      this.payloads[sequenceNumber] = payload;
      this.totalCount = segment.hasMore ? this.totalCount : sequenceNumber + 1;
    }
    while (this.payloads[this.contiguousCount]) {
      this.contiguousCount++;
    }

    const isComplete = this.contiguousCount >= this.totalCount;
    const isAckDue = isComplete || !isInOrder || this.contiguousCount >= this.nextAckCount;
    return {
      isNewSegment,
      ack: isAckDue && this.contiguousCount > 0 ? this.startWindow(segment, !isInOrder) : null,
      payload: isComplete ? Uint8Array.from(this.payloads.flatMap(part => [...part])) : null,
    };
  }

  private startWindow(segment: Segment, isNegative: boolean): SegmentAck {
    const windowSize = Math.max(1, Math.min(segment.windowSize, MAX_WINDOW_SIZE));
    this.nextAckCount = this.contiguousCount + windowSize;
    return { isNegative, sequenceNumber: this.contiguousCount - 1, windowSize };
  }
}
