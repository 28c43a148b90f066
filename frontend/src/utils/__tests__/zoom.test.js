import { zoomAround } from '../zoom';

const FRAME = { width: 400, height: 600 };

it('keeps the corner under the finger in place', () => {
  expect(zoomAround({ scale: 1, x: 0, y: 0 }, FRAME, { x: 0, y: 0 }, 2)).toEqual({ scale: 2, x: 200, y: 300 });
});

it('stops a drag at the edge of the page', () => {
  expect(zoomAround({ scale: 2, x: 900, y: -900 }, FRAME, { x: 0, y: 0 }, 2)).toEqual({ scale: 2, x: 200, y: -300 });
});

it('centres the page when zoomed out', () => {
  const { x, y } = zoomAround({ scale: 3, x: 120, y: -80 }, FRAME, { x: 10, y: 10 }, 1);

  expect(Math.hypot(x, y)).toBe(0);
});
