import type { PricePoint } from '@/domain/price-timeline';

export interface ChartStep {
  point: PricePoint;
  x: number;
  y: number;
  endX: number;
  /** The step's line, starting with the vertical segment from the previous step of its series. */
  linePath: string;
  label: { text: string; x: number } | null;
}

export const CHART_HEIGHT = 96;
export const POINT_RADIUS = 4;
export const LABEL_FONT_SIZE = 11;

const TOP_Y = 26;
const BOTTOM_Y = CHART_HEIGHT - 24;
const START_X = POINT_RADIUS + 2;
const SERIES_GAP = 14;
/** An upper estimate for Inter's digits and capitals. */
const CHARACTER_WIDTH = LABEL_FONT_SIZE * 0.64;
const LABEL_OFFSET = 6;

function getY({ level }: PricePoint): number {
  return BOTTOM_Y - level * (BOTTOM_Y - TOP_Y);
}

/**
 * Gives every point a step of equal width, so that entries of one day and backdated entries stay
 * apart and in order. Each label lies within its own step. When one does not fit, only the highest
 * point keeps its label, as no line can cross that one.
 */
export function calculateChartSteps(
  seriesList: readonly (readonly PricePoint[])[],
  width: number,
  getLabel: (point: PricePoint) => string,
): ChartStep[] {
  const points = seriesList.flat();
  const stepWidth = (width - START_X) / points.length;
  const hasRoomForLabels = points.every(
    (point) => getLabel(point).length * CHARACTER_WIDTH + 2 * LABEL_OFFSET <= stepWidth,
  );
  const maxLevel = Math.max(...points.map(({ level }) => level));
  const highestPoint = points.find(({ level }) => level === maxLevel);

  return seriesList.flatMap((series) =>
    series.map((point, index) => {
      const x = START_X + points.indexOf(point) * stepWidth;
      const y = getY(point);
      const previousY = getY(series[index - 1] ?? point);
      const precedesOtherSeries = point === series.at(-1) && point !== points.at(-1);
      const endX = x + stepWidth - (precedesOtherSeries ? SERIES_GAP : 0);
      const text = getLabel(point);
      // After a decrease the vertical segment is above the point, so the label moves right.
      const preferredX = previousY < y ? x + LABEL_OFFSET : x - LABEL_OFFSET;
      const labelX = Math.min(preferredX, width - text.length * CHARACTER_WIDTH);
      const label = hasRoomForLabels || point === highestPoint ? { text, x: labelX } : null;
      return { point, x, y, endX, linePath: `M ${x} ${previousY} V ${y} H ${endX}`, label };
    }),
  );
}
