import { type AxiosInstance, create } from 'axios';

const TIMEOUT_MS = 10_000;

/** Without an address, every request rejects before it reaches the network. */
export function createBackend(baseUrl: string | null): AxiosInstance {
  if (baseUrl === null) {
    return create({ adapter: () => Promise.reject(new Error('No backend address is set')) });
  }
  return create({ baseURL: baseUrl, timeout: TIMEOUT_MS });
}
