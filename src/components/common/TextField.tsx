import { useContext, useEffect, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { AccessibilityInfo, Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { fieldStyles } from '../../styles/common/fields.styles';
import { MAX_FONT_SCALE } from '../../styles/typography';
import { AppText } from './AppText';
import { SetFocusedFieldContext } from './SheetScrollView';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  ref?: Ref<{ focus: () => void }>;
}

export function TextField({ label, error, ref, ...inputProps }: TextFieldProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const styles = useStyles(fieldStyles);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const setFocusedField = useContext(SetFocusedFieldContext);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }), []);

  useEffect(() => {
    if (error !== undefined) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    setFocusedField?.(hasFocus ? containerRef : null);
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[styles.field, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <AppText aria-hidden variant="caption" color="onSurfaceMuted">
          {label}
        </AppText>
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceMuted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          ref={inputRef}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
      </Pressable>
      {error !== undefined && (
        <AppText role="alert" variant="detail" color="danger" style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'ref' | 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to the field `name` of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField {...fieldProps} ref={ref} value={value} onChangeText={onChange} error={fieldState.error?.message} />
  );
}
