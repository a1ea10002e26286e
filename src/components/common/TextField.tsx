import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { fieldStyles } from '../../styles/common/fields.styles';
import { MAX_FONT_SCALE } from '../../styles/typography';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  ref?: Ref<{ focus: () => void }>;
}

export function TextField({ label, error, ref, ...inputProps }: TextFieldProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const styles = useStyles(fieldStyles);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }), []);

  return (
    <View>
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
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
      </Pressable>
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="detail" color="danger" style={styles.error}>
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
