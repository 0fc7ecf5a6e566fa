import { useLayoutEffect, useRef, useState, type RefObject } from "react";
import type { View } from "react-native";

type MeasuredFrame = {
  ref: RefObject<View | null>;
  onLayout: () => void;
  /** From the top of the window. */
  y: number;
  height: number;
};

/**
 * Measures the view that receives `ref` and `onLayout`. The layout effect applies the result before the frame is
 * painted; `onLayout` covers the changes that happen without a render of the caller.
 */
export function useMeasuredFrame(initialHeight: number): MeasuredFrame {
  const ref = useRef<View>(null);
  const [y, setY] = useState(0);
  const [height, setHeight] = useState(initialHeight);

  function measureFrame(): void {
    const frame = ref.current?.getBoundingClientRect();
    // A screen that is hidden under another one has an empty frame.
    if (!frame || frame.height === 0) return;
    setY(Math.round(frame.y));
    setHeight(Math.round(frame.height));
  }

  useLayoutEffect(measureFrame);

  return { ref, onLayout: measureFrame, y, height };
}
