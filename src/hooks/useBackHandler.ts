import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Runs onBack in place of navigating when Android's back button is pressed. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const { device } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (isEnabled) return device.interceptBackButton(() => handleBack());
  }, [device, isEnabled]);
}
