/** Receipts wait in the device's database until the server has given a final answer for them. */
import { hasErrorCode } from '../../../common/api/errors';
import { submitReceipt } from '../../api/account';
import { getDeviceState, setDeviceState } from '../../database/deviceState';
import type { Library } from '../../database/library';
import type { SqlExecutor } from '../../services/database';

const STATE_KEY = 'pendingReceipts';

export async function getPendingReceipts(sql: SqlExecutor): Promise<string[]> {
  return (await getDeviceState<string[]>(sql, STATE_KEY)) ?? [];
}

function updatePendingReceipts(
  { database }: Library,
  update: (receipts: string[]) => string[],
): Promise<void> {
  return database.write(async (sql) =>
    setDeviceState(sql, STATE_KEY, update(await getPendingReceipts(sql))),
  );
}

export function isReceiptRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'invalid_receipt', 'receipt_used');
}

export function queueReceipts(library: Library, receipts: string[]): Promise<void> {
  return updatePendingReceipts(library, (pending) => [...new Set([...pending, ...receipts])]);
}

/** Rejects when the server refuses the receipt, or does not answer; it then stays queued. */
export async function recordReceipt(library: Library, receipt: string): Promise<void> {
  const removeReceipt = (): Promise<void> =>
    updatePendingReceipts(library, (pending) => pending.filter((other) => other !== receipt));
  try {
    const account = await submitReceipt(library.api, receipt);
    await removeReceipt();
    await library.actions.acceptAccount(account);
  } catch (error) {
    if (isReceiptRefusal(error)) await removeReceipt();
    throw error;
  }
}
