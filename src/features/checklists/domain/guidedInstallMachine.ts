import { assign, setup } from 'xstate';

interface GuidedInstallContext {
  itemIds: readonly string[];
  /** The current step. Null selects the review. */
  itemId: string | null;
}

type GuidedInstallEvent =
  | { type: 'next' }
  | { type: 'back' }
  | { type: 'select'; itemId: string | null }
  | { type: 'itemsChanged'; itemIds: readonly string[] }
  | { type: 'locked' }
  | { type: 'unlocked' };

function getStepIndex({ itemIds, itemId }: GuidedInstallContext): number {
  return itemId === null ? itemIds.length : itemIds.indexOf(itemId);
}

/**
 * Steps through a checklist's items, then its review. Answers and the install status are in the database:
 * `locked` and `unlocked` report that status, whether this device or another changed it.
 */
export const guidedInstallMachine = setup({
  types: {
    context: {} as GuidedInstallContext,
    input: {} as GuidedInstallContext,
    events: {} as GuidedInstallEvent,
  },
  guards: {
    hasItem: ({ context }) => context.itemId !== null,
    hasNoItem: ({ context }) => context.itemId === null,
    hasPreviousStep: ({ context }) => getStepIndex(context) > 0,
  },
  actions: {
    moveBy: assign(({ context }, offset: number) => ({
      itemId: context.itemIds[getStepIndex(context) + offset] ?? null,
    })),
  },
}).createMachine({
  id: 'guidedInstall',
  context: ({ input }) => input,
  initial: 'editing',
  on: {
    // If a lead removes the current item, the item that takes its index becomes current.
    itemsChanged: {
      actions: assign(({ context, event: { itemIds } }) => ({
        itemIds,
        itemId:
          context.itemId === null || itemIds.includes(context.itemId)
            ? context.itemId
            : (itemIds[getStepIndex(context)] ?? null),
      })),
    },
  },
  states: {
    editing: {
      initial: 'step',
      on: {
        back: { guard: 'hasPreviousStep', actions: { type: 'moveBy', params: -1 } },
        select: { actions: assign(({ event }) => ({ itemId: event.itemId })) },
        locked: 'submitted',
      },
      states: {
        step: {
          always: { guard: 'hasNoItem', target: 'review' },
          on: { next: { actions: { type: 'moveBy', params: 1 } } },
        },
        review: {
          always: { guard: 'hasItem', target: 'step' },
        },
      },
    },
    submitted: { on: { unlocked: 'editing' } },
  },
});
