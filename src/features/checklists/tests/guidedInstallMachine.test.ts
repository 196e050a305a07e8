import { createActor } from 'xstate';

import { guidedInstallMachine } from '../domain/guidedInstallMachine';

function startActor(itemId: string | null) {
  return createActor(guidedInstallMachine, { input: { itemIds: ['a', 'b', 'c'], itemId } }).start();
}

it('moves to the next item', () => {
  const actor = startActor('a');

  actor.send({ type: 'next' });

  expect(actor.getSnapshot().context.itemId).toBe('b');
});

it('ends in the review after the last item', () => {
  const actor = startActor('c');

  actor.send({ type: 'next' });

  expect(actor.getSnapshot().value).toEqual({ editing: 'review' });
});

it('goes back from the review to the last item', () => {
  const actor = startActor(null);

  actor.send({ type: 'back' });

  expect(actor.getSnapshot()).toMatchObject({
    value: { editing: 'step' },
    context: { itemId: 'c' },
  });
});

it('cannot go back from the first item', () => {
  expect(startActor('a').getSnapshot().can({ type: 'back' })).toBe(false);
});

it('moves on when the current item is removed', () => {
  const actor = startActor('b');

  actor.send({ type: 'itemsChanged', itemIds: ['a', 'c'] });

  expect(actor.getSnapshot().context.itemId).toBe('c');
});

it('accepts no step while the checklist is locked', () => {
  const actor = startActor('a');

  actor.send({ type: 'locked' });
  actor.send({ type: 'select', itemId: 'b' });

  expect(actor.getSnapshot().value).toBe('submitted');
});
