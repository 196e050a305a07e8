import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { use, useState, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { joinDetails } from '@/shared/domain/text';

import { IconButton } from './Button';
import { ReportFocusContext } from './FormScrollView';
import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { MAX_FONT_SCALE, Text } from './Text';
import { useActiveColorScheme, useColors } from './theme/theme';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  errorMessage?: string | null;
  /** A unit, shown at the end of the field. */
  suffix?: string | null;
  /** large is for readings typed on a ladder. */
  size?: 'regular' | 'large';
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  suffix,
  size = 'regular',
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const reportFocus = use(ReportFocusContext);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <Text variant="label">{label}</Text>
      <View
        className={mergeClasses(
          'flex-row items-center gap-2 rounded-xl border border-input bg-card px-4',
          isFocused && 'border-primary',
          props.editable === false && 'border-border bg-muted',
          !!errorMessage && 'border-destructive',
        )}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={joinDetails(suffix, errorMessage ?? hint)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={colorScheme}
          // On iOS a return key type also adds a Done button to the number pads, which have none.
          returnKeyType={props.multiline ? undefined : 'done'}
          placeholderTextColor={colors['muted-foreground']}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            reportFocus?.(event.currentTarget);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            reportFocus?.(null);
            onBlur?.(event);
          }}
          className={mergeClasses(
            'min-w-0 flex-1 py-2.5 text-foreground',
            size === 'large'
              ? 'min-h-[58px] font-semibold text-[24px]'
              : 'min-h-12 font-normal text-[16px]',
            props.multiline && 'min-h-24',
          )}
          {...props}
        />
        {!!suffix && <Text tone="muted">{suffix}</Text>}
      </View>
      {errorMessage ? (
        <Text role="alert" variant="caption" tone="destructive">
          {errorMessage}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a react-hook-form field, with its validation error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}

interface SearchFieldProps extends Pick<TextInputProps, 'onSubmitEditing' | 'className'> {
  /** The screen reader's label, and the default placeholder. */
  label: string;
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  onSubmitEditing,
  className,
}: SearchFieldProps) {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  return (
    <View
      className={mergeClasses(
        'min-h-12 flex-row items-center gap-2 rounded-xl border border-border bg-card pl-4',
        value === '' && 'pr-3',
        className,
      )}
    >
      <Icon icon={Search} color="muted-foreground" size={18} />
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={colorScheme}
        placeholder={placeholder}
        placeholderTextColor={colors['muted-foreground']}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmitEditing}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-[46px] min-w-0 flex-1 font-normal text-[16px] text-foreground"
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          variant="plain"
          className="-my-px"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
