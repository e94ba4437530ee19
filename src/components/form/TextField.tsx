import { useRef, useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useMaxFontScale } from '@/components/ui/FixedBar';
import { useTheme } from '@/theme/ThemeProvider';

import { Text } from '../ui/Text';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A unit shown after the text. */
  suffix?: string;
  /** Keeps `label` as the accessible name only. */
  hidesLabel?: boolean;
  inputStyle?: TextInputProps['style'];
}

export function TextField({
  label,
  error,
  hint,
  footer,
  style,
  ref,
  suffix,
  hidesLabel,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useInputStyles();
  const { colors, scheme } = useTheme();
  const maxFontScale = useMaxFontScale();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      ref={ref}
      label={hidesLabel ? undefined : label}
      error={error}
      hint={hint}
      footer={footer}
      style={style}
      onFocusRequest={() => inputRef.current?.focus()}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          inputProps.editable === false && styles.readOnly,
        ]}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={scheme}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="bodyMedium" color="secondaryText">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}
