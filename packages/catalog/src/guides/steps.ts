import type { Guide, GuideStep } from './types.ts';

export function isMistakeStep(step: GuideStep): boolean {
  return step.picture.some((command) => command.type === 'label' && command.icon === 'mistake');
}

/** Names a step's picture, as in `press/2`. */
export function getImageRef(guide: Guide, stepIndex: number): string {
  return `${guide.id}/${stepIndex + 1}`;
}

/** Converts a one-based step number from an address to the nearest index. */
export function resolveStepIndex(guide: Pick<Guide, 'steps'>, stepNumber = 1): number {
  const index = stepNumber - 1;
  return Number.isInteger(index) ? Math.min(Math.max(index, 0), guide.steps.length - 1) : 0;
}
