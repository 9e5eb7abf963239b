// Stored damage marks are positions on these drawings, so the van must keep its outline.
import type {Side, Spot} from '../../../domain/fleet/inspections';
import type {ColorRole} from '../../constant/colors';

export const VAN_WIDTH = 324;
export const VAN_HEIGHT = 172;

export interface Shape {
  d: string;
  fill?: ColorRole;
  stroke?: ColorRole;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
}

export interface Pin extends Spot {
  number?: number;
  /** Reported before the inspection at hand. */
  known?: boolean;
}

const disc = (x: number, y: number, rx: number, ry: number = rx): string =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

const box = (x: number, y: number, width: number, height: number, r: number): string =>
  `M${x + r} ${y}h${width - 2 * r}q${r} 0 ${r} ${r}v${height - 2 * r}q0 ${r} ${-r} ${r}` +
  `h${2 * r - width}q${-r} 0 ${-r} ${-r}v${2 * r - height}q0 ${-r} ${r} ${-r}Z`;

/** A box and its twin across the middle. */
const pair = (x: number, y: number, width: number, height: number, r: number): string =>
  box(x, y, width, height, r) + box(VAN_WIDTH - x - width, y, width, height, r);

const edged = (fill: ColorRole, d: string): Shape => ({
  d,
  fill,
  stroke: 'outline',
  strokeWidth: 1.5,
});
const flat = (fill: ColorRole, d: string, opacity?: number): Shape => ({d, fill, opacity});
const seam = (d: string): Shape => ({d, stroke: 'outline', strokeWidth: 1.2, opacity: 0.7});
const recess = (d: string): Shape => flat('outline', d, 0.11);
const glint = (d: string): Shape => flat('paper', d, 0.18);
const lamp = (d: string): Shape[] => [edged('paper', d), flat('accentFill', d, 0.2)];

const wheel = (x: number): Shape[] => [
  flat('outline', `M${x - 28} 138a28 28 0 0 1 56 0Z`),
  flat('ink', `M${x - 24} 138a24 24 0 0 1 48 0Z`, 0.6),
  edged('ink', disc(x, 139, 20)),
  flat('paper', disc(x, 139, 11), 0.88),
  seam(disc(x, 139, 7)),
  flat('outline', disc(x, 139, 2.5)),
];

const flank = (details: Shape[]): Shape[] => [
  flat('ink', disc(162, 160, 148, 5), 0.14),
  edged(
    'paper',
    'M22 28Q22 16 34 16H192Q212 16 225 26Q231 31 235 37L262 78L291 88Q303 92 304 104L305 128Q305 138 295 138H28Q20 138 20 130Z',
  ),
  flat('accentFill', 'M21.5 90H178L173 97H21.5Z'),
  flat('outline', 'M20 122H274L280 112H304.3L305 128Q305 138 295 138H28Q20 138 20 130Z'),
  flat('nightBlue', 'M200 43H222Q226 43 228 46L251 82L200 78Q196 77.7 196 74V47Q196 43 200 43Z'),
  flat('nightBlue', 'M232 41H237.6L262 78L258 81Z'),
  glint('M212 43H220L205 78.4L198 77Z'),
  seam('M189 122V42Q189 36 195 36H228M258 86Q258 98 244 111'),
  flat('ink', box(240, 66, 9, 18, 3) + box(196, 88, 14, 4, 2)),
  ...lamp('M280 90L298 95Q302 98 302.5 104H288Q282 103 280 97Z'),
  flat('dangerFill', box(20, 100, 6, 19, 2)),
  ...details,
  ...wheel(80),
  ...wheel(252),
];

const endOn = (details: Shape[]): Shape[] => [
  flat('ink', disc(162, 160, 84, 5), 0.14),
  edged('ink', pair(101, 128, 20, 31, 5) + pair(78, 58, 12, 24, 4)),
  flat('outline', pair(89, 72, 10, 4, 1)),
  edged(
    'paper',
    'M116 16H208Q221 16 222 29L227 84V136Q227 142 221 142H103Q97 142 97 136V84L102 29Q103 16 116 16Z',
  ),
  flat('outline', box(94, 122, 136, 21, 6)),
  ...details,
];

export const VAN_SHAPES: Record<Side, Shape[]> = {
  front: endOn([
    flat('nightBlue', 'M116 39H208Q213 39 213.5 44L217 77Q162 83 107 77L110.5 44Q111 39 116 39Z'),
    glint('M140 39H160L138 79.4L120 78.2Z'),
    seam('M108 84Q122 88 131 99M216 84Q202 88 193 99M118 30H206'),
    flat('ink', 'M133 98H191L186 124H138Z'),
    seam('M138 105H186M139 111H185M140 117H184'),
    ...lamp(
      'M101 94L126 101L128 112H107Q101 111 101 105ZM223 94L198 101L196 112H217Q223 111 223 105Z',
    ),
    flat('paper', box(147, 128, 30, 10, 2) + pair(104, 130, 12, 5, 2)),
    flat('outline', pair(146, 21, 7, 3, 1) + box(158.5, 21, 7, 3, 1)),
  ]),
  left: flank([recess(box(34, 36, 144, 42, 6)), seam(box(170, 103, 12, 13, 3))]).map(shape => ({
    ...shape,
    transform: `translate(${VAN_WIDTH} 0) scale(-1 1)`,
  })),
  rear: endOn([
    recess(pair(118, 37, 37, 41, 5)),
    flat('accentFill', 'M111 90H213V97H111Z'),
    seam('M111 122V34Q111 28 117 28H207Q213 28 213 34V122M162 28V122'),
    flat('dangerFill', pair(99, 86, 8, 32, 3) + box(149, 20, 26, 4, 2)),
    flat('ink', box(167, 103, 16, 4, 2) + pair(108, 44, 6, 8, 1) + box(128, 129, 68, 7, 3)),
    edged('paper', box(123, 104, 28, 12, 2)),
  ]),
  right: flank([
    recess(box(34, 36, 72, 42, 6) + box(122, 42, 56, 36, 5)),
    seam('M115 122V40Q115 34 121 34H179Q185 34 185 40V122M38 84H115'),
    flat('ink', box(165, 103, 14, 4, 2)),
  ]),
};

/** Known damage is a grey square and new damage a red disc, so colour never speaks alone. */
export function placePin(pin: Pin): {x: number; y: number; shape: Shape} {
  const [x, y] = [pin.x * VAN_WIDTH, pin.y * VAN_HEIGHT];
  const body = pin.known
    ? flat('outline', box(x - 10, y - 10, 20, 20, 5))
    : flat('dangerFill', disc(x, y, 11));
  return {x, y, shape: {...body, stroke: 'paper', strokeWidth: 2}};
}

export const numbered = <T extends Spot>(spots: readonly T[], first: number = 1): (T & Pin)[] =>
  spots.map((spot, index) => ({...spot, number: first + index}));
