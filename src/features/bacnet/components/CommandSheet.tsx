import { useState } from 'react';
import { View } from 'react-native';

import { ChipGroup, SIGNED_NUMBER_KEYBOARD, Text, TextField } from '@/shared/ui';

import { parseCommandInput } from '../domain/commandInput';
import type { CommandablePoint } from '../domain/liveRows';
import { listStates } from '../domain/readings';
import type { PointCommands } from '../hooks/usePointCommands';
import { ConfirmCommandSheet } from './ConfirmCommandSheet';

const PERCENT_PRESETS = ['0', '50', '100'].map(value => ({
  value,
  label: `${value} %`,
}));

interface CommandSheetProps {
  commands: PointCommands;
  point: CommandablePoint;
  onClose: () => void;
}

/** Asks for a value, confirms it and commands the point. */
export function CommandSheet({ commands, point, onClose }: CommandSheetProps) {
  const [text, setText] = useState('');
  const states = listStates(point).map(({ value, label }) => ({ value: String(value), label }));
  const { value, valueError } = parseCommandInput(text, point);
  // The confirmation names the number exactly as it will be written, never rounded.
  const valueText =
    states.find(state => state.value === text)?.label ?? `${value} ${point.units ?? ''}`.trim();

  return (
    <ConfirmCommandSheet
      commands={commands}
      point={point}
      valueText={valueError ? null : valueText}
      onConfirm={slot => commands.command(point, value, slot)}
      onClose={onClose}
    >
      {states.length > 0 ? (
        <View>
          <Text variant="label">Test value</Text>
          <ChipGroup label="Test value" options={states} value={text} onChange={setText} />
        </View>
      ) : (
        <View className="gap-1">
          <TextField
            label="Test value"
            size="large"
            keyboardType={SIGNED_NUMBER_KEYBOARD}
            suffix={point.units}
            value={text}
            onChangeText={setText}
            errorMessage={/^[-+.,]?$/.test(text) ? null : valueError}
          />
          {point.units === '%' && (
            <ChipGroup
              label="Common values"
              options={PERCENT_PRESETS}
              value={text}
              onChange={setText}
            />
          )}
        </View>
      )}
    </ConfirmCommandSheet>
  );
}
