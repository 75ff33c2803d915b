import { networkInterfaces } from 'node:os';

import { portOf, type Backend } from './instance';

// Container bridges and tunnels answer on this machine, but a phone is not on them.
const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|utun|tun|tailscale)/i;
const ANSWER_MS = 2000;

/** The backend's address on this machine's network, or null when it listens only on loopback. */
export const networkUrl = async (backend: Backend) => {
  const urls = Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${portOf(backend)}`);

  for (const url of urls) {
    const response = await fetch(`${url}/auth/v1/settings`, {
      headers: { apikey: backend.anonKey },
      signal: AbortSignal.timeout(ANSWER_MS),
    }).catch(() => null);
    if (response?.ok) return url;
  }
  return null;
};
