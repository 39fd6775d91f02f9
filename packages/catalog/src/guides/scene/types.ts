import type { Axis, Bounds, Direction, Vector } from '../geometry/vector.ts';
import type { PartKind } from '../parts/part-models.ts';
import type { LocalizedText } from '../types.ts';

/** A position in blocks. Fractions are allowed. The floor is below y = 0. */
export type Cell = Vector;

export interface Part {
  readonly kind: PartKind;
  readonly cell: Cell;
  readonly facing: Direction;
}

/** As the reader sees it: from the east, from above or from the south. */
export type RotationDirection = 'cw' | 'ccw';
export type FlowKind = 'item' | 'fluid' | 'air' | 'motion' | 'signal';
export type RegionKind = 'glue' | 'gap' | 'input' | 'output';
export type LabelIcon = 'none' | 'rightClick' | 'leftClick' | 'mistake';

export interface RotationAnnotation {
  readonly type: 'rotation';
  readonly cell: Cell;
  readonly axis: Axis;
  readonly direction: RotationDirection;
  /** In blocks. */
  readonly radius: number;
}

export interface FlowAnnotation {
  readonly type: 'flow';
  readonly kind: FlowKind;
  readonly cells: readonly Cell[];
}

export interface LabelAnnotation {
  readonly type: 'label';
  readonly cell: Cell;
  readonly icon: LabelIcon;
  readonly text: LocalizedText;
  /** The item that the player holds, which counts as one of the guide's parts. */
  readonly itemId?: string;
}

export interface RegionAnnotation {
  readonly type: 'region';
  readonly kind: RegionKind;
  readonly region: Bounds;
}

/** Drawn over the parts, for one step only. */
export type Annotation = RotationAnnotation | FlowAnnotation | LabelAnnotation | RegionAnnotation;

export type SceneCommand =
  | { readonly type: 'clear' }
  | { readonly type: 'add'; readonly parts: readonly Part[] }
  | { readonly type: 'remove'; readonly region: Bounds }
  | { readonly type: 'move'; readonly region: Bounds; readonly offset: Vector }
  | { readonly type: 'highlight'; readonly region: Bounds }
  | Annotation;

/** The complete state that one step shows. */
export interface Scene {
  readonly parts: readonly Part[];
  readonly highlightedParts: ReadonlySet<Part>;
  readonly annotations: readonly Annotation[];
  /** Increases at each `clear`. Scenes of one build share a floor and a camera. */
  readonly buildIndex: number;
}
