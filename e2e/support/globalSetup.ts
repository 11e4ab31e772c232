import { startApiProcess } from '../../dev/apiProcess';

export default async function startApi() {
  const apiProcess = await startApiProcess();
  // Workers inherit the environment.
  process.env.E2E_API_URL = apiProcess.url;
  return () => apiProcess.stop();
}
