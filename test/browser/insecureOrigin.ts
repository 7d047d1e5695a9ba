import { findChromium } from './findChromium';

/** Browsers treat loopback as secure. This name leads there too, but counts as plain HTTP in a festival Wi-Fi. */
const INSECURE_HOSTNAME = 'festival.test';

export const INSECURE_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [`--host-resolver-rules=MAP ${INSECURE_HOSTNAME} 127.0.0.1`, '--no-proxy-server'],
};

export function toInsecureUrl(loopbackUrl) {
  return Object.assign(new URL(loopbackUrl), { hostname: INSECURE_HOSTNAME }).href;
}
