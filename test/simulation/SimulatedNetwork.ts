import { SimulatedFault } from './SimulatedFault';

const FAULTS = ['lostRequest', 'lostResponse', 'repeatedRequest', 'delayedRequest'];

/** Carries requests to the real servers without sockets or timers, and loses, repeats and delays them. */
export class SimulatedNetwork {
  faultPercent = 0;
  /** Each entry is `<sender> <node URL>`, or a node URL alone for a node that is down. */
  partitions = new Set();
  delayedRequests = [];
  /** Responses that no fault explains. */
  serverErrors = [];

  constructor(nodes, random) {
    Object.assign(this, { nodes, random });
  }

  createFetch(sender) {
    return async (url, init) => {
      const { origin } = new URL(url);
      const isPartitioned = [sender, origin, `${sender} ${origin}`].some((key) => this.partitions.has(key));
      if (isPartitioned) throw new SimulatedFault('partition');
      if (!this.random.drawBoolean(this.faultPercent)) return this.deliverRequest(url, init);

      const fault = this.random.drawItem(FAULTS);
      if (fault === 'lostResponse' || fault === 'repeatedRequest') await this.deliverRequest(url, init);
      if (fault === 'repeatedRequest') return this.deliverRequest(url, init);
      if (fault === 'delayedRequest') this.delayedRequests.push([url, init]);
      throw new SimulatedFault(fault);
    };
  }

  async deliverRequest(url, { method, headers, body }) {
    const { origin, pathname, search } = new URL(url);
    const { app } = this.nodes.find((node) => node.url === origin);
    const response = await app.inject({ method, headers, url: pathname + search, payload: body });
    if ([400, 500].includes(response.statusCode)) this.serverErrors.push(`${method} ${pathname}: ${response.body}`);
    return new Response(response.body || null, { status: response.statusCode });
  }

  /** Delivers one request whose sender has long given up on it. */
  async deliverDelayedRequest() {
    if (this.delayedRequests.length === 0) return;
    const [request] = this.delayedRequests.splice(this.random.drawInt(0, this.delayedRequests.length - 1), 1);
    await this.deliverRequest(...request);
  }

  async removeFaults() {
    this.faultPercent = 0;
    this.partitions.clear();
    while (this.delayedRequests.length > 0) await this.deliverDelayedRequest();
  }
}
