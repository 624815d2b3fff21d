import type { ReactNode } from 'react';
import { Linking, Text } from 'react-native';

import { createThemedStyles, fonts, useToast } from '../design';
import { useAppearance } from './appearance';

const OPENABLE_URL = /^(https?:\/\/|mailto:)/i;

interface EmphasisProps {
  isBold: boolean;
  isItalic: boolean;
  children: ReactNode;
}

export function Emphasis({ isBold, isItalic, children }: EmphasisProps) {
  const italicFont = isBold ? fonts.boldItalic : fonts.italic;
  return <Text style={{ fontFamily: isItalic ? italicFont : fonts.semiBold }}>{children}</Text>;
}

export function Strikethrough({ children }: { children: ReactNode }) {
  return <Text style={useStyles().strikethrough}>{children}</Text>;
}

export function InlineCode({ code }: { code: string }) {
  const { fontSize } = useAppearance();
  return <Text style={[useStyles().code, { fontSize: fontSize - 2 }]}>{code}</Text>;
}

/** A web or mail link. Any other scheme could start an app or a call, so it stays plain text. */
export function Link({ url, children }: { url: string; children: ReactNode }) {
  const styles = useStyles();
  const { showErrorToast } = useToast();
  if (!OPENABLE_URL.test(url)) {
    return children;
  }
  const openLink = () =>
    Linking.openURL(url).catch(() => showErrorToast("Couldn't open that link."));
  return (
    <Text role="link" style={styles.link} onPress={openLink}>
      {children}
    </Text>
  );
}

/** Marks the end of a text that is still arriving. */
export function Cursor() {
  return (
    <Text aria-hidden testID="streaming-cursor" style={useStyles().cursor}>
      {'\u00a0●'}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  strikethrough: { textDecorationLine: 'line-through' },
  code: {
    fontFamily: fonts.mono,
    fontVariant: ['no-contextual'],
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
  },
  link: { color: colors.accent, textDecorationLine: 'underline' },
  cursor: { color: colors.accent, fontFamily: fonts.regular },
}));
