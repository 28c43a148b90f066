/**
 * Returns the transform at `nextScale` that keeps the content under `point` in place, limited so that
 * the content still covers `frame`. The offsets `x` and `y` are measured from the frame's centre.
 */
export function zoomAround({ scale, x, y }, frame, point, nextScale) {
  'worklet';
  const calculateOffset = (offset, position, length) => {
    const distanceFromCenter = position - length / 2;
    const nextOffset = distanceFromCenter - ((distanceFromCenter - offset) * nextScale) / scale;
    const maxOffset = (length * (nextScale - 1)) / 2;
    return Math.min(Math.max(nextOffset, -maxOffset), maxOffset);
  };
  return {
    scale: nextScale,
    x: calculateOffset(x, point.x, frame.width),
    y: calculateOffset(y, point.y, frame.height),
  };
}
