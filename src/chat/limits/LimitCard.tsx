import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';

import type { Mode } from '../../api';
import { Button, IconTile, Panel, spacing, Text } from '../../design';
import { useAppNavigation } from '../../navigation';
import { formatTime } from '../../text';
import type { ReachedLimit } from './useReachedLimit';

const NO_BREAK_SPACE = '\u00a0';

const OTHER_KINDS = {
  questions: { label: 'Create an image', mode: 'image' },
  images: { label: 'Ask a question', mode: 'ask' },
} as const;

interface LimitCardProps {
  limit: ReachedLimit;
  /** The text in the hidden composer. */
  draftText: string;
  onSelectMode(mode: Mode): void;
}

export function LimitCard({ limit, draftText, onSelectMode }: LimitCardProps) {
  const navigation = useAppNavigation();
  const otherKind = OTHER_KINDS[limit.kind];
  const canUpgrade = limit.plan === 'free';

  return (
    <Panel style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={Hourglass} />
        <View style={styles.text}>
          <Text role="alert" aria-live="polite" variant="rowStrong">
            {`You've used today's ${limit.maxCount} ${limit.kind}`}
          </Text>
          <Text variant="secondary" color="textSubtle">
            {`They reset at ${formatTime(limit.resetAt)}, in ${formatDuration(limit.remainingMs)}`}
          </Text>
        </View>
      </View>
      {draftText.trim() !== '' && (
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {`Draft saved: ${draftText}`}
        </Text>
      )}
      {(limit.isOtherKindAvailable || canUpgrade) && (
        <View style={styles.actions}>
          {limit.isOtherKindAvailable && (
            <Button
              label={otherKind.label}
              variant="secondary"
              isCompact
              style={styles.action}
              onPress={() => onSelectMode(otherKind.mode)}
            />
          )}
          {canUpgrade && (
            <Button
              label="Get more"
              isCompact
              style={styles.action}
              onPress={() => navigation.navigate('Paywall')}
            />
          )}
        </View>
      )}
    </Panel>
  );
}

function formatDuration(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / 60_000);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const parts = [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean);
  return parts.join(' ').replace(/ /g, NO_BREAK_SPACE);
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: 104 },
});
