import type { OutboxEntry } from '../../store/database/rows.ts';

/** One exchange by the device's clock. */
export interface RoundTrip {
  sentAt: number;
  receivedAt: number;
}

/**
 * The server read its clock at some moment of the round trip, which bounds the true offset. An
 * offset within those bounds is kept, so a slow reply or a suspended app does not distort it.
 */
export function estimateServerOffset(
  previousOffset: number,
  serverTime: number,
  { sentAt, receivedAt }: RoundTrip,
): number {
  return Math.max(serverTime - receivedAt, Math.min(previousOffset, serverTime - sentAt));
}

interface ClockCorrection {
  /** The present time on the server. */
  now: number;
  /** How far the device's clock moved ahead since the previous exchange, in milliseconds. */
  skew: number;
  /** No op may move before what its author had already seen or sent. */
  earliestTime: number;
}

/** Moves ops that are stamped in the future back, in their order. Other entries keep their identity. */
export function restampEntries(
  entries: readonly OutboxEntry[],
  { now, skew, earliestTime }: ClockCorrection,
): OutboxEntry[] {
  let previousTime = earliestTime;
  return entries.map((entry) => {
    const { op } = entry;
    const at = op.at > now ? Math.min(now, Math.max(op.at - skew, previousTime)) : op.at;
    previousTime = Math.max(previousTime, at);
    return at === op.at ? entry : { ...entry, op: { ...op, at } };
  });
}
