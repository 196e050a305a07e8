import Circle from 'lucide-react-native/icons/circle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { PhotoMark } from '@/shared/database/schema/photos';
import type { Action } from '@/shared/react/useAction';
import { Button, ErrorBanner, Icon, IconButton, mergeClasses, Text } from '@/shared/ui';
import { MARK_COLORS } from '@/shared/ui/theme/markColors';

import { MAX_MARK_COUNT, type MarkStyle } from '../domain/marks';
import type { PhotoImage } from '../hooks/usePhotoImage';
import { ImageViewport } from './ImageViewport';
import { MarkCanvas } from './MarkCanvas';

const SHAPE_OPTIONS = [
  { shape: 'arrow', label: 'Arrow', icon: MoveUpRight },
  { shape: 'circle', label: 'Circle', icon: Circle },
] as const;

const COLOR_OPTIONS = [
  { color: 'red', label: 'Red' },
  { color: 'yellow', label: 'Yellow' },
  { color: 'blue', label: 'Blue' },
] as const;

interface MarkEditorProps {
  image: PhotoImage;
  marks: PhotoMark[];
  onChange: (marks: PhotoMark[]) => void;
  saveAction: Action<PhotoMark[]>;
  onCancel: () => void;
}

export function MarkEditor({ image, marks, onChange, saveAction, onCancel }: MarkEditorProps) {
  const [style, setStyle] = useState<MarkStyle>({ shape: 'arrow', color: 'red' });
  const isFull = marks.length >= MAX_MARK_COUNT;
  return (
    <>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
        <View className="flex-1">
          <Text variant="heading" className="text-center">
            Mark up
          </Text>
          <Text variant="caption" className="text-center">
            {isFull ? `Up to ${MAX_MARK_COUNT} marks fit` : 'Drag to draw'}
          </Text>
        </View>
        <Button
          label="Done"
          isLoading={saveAction.isPending}
          onPress={() => saveAction.run(marks)}
        />
      </View>
      <ImageViewport imageSize={image.size}>
        {size => (
          <MarkCanvas
            uri={image.uri}
            size={size}
            marks={marks}
            markStyle={style}
            onDraw={mark => onChange(isFull ? marks : [...marks, mark])}
          />
        )}
      </ImageViewport>
      <ErrorBanner message={saveAction.errorMessage} className="mx-4 mt-3" />
      <View className="flex-row flex-wrap justify-center gap-2 px-2 py-3">
        <View role="radiogroup" aria-label="Shape" className="flex-row rounded-xl bg-card">
          {SHAPE_OPTIONS.map(({ shape, label, icon }) => (
            <Tool
              key={shape}
              label={label}
              isSelected={style.shape === shape}
              onPress={() => setStyle({ ...style, shape })}
            >
              <Icon icon={icon} size={24} />
            </Tool>
          ))}
        </View>
        <View role="radiogroup" aria-label="Color" className="flex-row rounded-xl bg-card">
          {COLOR_OPTIONS.map(({ color, label }) => (
            <Tool
              key={color}
              label={label}
              isSelected={style.color === color}
              onPress={() => setStyle({ ...style, color })}
            >
              <View
                className="h-6 w-6 rounded-full"
                style={{ backgroundColor: MARK_COLORS[color] }}
              />
            </Tool>
          ))}
        </View>
        <IconButton
          label="Undo"
          icon={Undo2}
          isDisabled={marks.length === 0}
          onPress={() => onChange(marks.slice(0, -1))}
        />
      </View>
    </>
  );
}

interface ToolProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Tool({ label, isSelected, onPress, children }: ToolProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'h-12 w-12 items-center justify-center rounded-xl border-2 active:opacity-70',
        isSelected ? 'border-primary bg-accent' : 'border-transparent',
      )}
    >
      {children}
    </Pressable>
  );
}
