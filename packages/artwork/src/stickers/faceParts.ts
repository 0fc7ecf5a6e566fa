import { PALETTE } from "./palette";
import { fillCircles, fillEllipses, fillPath, strokePath, type Point, type Shape } from "./shapes";

type FaceOptions = { scale?: number; cheekColor?: string; isMouthOpen?: boolean };

export function drawEyes(radius: number, ...centers: Point[]): Shape[] {
  const highlightCenters = centers.map(([x, y]): Point => [x + radius * 0.3, y - radius * 0.35]);
  return [fillCircles(PALETTE.ink, radius, ...centers), fillCircles(PALETTE.white, radius * 0.34, ...highlightCenters)];
}

/** The point is midway between the corners of the mouth. */
export function drawSmile(width: number, [x, y]: Point): Shape {
  return strokePath(PALETTE.ink, 1.9, `M${x - width / 2},${y} Q${x},${y + width * 0.55} ${x + width / 2},${y}`);
}

/** The point is midway between the corners of the mouth. */
export function drawOpenMouth(width: number, [x, y]: Point): Shape[] {
  const radius = width / 2;
  return [
    fillPath(PALETTE.ink, `M${x - radius},${y} A${radius},${radius * 1.15} 0 0 0 ${x + radius},${y} Z`, 0.7),
    fillEllipses(PALETTE.redLight, radius * 0.6, radius * 0.36, [x, y + radius * 0.78]),
  ];
}

/** Cheeks, eyes and a mouth, seen from the front. The point is midway between the eyes. */
export function drawFace(
  [x, y]: Point,
  eyeDistance: number,
  { scale = 1, cheekColor = PALETTE.redLight, isMouthOpen = false }: FaceOptions = {},
): Shape[] {
  const eyeOffset = eyeDistance / 2;
  const cheekOffset = eyeOffset + 5 * scale;
  const cheekY = y + 6.5 * scale;
  const mouthWidth = 9 * scale;
  const mouthCenter: Point = [x, y + 4.5 * scale];
  return [
    fillEllipses(cheekColor, 4.2 * scale, 3 * scale, [x - cheekOffset, cheekY], [x + cheekOffset, cheekY]),
    ...drawEyes(3.5 * scale, [x - eyeOffset, y], [x + eyeOffset, y]),
    ...(isMouthOpen ? drawOpenMouth(mouthWidth, mouthCenter) : [drawSmile(mouthWidth, mouthCenter)]),
  ];
}
