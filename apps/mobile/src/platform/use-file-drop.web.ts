import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PickedFile } from './file-types.ts';

export function useFileDrop(onDrop: (file: PickedFile) => void): boolean {
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);

  const handleDragEvent = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Otherwise the browser leaves the app to open the file.
    event.preventDefault();
    setIsDragging(event.type === 'dragover' || event.relatedTarget !== null);
    const file = event.dataTransfer.files[0];
    if (event.type === 'drop' && file) onDrop(file);
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    const listeners = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, (event) => handleDragEvent(event), {
        signal: listeners.signal,
      });
    }
    return () => listeners.abort();
  }, [isFocused]);

  return isDragging;
}
