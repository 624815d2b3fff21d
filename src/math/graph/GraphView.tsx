import { memo, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../design';
import { DisplayFormula } from '../../markdown';
import type { Graph } from '../types';
import { getCurveColor, Plot } from './Plot';
import { summarizeGraph } from './graphSummary';

const PLOT_HEIGHT = 190;

/** A graph with its legend. The height is fixed, so the thread does not jump once it is measured. */
export const GraphView = memo(function GraphWithLegend({ graph }: { graph: Graph }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.graph}>
      <View
        accessible
        role="img"
        aria-label={summarizeGraph(graph)}
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <Plot graph={graph} width={width} height={PLOT_HEIGHT} />}
      </View>
      <View aria-hidden style={styles.legend}>
        {graph.curves.map(({ formula }, index) => (
          <View key={index} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colors[getCurveColor(index)] }]} />
            <View style={styles.legendFormula}>
              <DisplayFormula
                latex={`\\textstyle ${formula}`}
                fontSize={15}
                color="textMuted"
                backgroundColor="surface"
              />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  graph: { gap: 6, paddingTop: 2, paddingBottom: spacing.xs },
  plot: {
    height: PLOT_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  legendFormula: { flexShrink: 1 },
  swatch: { width: 14, height: 3, borderRadius: 2 },
}));
