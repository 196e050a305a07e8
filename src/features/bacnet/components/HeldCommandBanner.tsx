import Hand from 'lucide-react-native/icons/hand';

import { Banner, Button } from '@/shared/ui';

import type { ActiveCommand } from '../domain/commands';
import { describeReadBack, describeSlot, formatCountdown } from '../domain/commandTexts';
import { formatValue } from '../domain/readings';
import { useNow } from '../hooks/useNow';
import type { PointCommands } from '../hooks/usePointCommands';

function describeHeldCommand({ target, slot, value }: ActiveCommand): string {
  return `${target.pointName} is commanded to ${formatValue(value, target)} ${describeSlot(slot, target)}`;
}

/** One banner for all of a screen's commands, so that several never crowd out the screen. */
export function HeldCommandBanner({ commands }: { commands: PointCommands }) {
  const { heldCommands } = commands;
  const now = useNow(heldCommands.length > 0);
  const [firstCommand] = heldCommands;
  if (!firstCommand) {
    return null;
  }
  const isSingle = heldCommands.length === 1;
  const countdown = formatCountdown(
    Math.min(...heldCommands.map(command => command.releaseDueAt)) - now,
  );
  const details = heldCommands.map(command =>
    [!isSingle && `${describeHeldCommand(command)}.`, describeReadBack(command)]
      .filter(Boolean)
      .join(' '),
  );
  return (
    <Banner
      tone="warning"
      icon={Hand}
      title={
        isSingle ? describeHeldCommand(firstCommand) : `${heldCommands.length} points are commanded`
      }
      message={[...details, `Released when you leave, or in ${countdown}.`]
        .filter(Boolean)
        .join(' ')}
    >
      <Button
        label="Add 5 min"
        variant="secondary"
        onPress={() => heldCommands.forEach(({ target }) => commands.extendHold(target))}
      />
      <Button
        label={isSingle ? 'Release now' : 'Release all'}
        variant="secondary"
        onPress={() => heldCommands.forEach(({ target }) => commands.release(target))}
      />
    </Banner>
  );
}
