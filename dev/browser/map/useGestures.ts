import {
  useRef,
  type Dispatch,
  type HTMLAttributes,
  type MouseEvent,
  type SetStateAction,
} from 'react';
import {
  coordinatesAt,
  MAX_ZOOM,
  MIN_ZOOM,
  type Camera,
  type Point,
} from '../../../src/utils/mercator';

/** A press that moves less than this is still a tap. */
const TAP_SLOP = 4;

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

const distance = (a: Point, b: Point): number =>
  Math.hypot(a.x - b.x, a.y - b.y);

function panned(camera: Camera, by: Point): Camera {
  const {lat, lng} = coordinatesAt(camera, by);
  return {...camera, lat: clamp(lat, -80, 80), lng: clamp(lng, -180, 180)};
}

/** Dragging pans; the wheel, a pinch and a double click zoom. */
export function useGestures(
  setCamera: Dispatch<SetStateAction<Camera>>,
): HTMLAttributes<HTMLElement> {
  const pointers = useRef(new Map<number, Point>()).current;

  function zoomAt(event: MouseEvent, steps: number): void {
    const box = event.currentTarget.getBoundingClientRect();
    const x = event.clientX - box.left - box.width / 2;
    const y = event.clientY - box.top - box.height / 2;
    setCamera(camera => {
      const zoom = clamp(camera.zoom + steps, MIN_ZOOM, MAX_ZOOM);
      return panned({...coordinatesAt(camera, {x, y}), zoom}, {x: -x, y: -y});
    });
  }

  return {
    onWheel: event => zoomAt(event, -event.deltaY / 240),
    onDoubleClick: event => zoomAt(event, 1),
    onPointerDown({isPrimary, pointerId, clientX, clientY}) {
      if (isPrimary) {
        pointers.clear();
      }
      pointers.set(pointerId, {x: clientX, y: clientY});
    },
    onPointerUp: ({pointerId}) => pointers.delete(pointerId),
    onPointerMove(event) {
      const {pointerId, currentTarget: map} = event;
      const from = pointers.get(pointerId);
      const to = {x: event.clientX, y: event.clientY};
      if (
        !from ||
        !event.buttons ||
        (!map.hasPointerCapture(pointerId) && distance(from, to) < TAP_SLOP)
      ) {
        return;
      }
      const other = [...pointers.values()].find(point => point !== from);
      map.setPointerCapture(pointerId);
      pointers.set(pointerId, to);
      if (other) {
        zoomAt(event, Math.log2(distance(to, other) / distance(from, other)));
      } else {
        setCamera(camera =>
          panned(camera, {x: from.x - to.x, y: from.y - to.y}),
        );
      }
    },
  };
}
