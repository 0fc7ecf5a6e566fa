/** Drawings use coordinates from 0 to `CANVAS_SIZE` on both axes. */
export const CANVAS_SIZE = 100;

export type Point = [x: number, y: number];

export type Shape = { path: string; color: string; isFilled: boolean; strokeWidth: number };

export type Drawing = {
  /**
   * Painted first, in order. Their union defines the die-cut edge and the dashed outline, so it must have no holes:
   * close a hole with a white shape.
   */
  silhouette: Shape[];
  /** Painted over `silhouette`, in order. They must stay inside it. */
  details: Shape[];
  /** Clockwise, around the center of the canvas. */
  rotationDegrees?: number;
};

/** `cornerRadius` rounds the corners by expanding the shape by that distance. */
export function fillPath(color: string, path: string, cornerRadius = 0): Shape {
  return { path, color, isFilled: true, strokeWidth: cornerRadius * 2 };
}

export function strokePath(color: string, strokeWidth: number, path: string): Shape {
  return { path, color, isFilled: false, strokeWidth };
}

/** Appends the left-right reflection of `path`, which may contain only M, L, Q, C and Z with `x,y` pairs. */
export function mirrorPath(path: string): string {
  const reflectedPath = path.replace(/(-?[\d.]+),/g, (_match, x: string) => `${CANVAS_SIZE - Number(x)},`);
  return `${path} ${reflectedPath}`;
}

export function fillEllipses(color: string, radiusX: number, radiusY: number, ...centers: Point[]): Shape {
  const arc = `A${radiusX},${radiusY} 0 0 1`;
  const paths = centers.map(([x, y]) => `M${x - radiusX},${y} ${arc} ${x + radiusX},${y} ${arc} ${x - radiusX},${y} Z`);
  return fillPath(color, paths.join(" "));
}

export function fillCircles(color: string, radius: number, ...centers: Point[]): Shape {
  return fillEllipses(color, radius, radius, ...centers);
}

/** The shaded lower rim of the ellipse that has the same radii and center. */
export function fillCrescent(color: string, radiusX: number, radiusY: number, [x, y]: Point): Shape {
  const outerArc = `A${radiusX},${radiusY} 0 0 0 ${x + radiusX},${y}`;
  const innerArc = `A${radiusX},${radiusY * 0.8} 0 0 1 ${x - radiusX},${y}`;
  return fillPath(color, `M${x - radiusX},${y} ${outerArc} ${innerArc} Z`);
}

export function fillRects(
  color: string,
  width: number,
  height: number,
  cornerRadius: number,
  ...topLeftCorners: Point[]
): Shape {
  const arc = `A${cornerRadius},${cornerRadius} 0 0 1`;
  const paths = topLeftCorners.flatMap(([left, top]) => {
    const right = left + width;
    const bottom = top + height;
    return [
      `M${left + cornerRadius},${top}`,
      `H${right - cornerRadius} ${arc} ${right},${top + cornerRadius}`,
      `V${bottom - cornerRadius} ${arc} ${right - cornerRadius},${bottom}`,
      `H${left + cornerRadius} ${arc} ${left},${bottom - cornerRadius}`,
      `V${top + cornerRadius} ${arc} ${left + cornerRadius},${top} Z`,
    ];
  });
  return fillPath(color, paths.join(" "));
}

/** Five-pointed stars with rounded tips. */
export function fillStars(color: string, radius: number, ...centers: Point[]): Shape {
  const paths = centers.map(([x, y]) => {
    const vertices = Array.from({ length: 10 }, (_value, index) => {
      const angle = (index * Math.PI) / 5;
      const distance = index % 2 === 0 ? radius : radius / 2;
      return `${(x + distance * Math.sin(angle)).toFixed(2)},${(y - distance * Math.cos(angle)).toFixed(2)}`;
    });
    return `M${vertices.join(" L")} Z`;
  });
  return fillPath(color, paths.join(" "), radius / 8);
}
