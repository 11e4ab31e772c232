import pLimit from 'p-limit';

import type { ApiClient } from '../../common/api/client';
import type { SignInResponse } from '../../common/api/types';
import type { SyncFailure } from '../../common/sync/loop';
import { ExtensionError } from '../errors';
import { createConnection, type Connection } from '../storage/connection';
import { eraseDatabase, openDatabase, patchState, runTransaction } from '../storage/database';
import { readDeviceState, updateDeviceState } from '../storage/deviceState';
import { saveAccount } from '../storage/records';

/** Owns the connection of the paired account. After a restart it rebuilds it from storage. */
export class PairingManager {
  private connection: Connection | null = null;
  private readonly runExclusively = pLimit(1);

  constructor(private readonly createApi: (token?: string) => ApiClient) {}

  /** Returns null while the browser is unpaired, or its access is revoked. */
  findConnection(): Promise<Connection | null> {
    return this.runExclusively(async () => (this.connection ??= await this.openConnection()));
  }

  async getConnection(): Promise<Connection> {
    const connection = await this.findConnection();
    if (!connection) throw new ExtensionError('not_paired', 'The extension has no token');
    return connection;
  }

  async pair(request: { code: string; deviceName: string }): Promise<void> {
    const { data } = await this.createApi().post<SignInResponse>('/auth/pair', request);
    const { token, account } = data;
    await this.runExclusively(async () => {
      await this.closeConnection();
      const { pairing } = await readDeviceState();
      if (pairing && pairing.accountId !== account.id)
        await this.unpair({ shouldKeepOutbox: true });

      const database = await openDatabase(account.id);
      await runTransaction(database, async (transaction) => {
        await saveAccount(transaction, account);
        await patchState(transaction, () => ({ syncFailure: null }));
      });
      database.close();
      await updateDeviceState(() => ({ pairing: { accountId: account.id, token } }));
    });
  }

  /** A kept outbox is sent when the same account is paired again. */
  async disconnect(options: { shouldKeepOutbox: boolean }): Promise<void> {
    const connection = await this.findConnection();
    await this.runExclusively(() => this.unpair(options));
    // Offline, the token is still gone from this browser, and the app can revoke it.
    await connection?.api.delete('/auth/sessions/current').catch(() => undefined);
  }

  private async openConnection(): Promise<Connection | null> {
    const { pairing } = await readDeviceState();
    if (!pairing?.token) return null;
    const connection = createConnection(
      await openDatabase(pairing.accountId),
      this.createApi(pairing.token),
      (failure) => void this.runExclusively(() => this.handleFailure(connection, failure)),
    );
    return connection;
  }

  private async closeConnection(): Promise<void> {
    await this.connection?.stop();
    this.connection = null;
  }

  private async handleFailure(connection: Connection, failure: SyncFailure): Promise<void> {
    if (connection !== this.connection) return;
    if (failure === 'accountDeleted') await this.unpair({ shouldKeepOutbox: false });
    if (failure === 'unauthorized') {
      await this.closeConnection();
      await updateDeviceState(({ pairing }) => ({
        pairing: pairing && { ...pairing, token: null },
      }));
    }
  }

  private async unpair(options: { shouldKeepOutbox: boolean }): Promise<void> {
    await this.closeConnection();
    const { pairing } = await readDeviceState();
    if (!pairing) return;
    await updateDeviceState(() => ({ pairing: null }));
    const database = await openDatabase(pairing.accountId);
    await eraseDatabase(database, options);
    database.close();
  }
}
