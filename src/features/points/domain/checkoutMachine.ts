import { assign, setup } from 'xstate';

import type { StrokeStep } from '@/shared/database/schema/points';

/** What has been entered for a point that has no verdict yet. It is kept while other points are shown. */
export interface PointDraft {
  observedText: string;
  note: string;
  steps: StrokeStep[] | null;
}

export const EMPTY_DRAFT: PointDraft = { observedText: '', note: '', steps: null };

export function hasEntries({ observedText, note, steps }: PointDraft = EMPTY_DRAFT): boolean {
  return observedText.trim() !== '' || note !== '' || steps !== null;
}

export type CheckoutTool =
  'note' | 'history' | 'tolerance' | 'wireTrace' | 'strokeTest' | 'command';

interface CheckoutContext {
  pointId: string | undefined;
  drafts: Record<string, PointDraft>;
  tool: CheckoutTool | null;
  concern: string | null;
  raisedPunchItemId: string | null;
}

type CheckoutEvent =
  | { type: 'selectPoint'; pointId: string }
  | { type: 'editDraft'; pointId: string; fields: Partial<PointDraft> }
  | { type: 'openTool'; tool: CheckoutTool }
  | { type: 'askPassNote'; concern: string }
  | { type: 'askNaReason' }
  | { type: 'recorded'; nextPointId: string | undefined; raisedPunchItemId: string | null }
  | { type: 'close' };

export const checkoutMachine = setup({
  types: {
    context: {} as CheckoutContext,
    events: {} as CheckoutEvent,
    input: {} as { pointId: string | undefined },
  },
}).createMachine({
  context: ({ input }) => ({
    pointId: input.pointId,
    drafts: {},
    tool: null,
    concern: null,
    raisedPunchItemId: null,
  }),
  initial: 'checking',
  on: {
    close: '.checking',
    editDraft: {
      actions: assign({
        drafts: ({ context: { drafts }, event: { pointId, fields } }) => ({
          ...drafts,
          [pointId]: { ...EMPTY_DRAFT, ...drafts[pointId], ...fields },
        }),
      }),
    },
    recorded: {
      target: '.advancing',
      actions: assign(({ context, event }) => ({
        pointId: event.nextPointId ?? context.pointId,
        drafts: { ...context.drafts, [context.pointId ?? '']: EMPTY_DRAFT },
        raisedPunchItemId: event.raisedPunchItemId,
      })),
    },
  },
  states: {
    checking: {
      on: {
        selectPoint: { actions: assign({ pointId: ({ event }) => event.pointId }) },
        openTool: { target: 'usingTool', actions: assign({ tool: ({ event }) => event.tool }) },
        askPassNote: {
          target: 'explainingPass',
          actions: assign({ concern: ({ event }) => event.concern }),
        },
        askNaReason: 'explainingNa',
      },
    },
    usingTool: { exit: assign({ tool: null }) },
    explainingPass: {},
    explainingNa: {},
    advancing: {
      always: [
        { guard: ({ context }) => context.raisedPunchItemId !== null, target: 'describingDefect' },
        { target: 'checking' },
      ],
    },
    describingDefect: { exit: assign({ raisedPunchItemId: null }) },
  },
});
