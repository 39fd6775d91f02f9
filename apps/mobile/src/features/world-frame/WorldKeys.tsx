import { useState } from 'react';
import { useShortcut } from '../../ui/index.ts';
import { HaulSheet } from '../haul/HaulSheet.tsx';
import { useUndoLastChange } from '../undo/use-save-change.ts';
import { KeysSheet } from './KeysSheet.tsx';

/** The keyboard shortcuts that work on every screen of a world. */
export function WorldKeys({ worldId }: { worldId: string }) {
  const [sheet, setSheet] = useState<'haul' | 'keys'>();
  const closeSheet = () => setSheet(undefined);
  useShortcut('h', () => setSheet('haul'));
  useShortcut('?', () => setSheet('keys'));
  useShortcut('Ctrl+z', useUndoLastChange(worldId));

  if (sheet === 'haul') return <HaulSheet worldId={worldId} onClose={closeSheet} />;
  return sheet === 'keys' && <KeysSheet onClose={closeSheet} />;
}
