import type { FlowKind, RegionKind } from '../scene/types.ts';
import type { Appearance } from './types.ts';

export interface Palette {
  readonly background: string;
  readonly floorTile: string;
  readonly floorAlternateTile: string;
  readonly floorEdge: string;
  readonly highlight: string;
  readonly regions: Readonly<Record<RegionKind, string>>;
  readonly label: string;
  readonly labelText: string;
  readonly mistake: string;
  /** Drawn under arrows and leader lines to separate them from the parts. */
  readonly lineOutline: string;
  readonly arrows: Readonly<Record<FlowKind | 'rotation', string>>;
}

export const PALETTES: Readonly<Record<Appearance, Palette>> = {
  light: {
    background: '#e9f1f4',
    floorTile: '#fbfbf7',
    floorAlternateTile: '#e6e7df',
    floorEdge: '#bfc3b8',
    highlight: '#35c940',
    regions: { glue: '#00994d', gap: '#0a8799', input: '#1f6fe5', output: '#d9a400' },
    label: '#1b1e1a',
    labelText: '#ffffff',
    mistake: '#c0271d',
    lineOutline: '#ffffff',
    arrows: {
      rotation: '#7a2fd6',
      item: '#d95f00',
      fluid: '#0d5fd1',
      air: '#0a8799',
      motion: '#1b1e1a',
      signal: '#d6221a',
    },
  },
  dark: {
    background: '#303c43',
    floorTile: '#6d7775',
    floorAlternateTile: '#616b69',
    floorEdge: '#454e4d',
    highlight: '#8cf285',
    regions: { glue: '#7df0b4', gap: '#7fe6f2', input: '#6cb2ff', output: '#ffdd55' },
    label: '#eef0ea',
    labelText: '#121412',
    mistake: '#ff958a',
    lineOutline: '#121412',
    arrows: {
      rotation: '#d5b0ff',
      item: '#ffb057',
      fluid: '#86c1ff',
      air: '#7fe6f2',
      motion: '#ffffff',
      signal: '#ff8478',
    },
  },
};
