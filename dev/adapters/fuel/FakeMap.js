// The stand-in for react-native-maps. Drag pans it; the wheel and a double click zoom it.
import { createContext, use, useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';

import { drawBaseMap, loadBaseMap } from './baseMap';
import { calculateBounds, convertWorldToPixel, fitCamera, panCamera, projectToWorld, zoomCamera } from './camera';
import { useFakeLocationStore } from './fakeLocation';

const REST_DELAY_MS = 120;
const WHEEL_PIXELS_PER_ZOOM = 300;
const INITIAL_CAMERA = { x: 55, y: 91, zoom: 6 };
const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

const CameraContext = createContext(INITIAL_CAMERA);

/** Null until the element has been laid out. */
function useElementSize(elementRef) {
  const [size, setSize] = useState(null);

  useEffect(() => {
    const observer = new ResizeObserver(
      ([
        {
          contentRect: { width, height },
        },
      ]) => width > 0 && setSize({ width, height }),
    );
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef]);

  return size;
}

function BaseMapCanvas({ camera, size, isDark }) {
  const canvasRef = useRef(null);
  const hasMapTiles = useFakeLocationStore((state) => state.hasMapTiles);
  const [baseMap, setBaseMap] = useState(null);

  useEffect(() => {
    loadBaseMap().then(setBaseMap, () => setBaseMap(null));
  }, []);

  useEffect(() => {
    drawBaseMap(canvasRef.current, { baseMap: hasMapTiles ? baseMap : null, camera, size, isDark });
  }, [baseMap, hasMapTiles, camera, size, isDark]);

  return <canvas ref={canvasRef} data-testid={baseMap ? 'map-tiles' : undefined} style={FILL} />;
}

export function FakeMapView({ ref, label, isDark, padding, onReady, onBoundsChange, children }) {
  const elementRef = useRef(null);
  const pointerRef = useRef(null);
  const size = useElementSize(elementRef);
  const [camera, setCamera] = useState(INITIAL_CAMERA);

  const getArea = ({ left = 0, top = 0, right = 0, bottom = 0 } = {}) => ({
    left,
    top: padding.top + top,
    right: size.width - right,
    bottom: size.height - padding.bottom - bottom,
  });
  useImperativeHandle(ref, () => ({
    fitCoordinates: (coordinates, edgePadding) => setCamera(fitCamera(coordinates, getArea(edgePadding))),
  }));

  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    if (size) reportReady();
  }, [size]);

  const reportBounds = useEffectEvent(() => onBoundsChange(calculateBounds(camera, getArea())));
  useEffect(() => {
    if (!size) return undefined;
    const timer = setTimeout(() => reportBounds(), REST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  function handlePointerMove({ buttons, clientX, clientY }) {
    const previous = pointerRef.current;
    pointerRef.current = buttons && previous ? { x: clientX, y: clientY } : null;
    if (pointerRef.current) setCamera((current) => panCamera(current, clientX - previous.x, clientY - previous.y));
  }

  function zoomAtPointer({ clientX, clientY }, zoomDelta) {
    const { left, top } = elementRef.current.getBoundingClientRect();
    setCamera((current) => zoomCamera(current, { x: clientX - left, y: clientY - top }, zoomDelta));
  }

  return (
    <div
      ref={elementRef}
      role="group"
      aria-label={label}
      style={{
        ...FILL,
        overflow: 'clip',
        isolation: 'isolate',
        cursor: 'grab',
        touchAction: 'none',
        userSelect: 'none',
      }}
      onPointerDown={({ clientX, clientY }) => (pointerRef.current = { x: clientX, y: clientY })}
      onPointerMove={handlePointerMove}
      onWheel={(event) => zoomAtPointer(event, -event.deltaY / WHEEL_PIXELS_PER_ZOOM)}
      onDoubleClick={(event) => zoomAtPointer(event, 1)}
    >
      {size ? <BaseMapCanvas camera={camera} size={size} isDark={isDark} /> : null}
      <CameraContext value={camera}>{children}</CameraContext>
    </div>
  );
}

export function FakeMarker({ coordinate, anchor, label, zIndex, onPress, children }) {
  const { x, y } = convertWorldToPixel(use(CameraContext), projectToWorld(coordinate));
  const translate = `-50% ${anchor === 'bottom' ? '-100%' : '-50%'}`;

  return (
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      style={{ position: 'absolute', left: x, top: y, width: 'max-content', translate, zIndex, cursor: 'pointer' }}
      onClick={onPress}
    >
      <div aria-hidden>{children}</div>
    </div>
  );
}

export function FakeLine({ coordinates, color, width, zIndex, onPress }) {
  const camera = use(CameraContext);
  const points = useMemo(
    () =>
      coordinates
        .map(projectToWorld)
        .map(({ x, y }) => `${x},${y}`)
        .join(' '),
    [coordinates],
  );

  return (
    <svg aria-hidden style={{ ...FILL, zIndex, pointerEvents: 'none' }}>
      <polyline
        points={points}
        transform={`scale(${2 ** camera.zoom}) translate(${-camera.x} ${-camera.y})`}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
        style={onPress && { pointerEvents: 'stroke', cursor: 'pointer' }}
        onClick={onPress}
      />
    </svg>
  );
}
