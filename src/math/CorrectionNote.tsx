import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { createThemedStyles, Icon, radii, spacing, Text } from '../design';
import { DisplayFormula } from '../markdown';
import type { StepCorrection } from './types';

/** Flags a false equality in the model's text, and gives the right one. */
export function CorrectionNote({ correction }: { correction: StepCorrection }) {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <View style={styles.header}>
        <Icon icon={TriangleAlert} color="warning" size={16} />
        <Text variant="secondaryStrong" color="warning" style={styles.title}>
          This doesn't add up
        </Text>
      </View>
      <DisplayFormula
        latex={correction.claimedFormula}
        fontSize={16}
        color="textMuted"
        backgroundColor="warningContainer"
      />
      <Text variant="secondary" color="textMuted">
        It should be
      </Text>
      <DisplayFormula latex={correction.correctedFormula} backgroundColor="warningContainer" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  note: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.warningContainer,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
}));
