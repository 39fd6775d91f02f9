import { useRef, useState, type CSSProperties, type PointerEvent } from 'react';
import {
  ACTIVATION_DISTANCE,
  DELETE_DISTANCE,
  SwipeBackdrop,
  type SwipeToDeleteProps,
} from './SwipeBackdrop.tsx';

const CONTAINER_STYLE: CSSProperties = {
  position: 'relative',
  touchAction: 'pan-y pinch-zoom',
  userSelect: 'none',
};

/** Uses pointer events, because the gesture library's web build slows every row and every tap. */
export function SwipeToDelete({ onDelete, marginBottom, children }: SwipeToDeleteProps) {
  const startXRef = useRef<number | null>(null);
  /** Null while no swipe is in progress. */
  const [offset, setOffset] = useState<number | null>(null);

  function moveRow(event: PointerEvent) {
    if (startXRef.current === null || event.buttons !== 1) return;
    const distance = event.clientX - startXRef.current;
    if (offset === null && distance > -ACTIVATION_DISTANCE) return;
    // The capture also keeps the drag from ending in a click on the button where it began.
    event.currentTarget.setPointerCapture(event.pointerId);
    setOffset(Math.min(distance, 0));
  }

  function resetRow() {
    startXRef.current = null;
    setOffset(null);
  }

  function releaseRow({ clientX }: PointerEvent) {
    if (clientX - (startXRef.current ?? clientX) < -DELETE_DISTANCE) void onDelete().then(resetRow);
    else resetRow();
  }

  return (
    <div
      style={{ ...CONTAINER_STYLE, marginBottom }}
      onPointerDown={(event) =>
        (startXRef.current = event.button === 0 && event.isPrimary ? event.clientX : null)
      }
      onPointerMove={moveRow}
      onPointerUp={releaseRow}
      onPointerCancel={resetRow}
      onPointerLeave={offset === null ? resetRow : undefined}
    >
      {offset !== null && <SwipeBackdrop />}
      <div style={offset === null ? undefined : { transform: `translateX(${offset}px)` }}>
        {children}
      </div>
    </div>
  );
}
