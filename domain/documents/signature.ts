/** The pad's own units, whatever its size on screen. */
export const PAD = {width: 600, height: 300, pen: 4};
/** A tap or a slip of the finger isn't a signature. */
const LEAST_INK = 80;

export interface Point {
  x: number;
  y: number;
}
export type Stroke = readonly Point[];

const lengthOf = (stroke: Stroke): number =>
  stroke.reduce((length, point, index) => {
    const previous = stroke[index - 1] ?? point;
    return length + Math.hypot(point.x - previous.x, point.y - previous.y);
  }, 0);

export const isSignature = (strokes: readonly Stroke[]): boolean =>
  strokes.reduce((ink, stroke) => ink + lengthOf(stroke), 0) >= LEAST_INK;

/** Where a touch falls on a pad drawn this wide. A finger that leaves the pad follows its edge. */
export function padPoint(touch: Point, drawnWidth: number): Point {
  const within = (value: number, max: number): number =>
    Math.min(Math.max(Math.round((value * PAD.width) / drawnWidth), 0), max);
  return {x: within(touch.x, PAD.width), y: within(touch.y, PAD.height)};
}

/** Each stroke starts with a line of no length, so that the dot on an i shows. */
export const pathOf = (strokes: readonly Stroke[]): string =>
  strokes
    .flatMap(stroke => stroke.map(({x, y}, index) => (index === 0 ? `M${x} ${y}h0` : `L${x} ${y}`)))
    .join('');

export const svgOf = (strokes: readonly Stroke[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${PAD.width} ${PAD.height}">` +
  `<path d="${pathOf(strokes)}" fill="none" stroke="black" stroke-width="${PAD.pen}" ` +
  'stroke-linecap="round" stroke-linejoin="round"/></svg>';
