import { SyncApiError, type SyncApi } from '@village-planner/mobile/src/data/sync/sync-api.ts';
import type { Sandbox } from './sandbox.ts';
import { createFaultyApi } from './server-faults.ts';

export const MAX_LATENCY_MS = 10_000;
const USUAL_LATENCY_MS = 200;

type ApiMethod = (...args: unknown[]) => Promise<unknown>;

function createNetworkError(): SyncApiError {
  return new SyncApiError({ code: 'NETWORK', message: 'Simulated network failure.' });
}

/** One device's connection to the backend: it delays, loses and repeats messages. */
export class NetworkLink {
  isOnline = true;
  /** Requests reach the server, and every reply and notification is lost. */
  isDroppingReplies = false;
  private readonly sandbox: Sandbox;

  constructor(sandbox: Sandbox) {
    this.sandbox = sandbox;
  }

  /** Once `signal` is aborted, sent requests still arrive but never settle, as after a crash. */
  createApi(signal: AbortSignal): SyncApi {
    const { api } = this.sandbox.backend;
    const methods = (Object.keys(api) as (keyof SyncApi)[]).map((name) => [
      name,
      (...args: unknown[]) =>
        this.transmitRequest(() =>
          (createFaultyApi(this.sandbox)[name] as ApiMethod)(...args),
        ).finally(() => (signal.aborted ? new Promise(() => undefined) : undefined)),
    ]);
    return { ...(Object.fromEntries(methods) as SyncApi), openLiveConnection: this.openSocket };
  }

  private drawLatency(): number {
    const { random } = this.sandbox;
    const isDelayed = this.sandbox.drawFault('delayedMessage', 0.5);
    return random.getInteger(1, isDelayed ? MAX_LATENCY_MS : USUAL_LATENCY_MS);
  }

  private async transmitRequest(handleRequest: () => Promise<unknown>): Promise<unknown> {
    const { sandbox } = this;
    const { scheduler, random } = sandbox;
    if (!this.isOnline) throw createNetworkError();
    await scheduler.waitFor(this.drawLatency());
    if (sandbox.drawFault('repeatedRequest')) {
      const repeatRequest = () => void handleRequest().catch(() => undefined);
      scheduler.startTimer(repeatRequest, random.getInteger(0, MAX_LATENCY_MS));
    }
    if (sandbox.drawFault('lostRequest')) throw createNetworkError();
    if (sandbox.drawFault('serverError', 0.5)) {
      const code = random.pickItem(['INTERNAL', 'UNAVAILABLE', 'RATE_LIMITED'] as const);
      throw new SyncApiError({ code, message: 'Simulated server error.' });
    }

    const reply = handleRequest();
    await reply.catch((error: unknown) => {
      if (error instanceof SyncApiError) sandbox.countEvent(`error ${error.code}`);
    });
    await scheduler.waitFor(this.drawLatency());
    if (!this.canReceive() || sandbox.drawFault('lostReply')) throw createNetworkError();
    return reply;
  }

  private canReceive(): boolean {
    return this.isOnline && !this.isDroppingReplies;
  }

  private openSocket: SyncApi['openLiveConnection'] = (accessToken, listener) => {
    const { sandbox } = this;
    let isClosed = false;
    const deliverEvent = (notifyListener: () => void) =>
      sandbox.scheduler.startTimer(() => {
        if (!isClosed) notifyListener();
      }, this.drawLatency());
    const deliverMessage = (notifyListener: () => void) => {
      if (this.canReceive() && !sandbox.drawFault('lostNotification')) deliverEvent(notifyListener);
    };
    const socket = sandbox.backend.api.openLiveConnection(accessToken, {
      onReady: () => deliverMessage(() => listener.onReady()),
      onWorldChanged: (...change) => deliverMessage(() => listener.onWorldChanged(...change)),
      onClose: (code) => void deliverEvent(() => listener.onClose(code)),
    });
    return {
      close() {
        isClosed = true;
        socket.close();
      },
    };
  };
}
