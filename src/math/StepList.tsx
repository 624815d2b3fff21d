import { memo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { type ExplainStepHandler, Step } from './Step';
import type { StepCorrection } from './types';

/** React visits every sibling of a changed element, so finished steps are skipped in groups. */
const STEPS_PER_GROUP = 8;
const NO_CORRECTIONS: StepCorrection[] = [];

interface StepListProps {
  /** The Markdown of each step. */
  steps: string[];
  corrections?: StepCorrection[];
  /** Whether the last step is still arriving. */
  isStreaming?: boolean;
  /** Whether the last step ended early. */
  isCutOff?: boolean;
  /** Whether the list lies on a sheet or panel, not on the screen's background. */
  isOnSurface?: boolean;
  onExplainStep?: ExplainStepHandler;
}

export function StepList({ steps, ...props }: StepListProps) {
  const groupCount = Math.ceil(steps.length / STEPS_PER_GROUP);
  return (
    <View role="list" aria-label="Steps">
      {Array.from({ length: groupCount }, (_value, index) => (
        <StepGroup
          key={index}
          steps={steps.slice(index * STEPS_PER_GROUP, (index + 1) * STEPS_PER_GROUP)}
          firstStepNumber={index * STEPS_PER_GROUP + 1}
          isLastGroup={index === groupCount - 1}
          {...props}
        />
      ))}
    </View>
  );
}

interface StepGroupProps extends StepListProps {
  firstStepNumber: number;
  isLastGroup: boolean;
}

const StepGroup = memo(function StepGroupView({
  steps,
  firstStepNumber,
  isLastGroup,
  corrections = [],
  isStreaming = false,
  isCutOff = false,
  isOnSurface = false,
  onExplainStep,
}: StepGroupProps) {
  return steps.map((text, index) => {
    const stepNumber = firstStepNumber + index;
    const isLast = isLastGroup && index === steps.length - 1;
    const stepCorrections = corrections.filter(correction => correction.stepNumber === stepNumber);
    return (
      <Step
        key={index}
        stepNumber={stepNumber}
        text={text}
        corrections={stepCorrections.length > 0 ? stepCorrections : NO_CORRECTIONS}
        isLast={isLast}
        isStreaming={isStreaming && isLast}
        isCutOff={isCutOff && isLast}
        isOnSurface={isOnSurface}
        onExplain={onExplainStep}
      />
    );
  });
}, areGroupsEqual);

function areGroupsEqual(
  { steps: previousSteps, ...previousProps }: StepGroupProps,
  { steps: nextSteps, ...nextProps }: StepGroupProps
): boolean {
  return shallow(previousSteps, nextSteps) && shallow(previousProps, nextProps);
}
