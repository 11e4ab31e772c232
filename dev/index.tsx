import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import type { Services } from '../src/services';
import { createFakeBilling } from './billing.fake';
import { useDevControls } from './controls';
import { DevPanel } from './panel/DevPanel';

/** Each set of services is imported on demand, because it loads only on its own platform. */
async function createDevServices(): Promise<Services> {
  const billing = createFakeBilling(() => useDevControls.getState().billingResult, randomUUID);
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/services');
    return { ...createBrowserServices(), billing };
  } else {
    // Metro drops the branch of the other platform from an export, but not code after a return.
    const { createPhoneServices } = await import('../src/services/phoneServices');
    return { ...createPhoneServices(), billing };
  }
}

const servicesPromise = createDevServices();

function DevRoot(): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    void servicesPromise.then(setServices);
  }, []);

  if (!services) return null;
  return (
    <>
      <App key={launchCount} services={services} />
      <DevPanel services={services} onRelaunch={() => setLaunchCount(launchCount + 1)} />
    </>
  );
}

registerRootComponent(DevRoot);
