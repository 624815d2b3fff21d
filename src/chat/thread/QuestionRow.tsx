import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { Button, createThemedStyles, IconButton, radii, spacing, Text } from '../../design';
import { getLanguageName } from '../../languages';
import { getDirectionStyle } from '../../markdown';
import { MessagePhoto, PendingPhoto } from '../../photo';
import { VoiceNoteLabel } from '../../voice';
import type { Question } from '../messages/question';
import type { ThreadActionHandler } from './threadActions';

/** A pasted document is collapsed, so that it does not push its answer off the screen. */
const COLLAPSIBLE_LENGTH = 600;
const COLLAPSIBLE_LINE_COUNT = 16;
const COLLAPSED_LINE_COUNT = 8;

interface QuestionRowProps {
  question: Question;
  isEditable: boolean;
  onAction: ThreadActionHandler;
}

/** The user's bubble. Its text is never parsed as Markdown. */
export const QuestionRow = memo(function QuestionRowView(props: QuestionRowProps) {
  const { question, isEditable, onAction } = props;
  const { text, photo, attachment, isVoiceNote, targetLanguage } = question;
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    text.length > COLLAPSIBLE_LENGTH || text.split('\n').length > COLLAPSIBLE_LINE_COUNT;

  const photoView = photo ? (
    <PendingPhoto photo={photo} />
  ) : (
    attachment && <MessagePhoto attachment={attachment} />
  );
  return (
    <View testID="question" style={styles.row}>
      {text !== '' && photoView}
      <View style={styles.line}>
        {isEditable && (
          <IconButton
            icon={Pencil}
            label="Edit question"
            color="textSubtle"
            iconSize={16}
            onPress={() => onAction({ type: 'edit', question })}
          />
        )}
        {text === '' ? (
          photoView
        ) : (
          <View style={styles.bubble}>
            {isVoiceNote && <VoiceNoteLabel />}
            {targetLanguage !== null && (
              <Text variant="captionStrong" color="accent">
                {`To ${getLanguageName(targetLanguage)}`}
              </Text>
            )}
            <Text
              selectable
              numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
              style={getDirectionStyle(text)}
            >
              {text}
            </Text>
            {isCollapsible && (
              <Button
                label={isExpanded ? 'Show less' : 'Show more'}
                variant="text"
                isCompact
                style={styles.toggle}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: 14 },
  line: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'flex-end' },
  bubble: {
    gap: 2,
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.bubble,
    borderBottomEndRadius: 6,
    backgroundColor: colors.accentContainer,
  },
  toggle: { alignSelf: 'flex-start', marginStart: -spacing.sm, marginBottom: -10 },
}));
