import { openDatabase, readState } from '../storage/database';
import { readDeviceState } from '../storage/deviceState';

/** True while something is not being saved, and only the user can change that. */
export async function needsAttention(): Promise<boolean> {
  const { pairing, disabledSites } = await readDeviceState();
  if (!pairing) return false;
  if (pairing.token === null) return true;
  const database = await openDatabase(pairing.accountId);
  const [{ captureFailures }, outbox] = await Promise.all([
    readState(database),
    database.getAll('outbox'),
  ]).finally(() => database.close());
  const hasCaptureFailure = Object.entries(captureFailures).some(
    ([site, conversationId]) => conversationId && !disabledSites.some((name) => name === site),
  );
  return (
    hasCaptureFailure || outbox.some(({ state }) => state === 'rejected' || state === 'invalid')
  );
}
