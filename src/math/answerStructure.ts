/** A math answer's Markdown, split into the parts that are laid out separately. */
interface AnswerStructure {
  introduction: string;
  /** The Markdown of each step, without its number. Steps are numbered by position. */
  steps: string[];
  /** The Markdown after the "Answer:" marker, or null unless there is exactly one marker. */
  finalAnswer: string | null;
  closingText: string;
}

const LABELED_STEP =
  /^ {0,3}(?:#+ +|[-*] +|\d+[.)] +)?(\*\*)?Step +\d+(?:(\*\*)? *[:.)–—-]|(\*\*)?$)(\*\*)? */i;
const NUMBERED_STEP = /^ ?(?:#+ +)?(\*\*)?\d{1,3}[.)](\*\*)?(?: +|$)/;
const ANSWER_MARKER =
  /^ *(?:#+ +|[-*>] +|\d+[.)] +)?(\*\*)?(?:Final )?Answer(?:(\*\*)? *[:：]|(\*\*)?$)(\*\*)? */i;
const CODE_FENCE = /^ *(```|~~~)/;
const HORIZONTAL_RULE = /^ *([-*_] *){3,}$/;
const MARKER_WORDS = ['answer', 'final answer', 'step '];

/** Splits a model's `text` at its step markers and its "Answer:" line. */
export function parseAnswerStructure(text: string, isStreaming: boolean): AnswerStructure {
  const lines = text.split(/\r?\n/);
  if (isStreaming && isPartialMarker(lines.at(-1) ?? '')) {
    lines.pop();
  }
  const proseLines = blankCodeLines(lines);
  // When each part of a problem has its own answer, none of them is the final one.
  const answerIndexes = findLineIndexes(proseLines, ANSWER_MARKER);
  const answerIndex = (answerIndexes.length === 1 ? answerIndexes[0] : undefined) ?? -1;
  // Under "Step 1:" headings, a numbered list belongs to its step.
  const stepMarker = proseLines.some(line => LABELED_STEP.test(line))
    ? LABELED_STEP
    : NUMBERED_STEP;
  const stepIndexes = findLineIndexes(proseLines, stepMarker).filter(
    index => index !== answerIndex
  );
  const answerEndIndex = answerIndex === -1 ? -1 : findAnswerEnd(lines, answerIndex, stepIndexes);
  const isAnswerLast = answerIndex > (stepIndexes.at(-1) ?? -1);

  /** Joins a range of lines, leaving out the final answer and horizontal rules. */
  function joinLines(startIndex: number, endIndex: number | undefined): string {
    return lines
      .slice(startIndex, endIndex ?? (isAnswerLast ? answerIndex : lines.length))
      .filter((_line, offset) => {
        const index = startIndex + offset;
        const isAnswerLine = index >= answerIndex && index < answerEndIndex;
        return !isAnswerLine && !HORIZONTAL_RULE.test(proseLines[index] ?? '');
      })
      .join('\n');
  }

  return {
    introduction: joinLines(0, stepIndexes[0]).trim(),
    steps: stepIndexes.map((startIndex, position) =>
      removeIndentation(removeMarker(joinLines(startIndex, stepIndexes[position + 1]), stepMarker))
    ),
    finalAnswer:
      answerIndex === -1
        ? null
        : removeMarker(lines.slice(answerIndex, answerEndIndex).join('\n'), ANSWER_MARKER).trim(),
    closingText: isAnswerLast ? joinLines(answerEndIndex, lines.length).trim() : '',
  };
}

/** Whether `line` may still become a step or answer marker as more text arrives. */
function isPartialMarker(line: string): boolean {
  const word = line.toLowerCase().replace(/^[#* ]+|[\d*]+$/g, '');
  return line.length < 20 && MARKER_WORDS.some(markerWord => markerWord.startsWith(word));
}

function blankCodeLines(lines: string[]): string[] {
  let isInsideCode = false;
  return lines.map(line => {
    isInsideCode = isInsideCode !== CODE_FENCE.test(line);
    return isInsideCode ? '' : line.trimEnd();
  });
}

function findLineIndexes(lines: string[], pattern: RegExp): number[] {
  return [...lines.keys()].filter(index => pattern.test(lines[index] ?? ''));
}

/** The answer is the rest of its line. If it starts on a later line, it ends at a blank line. */
function findAnswerEnd(lines: string[], answerIndex: number, stepIndexes: number[]): number {
  const restOfLine = (lines[answerIndex] ?? '').trimEnd().replace(ANSWER_MARKER, '');
  if (!['', '$$', '\\['].includes(restOfLine)) {
    return answerIndex + 1;
  }
  let hasText = false;
  for (let index = answerIndex + 1; index < lines.length; index += 1) {
    const isBlank = lines[index]?.trim() === '';
    if (stepIndexes.includes(index) || (isBlank && hasText)) {
      return index;
    }
    hasText ||= !isBlank;
  }
  return lines.length;
}

/** Removes `marker` from the start of `text`, and keeps bold that continues past the marker. */
function removeMarker(text: string, marker: RegExp): string {
  const [firstLine = '', ...otherLines] = text.split('\n');
  const content = firstLine.trimEnd().replace(marker, match => {
    const isBoldOpen = match.split('**').length === 2;
    return isBoldOpen ? '**' : '';
  });
  return [content, ...otherLines].join('\n');
}

/** Removes the indentation that nested the lines of `text` in a list item. */
function removeIndentation(text: string): string {
  const indentationWidth = /\n( *)\S/.exec(text)?.[1]?.length ?? 0;
  return text
    .replace(/\n( +)/g, (_match, spaces: string) => `\n${spaces.slice(indentationWidth)}`)
    .trim();
}
