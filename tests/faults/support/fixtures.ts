import { test as baseTest } from 'vitest';

import { startDeployment, type Deployment } from './deployment';
import { openDevice, type Device } from './device';

interface Fixtures {
  fileDeployment: Deployment;
  deployment: Deployment;
  device: Device;
}

/** One deployment per file, restored before each test. A device's account has one credit. */
export const test = baseTest.extend<Fixtures>({
  fileDeployment: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
    async ({}, provide) => {
      const deployment = await startDeployment({ replicaCount: 1 });
      await provide(deployment);
      await deployment.stop();
    },
    { scope: 'file' },
  ],
  deployment: async ({ fileDeployment }, provide) => {
    await fileDeployment.restore();
    await provide(fileDeployment);
  },
  device: async ({ deployment }, provide) => {
    const device = await openDevice(deployment, { creditCount: 1 });
    await provide(device);
    await device.close();
  },
});
