import { useImperativeHandle, useRef, useState, type Ref } from "react";
import { Pressable, StyleSheet, TextInput, type TextInputProps } from "react-native";
import { useTheme } from "react-native-paper";

import { FONT_FAMILIES } from "@/constants/theme";

import { Text } from "../display/text";
import { FieldFrame, fieldStyles, type FieldFrameProps } from "./field-frame";

const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, "maxLength" | "style"> {
  label: string;
  value: string;
  /** Shows a counter near the limit. Longer text is an error, never cut, so that a paste loses nothing. */
  characterLimit?: number;
  isItalic?: boolean;
  ref?: Ref<{ focus: () => void }>;
}

export function TextField({
  label,
  value,
  characterLimit,
  isItalic,
  errorMessage,
  trailing,
  onFocus,
  onBlur,
  ref,
  ...inputProps
}: TextFieldProps) {
  const { colors, dark } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));
  const isNearLimit = characterLimit !== undefined && value.length >= characterLimit * COUNTER_THRESHOLD;

  return (
    <FieldFrame
      errorMessage={errorMessage}
      trailing={trailing}
      isFocused={isFocused}
      counter={isNearLimit ? `${value.length} / ${characterLimit}` : undefined}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={fieldStyles.content}>
        <Text tone="muted" aria-hidden style={fieldStyles.label}>
          {label}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={value}
          keyboardAppearance={dark ? "dark" : "light"}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            {
              color: colors.onSurface,
              fontFamily: isItalic && value !== "" ? FONT_FAMILIES.italic : FONT_FAMILIES.regular,
            },
            inputProps.multiline && styles.multilineInput,
          ]}
          {...inputProps}
        />
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // FieldFrame draws the focus outline.
  input: { fontSize: 16, minHeight: 24, padding: 0, outlineWidth: 0, outlineStyle: "solid" },
  multilineInput: { minHeight: 48, maxHeight: 200, paddingTop: 2, textAlignVertical: "top" },
});
