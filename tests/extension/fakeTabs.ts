import type { BrowserTab, TabsApi } from '../../extension/tabs/openTabs';

/** A browser's tabs. A created tab loads until the next time it is read. */
export class FakeTabs implements TabsApi {
  tabs: BrowserTab[] = [];
  maxLoadingTabCount = 0;
  onRemove = () => {};
  private nextId = 1;

  open(url: string, fields: Partial<BrowserTab> = {}) {
    const tab: BrowserTab = {
      id: this.nextId++,
      url,
      title: '',
      status: 'complete',
      pinned: false,
      active: false,
      incognito: false,
      ...fields,
    };
    this.tabs.push(tab);
    return tab;
  }

  openAll(urls: string[]) {
    return urls.map((url) => this.open(url));
  }

  listWebUrls() {
    return this.tabs
      .map((tab) => tab.url || tab.pendingUrl!)
      .filter((url) => url.startsWith('http'));
  }

  async query() {
    return structuredClone(this.tabs);
  }

  async get(tabId: number) {
    const tab = this.tabs.find(({ id }) => id === tabId);
    if (!tab) throw new Error(`No tab has id=${tabId}`);
    if (!tab.url)
      Object.assign(tab, { url: tab.pendingUrl, pendingUrl: undefined, status: 'complete' });
    return structuredClone(tab);
  }

  async create({ url = 'about:newtab', pinned = false }: { url?: string; pinned?: boolean }) {
    const tab = this.open('', { pendingUrl: url, status: 'loading', pinned });
    const loadingTabCount = this.tabs.filter(({ status }) => status === 'loading').length;
    this.maxLoadingTabCount = Math.max(this.maxLoadingTabCount, loadingTabCount);
    return structuredClone(tab);
  }

  async remove(tabId: number) {
    this.tabs = this.tabs.filter(({ id }) => id !== tabId);
    this.onRemove();
  }
}
