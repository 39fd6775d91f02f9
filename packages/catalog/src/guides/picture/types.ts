export type Appearance = 'light' | 'dark';

/** An SVG path with round caps and joins. */
export interface PathShape {
  readonly d: string;
  readonly fill: string;
  readonly stroke: string;
  readonly strokeWidth: number;
  readonly strokeDasharray?: string;
  readonly fillOpacity?: number;
}

/** Semibold text, centered on `x`, with its baseline at `y`. */
export interface TextShape {
  readonly text: string;
  readonly x: number;
  readonly y: number;
  readonly fill: string;
  readonly fontSize: number;
}

/** Paint `paths` in order, then `texts`. */
export interface Picture {
  readonly width: number;
  readonly height: number;
  readonly background: string;
  readonly paths: readonly PathShape[];
  readonly texts: readonly TextShape[];
}

export const PICTURE_WIDTH = 360;
export const PICTURE_HEIGHT = 310;
