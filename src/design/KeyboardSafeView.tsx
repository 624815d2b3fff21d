import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface KeyboardSafeViewProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Fills the window and keeps its children above the keyboard. The children must add the bottom
 * safe-area inset themselves; the keyboard covers that inset, so no gap appears above it.
 */
export function KeyboardSafeView({ style, children }: KeyboardSafeViewProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <View style={[styles.fill, { marginTop: top, marginRight: right, marginLeft: left }, style]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
