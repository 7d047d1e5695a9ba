import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { startTestServer } from './testServer';

/** Fastify derives HEAD routes from GET routes, and the CORS plugin answers OPTIONS. */
const DERIVED_METHODS = ['HEAD', 'OPTIONS'];

/** Starts a test server. `routes` maps each registered route's name, such as `GET /health`, to its definition. */
export async function startServerWithRoutes(overrides) {
  const routes = {};

  function recordRoutes({ fastify }) {
    fastify.addHook('onRoute', ({ method: methods, url, schema = {} }) => {
      for (const method of [methods].flat()) {
        if (!DERIVED_METHODS.includes(method)) routes[`${method} ${url}`] = { method, url, schema };
      }
    });
  }

  subscribe('fastify.initialization', recordRoutes);
  try {
    return { server: await startTestServer(overrides), routes };
  } finally {
    unsubscribe('fastify.initialization', recordRoutes);
  }
}
