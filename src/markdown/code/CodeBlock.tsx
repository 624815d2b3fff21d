import Copy from 'lucide-react-native/icons/copy';
import { memo } from 'react';
import { Text as NativeText, View } from 'react-native';

import {
  createPanelStyle,
  createThemedStyles,
  IconButton,
  radii,
  spacing,
  Text,
  useTheme,
  useToast,
} from '../../design';
import { useServices } from '../../services';
import { HorizontalScroll } from '../HorizontalScroll';
import { highlightCode } from './highlight';

/** Streaming code is highlighted 20 lines at a time, so that an update costs the same at any length. */
const STREAMING_CHUNK = /(?:.*\n){20}|[^]+/g;

interface CodeBlockProps {
  code: string;
  language: string;
  isStreaming: boolean;
}

export function CodeBlock({ code, language, isStreaming }: CodeBlockProps) {
  const styles = useStyles();
  const { clipboard } = useServices();
  const { showToast, showErrorToast } = useToast();
  const chunks = (isStreaming && code.match(STREAMING_CHUNK)) || [code];

  function copyCode() {
    clipboard.copyText(code).then(() => showToast('Copied'), showErrorToast);
  }

  return (
    <View style={styles.frame}>
      <View style={styles.header}>
        <Text variant="label" color="textSubtle" numberOfLines={1} style={styles.language}>
          {language || 'Code'}
        </Text>
        <IconButton icon={Copy} iconSize={18} label="Copy code" onPress={copyCode} />
      </View>
      <HorizontalScroll backgroundColor="surface" contentStyle={styles.content}>
        <Text selectable variant="code" style={styles.code}>
          {chunks.map((chunk, index) => (
            <HighlightedCode key={index} code={chunk} language={language} />
          ))}
        </Text>
      </HorizontalScroll>
    </View>
  );
}

const HighlightedCode = memo(function HighlightedCodeView({
  code,
  language,
}: Omit<CodeBlockProps, 'isStreaming'>) {
  const { colors } = useTheme();
  return highlightCode(code, language).map(({ text, color }, index) =>
    color === 'text' ? (
      text
    ) : (
      <NativeText key={index} style={{ color: colors[color] }}>
        {text}
      </NativeText>
    )
  );
});

const useStyles = createThemedStyles(colors => ({
  frame: { ...createPanelStyle(colors), borderRadius: radii.control, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  language: { flex: 1 },
  content: { padding: spacing.md },
  // The font's ligatures would draw `->` as an arrow.
  code: { writingDirection: 'ltr', fontVariant: ['no-contextual'] },
}));
