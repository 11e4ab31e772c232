import type { ApiClient } from '../../common/api/client';
import type { Account } from '../../common/api/types';

export async function submitReceipt(api: ApiClient, receipt: string): Promise<Account> {
  return (await api.post<Account>('/billing/purchases', { receipt })).data;
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.delete('/account');
}

export function getExportUrl(api: ApiClient, contextId: string | null): string {
  return api.getUri({ url: '/account/export', params: { contextId } });
}
