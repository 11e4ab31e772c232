import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// @react-navigation/stack reads this deprecated export when it is imported.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (String(message).startsWith('InteractionManager has been deprecated')) return;
  printWarning(message, ...details);
};
