import { useRef, type CSSProperties, type DragEvent, type ReactElement } from 'react';
import type { DropZoneProps } from '../../../types/device';
import { fromChosenFile } from './browserFile';

export function DropZone({ disabled, onHover, onDrop, children }: DropZoneProps): ReactElement {
  // Each child that the pointer crosses fires an enter and a leave of its own.
  const depthRef = useRef(0);

  function cross(event: DragEvent, step: 1 | -1): void {
    if (!carriesFiles(event)) return;
    depthRef.current = Math.max(0, depthRef.current + step);
    onHover(depthRef.current > 0 && !disabled);
  }

  function offerDrop(event: DragEvent): void {
    if (!carriesFiles(event)) return;
    // Also while disabled, or the browser would leave the app to show the file.
    event.preventDefault();
    event.dataTransfer.dropEffect = disabled ? 'none' : 'copy';
  }

  function takeDrop(event: DragEvent): void {
    if (!carriesFiles(event)) return;
    event.preventDefault();
    depthRef.current = 0;
    onHover(false);
    if (!disabled) onDrop(Array.from(event.dataTransfer.files, fromChosenFile));
  }

  return (
    <div
      style={zoneStyle}
      onDragEnter={(event) => cross(event, 1)}
      onDragLeave={(event) => cross(event, -1)}
      onDragOver={offerDrop}
      onDrop={takeDrop}
    >
      {children}
    </div>
  );
}

function carriesFiles(event: DragEvent): boolean {
  return event.dataTransfer.types.includes('Files');
}

const zoneStyle: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minWidth: 0, minHeight: 0 };
