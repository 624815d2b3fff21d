import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Banner, Button, createThemedStyles, Panel, sizes, spacing, Text } from '../../design';
import { getDirectionStyle } from '../../markdown';
import { removeBoldMarkers } from '../messages/answerText';
import { findMissingValues } from './missingValues';
import { diffWords, type DiffSegment } from './wordDiff';

interface RevisionCardProps {
  original: string;
  revised: string;
}

/** A corrected or paraphrased text. The changes are computed here, not reported by the model. */
export function RevisionCard({ original, revised }: RevisionCardProps) {
  const styles = useStyles();
  const [areChangesVisible, setAreChangesVisible] = useState(true);
  const { text, segments, missingValues, changeCount, summary } = useMemo(
    () => compareTexts(removeBoldMarkers(original), removeBoldMarkers(revised)),
    [original, revised]
  );

  return (
    <>
      <Panel style={styles.card}>
        <View style={styles.header}>
          <Text variant="label" color="textSubtle" style={styles.summary}>
            {summary}
          </Text>
          {changeCount > 0 && (
            <Button
              label={areChangesVisible ? 'Hide changes' : 'Show changes'}
              variant="text"
              isCompact
              style={styles.toggle}
              onPress={() => setAreChangesVisible(!areChangesVisible)}
            />
          )}
        </View>
        {segments && changeCount > 0 && areChangesVisible ? (
          <Text
            aria-label={describeSegments(segments)}
            style={[styles.text, getDirectionStyle(text)]}
          >
            {segments.map((segment, index) => (
              <Segment key={index} segment={segment} isFirst={index === 0} />
            ))}
          </Text>
        ) : (
          <Text selectable style={[styles.text, getDirectionStyle(text)]}>
            {text}
          </Text>
        )}
      </Panel>
      {missingValues.length > 0 && (
        <Banner
          tone="warning"
          message={`Your text has “${missingValues.join('”, “')}”, but this version doesn't. Check it before you use it.`}
        />
      )}
    </>
  );
}

function Segment({ segment, isFirst }: { segment: DiffSegment; isFirst: boolean }) {
  const styles = useStyles();
  if (segment.type === 'unchanged') {
    return segment.text;
  }
  const { leadingSpace, removed, added } = segment;
  return (
    <>
      {leadingSpace}
      {removed !== '' && (
        <Text color="danger" style={styles.removed}>
          {removed}
        </Text>
      )}
      {removed !== '' && (added !== '' || isFirst) && ' '}
      {added !== '' && (
        <Text variant="bodyStrong" color="success" style={styles.added}>
          {added}
        </Text>
      )}
    </>
  );
}

function compareTexts(original: string, text: string) {
  const segments = diffWords(original, text);
  const changeCount = segments?.filter(({ type }) => type === 'change').length ?? 0;
  let summary = changeCount === 1 ? '1 change' : `${changeCount} changes`;
  if (!segments) {
    summary = 'Rewritten';
  } else if (changeCount === 0) {
    summary = original === text ? 'No changes' : 'Only spacing changed';
  }
  return { text, segments, changeCount, summary, missingValues: findMissingValues(original, text) };
}

/** A screen reader does not convey colour or strikethrough. */
function describeSegments(segments: DiffSegment[]): string {
  const describeSegment = (segment: DiffSegment) =>
    segment.type === 'unchanged'
      ? segment.text
      : (segment.removed && ` (removed: ${segment.removed})`) +
        (segment.added && ` (added: ${segment.added})`);
  return segments.map(describeSegment).join('');
}

const LINE_HEIGHT = 26;

const useStyles = createThemedStyles(colors => ({
  card: { paddingTop: 0, paddingBottom: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  toggle: { marginHorizontal: -spacing.sm },
  summary: { paddingVertical: spacing.sm },
  text: { lineHeight: LINE_HEIGHT },
  removed: { lineHeight: LINE_HEIGHT, textDecorationLine: 'line-through' },
  added: { lineHeight: LINE_HEIGHT, borderRadius: 4, backgroundColor: colors.successContainer },
}));
