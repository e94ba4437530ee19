import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { scaleDecimal } from '@/domain/decimal';
import { SYRINGE_UNITS_PER_ML } from '@/domain/dose';
import type { SyringeCapacityMl } from '@/domain/records/settings';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/typography';

/** Steps are in syringe units (0.01 mL), as printed on a syringe of that size. */
const SCALES: Record<SyringeCapacityMl, { tick: number; majorTick: number; label: number }> = {
  0.3: { tick: 1, majorTick: 5, label: 5 },
  0.5: { tick: 1, majorTick: 5, label: 10 },
  1: { tick: 2, majorTick: 10, label: 20 },
  3: { tick: 10, majorTick: 50, label: 50 },
};

const WIDTH = 308;
const HEIGHT = 60;
const AXIS_Y = 22;
const BARREL = { x: 34, y: 7, width: 248, height: 30 };
const SCALE_WIDTH = 238;
const LABEL_Y = 56;
/** A scale label this close to the highlighted one would overlap it. */
const MIN_LABEL_DISTANCE = 22;

/** A 3 mL syringe has no unit marks. */
export function isMarkedInMl(capacityMl: SyringeCapacityMl): boolean {
  return capacityMl === 3;
}

function listMarks(capacityUnits: number, step: number): number[] {
  return Array.from({ length: capacityUnits / step + 1 }, (_, index) => index * step);
}

interface SyringeDiagramProps {
  syringeUnits: number;
  capacityMl: SyringeCapacityMl;
}

/** The leading edge of the stopper sits on the mark, as on a real syringe. */
export function SyringeDiagram({ syringeUnits, capacityMl }: SyringeDiagramProps) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const scale = SCALES[capacityMl];
  const capacityUnits = scaleDecimal(capacityMl, SYRINGE_UNITS_PER_ML);
  const isOverCapacity = syringeUnits > capacityUnits;
  const getX = (units: number) => BARREL.x + (units / capacityUnits) * SCALE_WIDTH;
  const stopperX = getX(Math.min(syringeUnits, capacityUnits));

  const ticksPath = listMarks(capacityUnits, scale.tick)
    .map(
      (units) =>
        `M${getX(units)} ${BARREL.y + BARREL.height}v${units % scale.majorTick === 0 ? -11 : -6}`,
    )
    .join('');
  const scaleLabels = listMarks(capacityUnits, scale.label).filter(
    (units) => isOverCapacity || Math.abs(getX(units) - stopperX) >= MIN_LABEL_DISTANCE,
  );

  function renderLabel(units: number, isHighlighted = false) {
    return (
      <SvgText
        key={units}
        x={getX(units)}
        y={LABEL_Y}
        textAnchor="middle"
        fontSize={isHighlighted ? 13 : 11}
        fontFamily={isHighlighted ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular}
        fill={isHighlighted ? colors.onAccentContainer : colors.secondaryText}
      >
        {formatter.formatNumber(isMarkedInMl(capacityMl) ? units / SYRINGE_UNITS_PER_ML : units)}
      </SvgText>
    );
  }

  return (
    <View aria-hidden style={styles.diagram}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Line
          x1={0}
          x2={22}
          y1={AXIS_Y}
          y2={AXIS_Y}
          stroke={colors.diagramLine}
          strokeWidth={1.5}
        />
        <Rect x={21} y={AXIS_Y - 5} width={14} height={10} rx={2} fill={colors.diagramDetail} />
        <Rect {...BARREL} rx={3} fill={colors.surfaceVariant} />
        <Rect
          {...BARREL}
          width={stopperX - BARREL.x}
          fill={isOverCapacity ? colors.warningContainer : colors.syringeLiquid}
        />
        <Rect
          x={stopperX}
          y={AXIS_Y - 3}
          width={WIDTH - 2 - stopperX}
          height={6}
          fill={colors.diagramDetail}
        />
        <Path d={ticksPath} stroke={colors.secondaryText} strokeWidth={0.8} />
        <Rect {...BARREL} rx={3} fill="none" stroke={colors.diagramLine} strokeWidth={1.2} />
        <Rect
          x={stopperX}
          y={BARREL.y + 1}
          width={8}
          height={BARREL.height - 2}
          rx={1.5}
          fill={isOverCapacity ? colors.pointAmber : colors.text}
        />
        <Rect
          x={BARREL.x + BARREL.width - 1}
          y={1}
          width={4}
          height={42}
          rx={2}
          fill={colors.diagramLine}
        />
        <Rect
          x={WIDTH - 5}
          y={AXIS_Y - 12}
          width={5}
          height={24}
          rx={2}
          fill={colors.diagramLine}
        />
        {scaleLabels.map((units) => renderLabel(units))}
        {!isOverCapacity && renderLabel(syringeUnits, true)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { width: '100%', maxWidth: 420, alignSelf: 'center', aspectRatio: WIDTH / HEIGHT },
});
