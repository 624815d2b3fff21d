import Camera from 'lucide-react-native/icons/camera';
import { ScrollView, StyleSheet } from 'react-native';

import type { Mode } from '../api';
import { IconTile, ListPanel, ListRow, Logo, spacing, Text } from '../design';
import { MODE_ICONS } from '../history';

export interface Starter {
  title: string;
  subtitle: string;
  mode: Mode;
  example?: string;
  opensCamera?: boolean;
}

const MATH_EXAMPLE = '3x − 4 = 11';
const IMAGE_EXAMPLE = 'A fox reading in a library';

const STARTERS: Starter[] = [
  {
    title: 'Snap a problem',
    subtitle: 'From a book, a screen or your notes',
    mode: 'math',
    opensCamera: true,
  },
  { title: 'Solve step by step', subtitle: MATH_EXAMPLE, mode: 'math', example: MATH_EXAMPLE },
  { title: 'Fix my writing', subtitle: 'See every change', mode: 'correct' },
  { title: 'Create an image', subtitle: IMAGE_EXAMPLE, mode: 'image', example: IMAGE_EXAMPLE },
];

/** A starter's example replaces that of another starter, but never the user's own text. */
export function getStarterText({ example = '' }: Starter, draftText: string): string {
  const isReplaceable = draftText === '' || STARTERS.some(other => other.example === draftText);
  return isReplaceable ? example : draftText;
}

/** The starters only prepare the composer: none of them uses up a question. */
export function EmptyChat({ onSelect }: { onSelect(starter: Starter): void }) {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.starters}
      contentContainerStyle={styles.content}
    >
      <Logo size={44} />
      <Text role="heading" variant="title" style={styles.title}>
        {'What are you\nworking on?'}
      </Text>
      {STARTERS.map(starter => (
        <ListPanel key={starter.title}>
          <ListRow
            title={starter.title}
            subtitle={starter.subtitle}
            leading={<IconTile icon={starter.opensCamera ? Camera : MODE_ICONS[starter.mode]} />}
            trailing={null}
            onPress={() => onSelect(starter)}
          />
        </ListPanel>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A zero basis gives the composer its full height first.
  starters: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: 10, padding: spacing.lg },
  title: { marginTop: spacing.sm, marginBottom: spacing.md },
});
