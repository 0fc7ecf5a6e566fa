import { PALETTE } from "../palette";
import { fillCircles, type Point, type Shape } from "../shapes";

export function drawWheels(rimColor: string, radius: number, ...centers: Point[]): Shape[] {
  return [
    fillCircles(PALETTE.grayDark, radius, ...centers),
    fillCircles(rimColor, radius * 0.52, ...centers),
    fillCircles(PALETTE.grayDark, radius * 0.17, ...centers),
  ];
}
