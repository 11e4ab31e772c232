import { REQUEST_TIMEOUT_MS, type ApiClient } from '../api/client';
import { ApiError, hasErrorCode, isConnectionError } from '../api/errors';
import { getBackoffDelayMs, startTimeout, type StartTimer } from './backoff';
import { runSyncCycle } from './cycle';
import type { SyncStore } from './store';

const MAX_REQUEST_TIMEOUT_MS = 240_000;

/** 'offline' also covers a server that is down or slow. 'error' is any other failure. */
export type SyncFailure = 'offline' | 'unauthorized' | 'accountDeleted' | 'error';

export interface SyncStatus {
  isSyncing: boolean;
  /** How the last cycle failed; null after a success and before the first cycle. */
  failure: SyncFailure | null;
}

interface SyncLoopOptions {
  api: ApiClient;
  store: SyncStore;
  /** Starts the backoff timer. */
  startTimer?: StartTimer;
}

function classifySyncError(error: unknown): SyncFailure {
  if (error instanceof ApiError && error.status === 401) {
    return error.code === 'account_deleted' ? 'accountDeleted' : 'unauthorized';
  }
  return isConnectionError(error) ? 'offline' : 'error';
}

/** Runs one sync cycle at a time. All durable state is in the store. */
export class SyncLoop {
  private status: SyncStatus = { isSyncing: false, failure: null };
  private readonly listeners = new Set<() => void>();
  private readonly abortController = new AbortController();
  private lastCycle: Promise<SyncStatus> = Promise.resolve(this.status);
  private queuedCycle: Promise<SyncStatus> | null = null;
  private cancelRetry: (() => void) | null = null;
  private failureCount = 0;
  private timeoutMs = REQUEST_TIMEOUT_MS;

  constructor(private readonly options: SyncLoopOptions) {}

  readonly getStatus = (): SyncStatus => this.status;

  /** Calls listener after each status change. Returns the function that unsubscribes. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves when a cycle that started after this call has ended. Never rejects. */
  readonly syncNow = (): Promise<SyncStatus> => {
    this.queuedCycle ??= this.lastCycle.then(() => {
      this.queuedCycle = null;
      return this.runCycle();
    });
    this.lastCycle = this.queuedCycle;
    return this.queuedCycle;
  };

  /**
   * Syncs after a write, unless the last cycle failed. Each attempt makes its entries immutable, so
   * attempts during an outage would keep autosaves from merging; the backoff timer sends them.
   */
  readonly requestSync = (): void => {
    if (this.status.failure === null) void this.syncNow();
  };

  /** Aborts the current request, and resolves when the store is no longer in use. */
  async stop(): Promise<void> {
    this.abortController.abort();
    this.cancelRetry?.();
    await this.lastCycle;
  }

  private async runCycle(): Promise<SyncStatus> {
    const { signal } = this.abortController;
    if (signal.aborted) return this.status;
    this.cancelRetry?.();
    this.setStatus({ ...this.status, isSyncing: true });
    try {
      const { api, store } = this.options;
      await runSyncCycle({ api, store, requestOptions: { timeout: this.timeoutMs, signal } });
      this.failureCount = 0;
      this.timeoutMs = REQUEST_TIMEOUT_MS;
      this.setStatus({ isSyncing: false, failure: null });
    } catch (error) {
      if (signal.aborted) this.setStatus({ ...this.status, isSyncing: false });
      else this.handleFailure(error);
    }
    return this.status;
  }

  private handleFailure(error: unknown): void {
    const failure = classifySyncError(error);
    if (failure === 'error') console.warn('Sync cycle failed', String(error));
    // With a fixed timeout, a large item on a slow network would never get through.
    if (hasErrorCode(error, 'timeout')) {
      this.timeoutMs = Math.min(this.timeoutMs * 2, MAX_REQUEST_TIMEOUT_MS);
    }
    if (failure === 'offline' || failure === 'error') {
      const { startTimer = startTimeout } = this.options;
      this.cancelRetry = startTimer(this.syncNow, getBackoffDelayMs(this.failureCount));
      this.failureCount += 1;
    }
    this.setStatus({ isSyncing: false, failure });
  }

  private setStatus(status: SyncStatus): void {
    this.status = status;
    this.listeners.forEach((listener) => listener());
  }
}
