import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';

import {
  createThemedStyles,
  fonts,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
  type TextFieldRef,
} from '../../design';

/** Text longer than this takes the full width, and the buttons move below it. */
const MAX_INLINE_LENGTH = 40;
/** Leaves room for the chips and part of the thread above an open keyboard. */
const MAX_WINDOW_FRACTION = 0.17;
const BUTTON_INSET = 3;
const BETWEEN_BUTTONS = {
  minHeight: sizes.control,
  marginStart: sizes.touchTarget + spacing.sm,
  marginEnd: 2 * sizes.touchTarget + spacing.xs,
};

interface ComposerFieldProps extends TextInputProps {
  ref: Ref<TextFieldRef>;
  value: string;
  /** Shown between the buttons, below a long text. */
  counter: ReactNode;
  leadingButton: ReactNode;
  /** Two buttons. */
  trailingButtons: ReactNode;
}

/** The growing text field. Return inserts a line break, so confirming an IME candidate is safe. */
export function ComposerField({
  counter,
  leadingButton,
  trailingButtons,
  ...inputProps
}: ComposerFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const { value } = inputProps;
  const isExpanded = value.length * fontScale > MAX_INLINE_LENGTH || value.includes('\n');

  return (
    <View style={[styles.frame, isFocused && styles.focused]}>
      <View style={[styles.buttons, styles.leading]}>{leadingButton}</View>
      <TextInput
        aria-label="Message"
        multiline
        submitBehavior="newline"
        placeholderTextColor={colors.textSubtle}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isExpanded ? styles.expandedInput : styles.inlineInput,
          { maxHeight: height * MAX_WINDOW_FRACTION },
        ]}
        {...inputProps}
      />
      {isExpanded && <View style={styles.counter}>{counter}</View>}
      <View style={[styles.buttons, styles.trailing]}>{trailingButtons}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    borderRadius: radii.sheet + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentTrack },
  input: {
    paddingHorizontal: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    lineHeight: 22,
    textAlignVertical: 'top',
    // The frame's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inlineInput: { ...BETWEEN_BUTTONS, paddingTop: 14, paddingBottom: 14 },
  expandedInput: {
    marginHorizontal: spacing.lg,
    marginTop: 14,
    paddingTop: 0,
    paddingBottom: 0,
  },
  counter: { ...BETWEEN_BUTTONS, justifyContent: 'center' },
  // The buttons are positioned so that the input never remounts, which would close the keyboard.
  buttons: { position: 'absolute', bottom: BUTTON_INSET, flexDirection: 'row' },
  leading: { start: BUTTON_INSET },
  trailing: { end: BUTTON_INSET },
}));
