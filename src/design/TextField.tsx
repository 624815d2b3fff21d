import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { fonts, MAX_FONT_SCALE, radii, sizes, spacing, typography } from './tokens';

export type TextFieldRef = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  /** The accessible name. It shows as the placeholder, or above the field if `placeholder` is set. */
  label: string;
  icon?: IconComponent;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  /** Hides the text and adds the button that reveals it. */
  isPassword?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextFieldRef>;
}

export function TextField({
  label,
  icon,
  error,
  hint,
  isPassword = false,
  trailing,
  style,
  placeholder,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={[styles.container, style]}>
      {placeholder !== undefined && (
        <Text aria-hidden variant="secondaryStrong" color="textMuted">
          {label}
        </Text>
      )}
      <View style={[styles.field, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon icon={icon} color="textSubtle" />}
        <TextInput
          aria-label={label}
          placeholder={placeholder ?? label}
          placeholderTextColor={colors.textSubtle}
          selectionColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            color="textSubtle"
            iconSize={sizes.icon}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="secondary" color="danger">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="secondary" color="textSubtle">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { gap: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingStart: sizes.rowPadding,
    paddingEnd: 2,
    gap: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingStart: 0,
    paddingEnd: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    // The field's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 104,
    maxHeight: 200,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
