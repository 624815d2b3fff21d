import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage, type Schemas, type Solution, useApi } from '../../api';
import { Banner, Button, createThemedStyles, radii, spacing, Text } from '../../design';
import { DisplayFormula } from '../../markdown';
import { AnswerCard } from '../AnswerCard';
import { StepList } from '../StepList';
import { AnswerField } from './AnswerField';

const VERDICT_ERRORS: Record<string, string> = {
  incorrect: 'Not quite. Check your working and try again.',
  unreadable: "Lemma couldn't read that. Write it like x = 3, or x = 1 or x = 4.",
};

interface ExerciseProps {
  problem: Schemas['PracticeProblem'];
  onNext(): void;
}

/** One practice problem, from the first attempt to its result. */
export function Exercise({ problem, onNext }: ExerciseProps) {
  const styles = useStyles();
  const api = useApi();
  const [answer, setAnswer] = useState('');
  const [solution, setSolution] = useState<Solution | null>(null);
  const [isSolutionVisible, setIsSolutionVisible] = useState(false);
  const check = useMutation({
    mutationFn: () => api.post('/practice/check', { body: { problem: problem.text, answer } }),
    onSuccess: result => setSolution(result.solution),
  });
  const isCorrect = check.data?.verdict === 'correct';
  const canCheck = answer.trim() !== '' && !check.isPending;

  function changeAnswer(text: string) {
    setAnswer(text);
    check.reset();
  }

  return (
    <>
      <View style={styles.problem}>
        <Text variant="label" color="textSubtle" align="center">
          Solve
        </Text>
        <DisplayFormula
          latex={problem.formula}
          fontSize={24}
          backgroundColor="background"
          isCentered
        />
      </View>
      {isCorrect && (
        <Banner
          isAnnounced
          tone="success"
          icon={CircleCheck}
          message={`Correct! You answered ${answer.trim()}.`}
        />
      )}
      {isSolutionVisible && solution && <WorkedSolution solution={solution} />}
      {isCorrect || isSolutionVisible ? (
        <Button label="Try another problem" onPress={onNext} />
      ) : (
        <>
          <AnswerField
            value={answer}
            error={check.data && VERDICT_ERRORS[check.data.verdict]}
            onChange={changeAnswer}
            onSubmit={() => canCheck && check.mutate()}
          />
          {check.error && <Banner isAnnounced message={getErrorMessage(check.error)} />}
          <Button
            label="Check answer"
            isLoading={check.isPending}
            isDisabled={answer.trim() === ''}
            onPress={() => check.mutate()}
          />
        </>
      )}
      {solution && !isSolutionVisible && (
        <Button
          label="Show solution"
          variant="text"
          isCompact
          onPress={() => setIsSolutionVisible(true)}
        />
      )}
    </>
  );
}

function WorkedSolution({ solution }: { solution: Solution }) {
  const steps = solution.steps.map(({ reason, formula }) => `${reason}\n$$${formula}$$`);
  return (
    <>
      <StepList steps={steps} isOnSurface />
      <AnswerCard answer={{ kind: 'formula', latex: solution.answerFormula }} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  problem: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.background,
  },
}));
