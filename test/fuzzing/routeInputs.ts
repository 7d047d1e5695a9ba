import { z } from 'zod';

const PARAM_PATTERN = /:(\w+)|\*/g;

function listParamNames(url) {
  return [...url.matchAll(PARAM_PATTERN)].map(([match, name]) => name ?? match);
}

/** Returns one schema for all of a route's input. A parameter that only the access check reads is an id. */
export function getInputSchema({ url, schema: { params, querystring, body } }) {
  const paramEntries = listParamNames(url).map((name) => [name, params?.shape[name] ?? z.uuid()]);
  return z.object({
    params: z.object(Object.fromEntries(paramEntries)),
    ...(querystring && { query: querystring }),
    ...(body && { body }),
  });
}

/** The parameter `id` names an existing item of the collection before it, if the club has one. */
export function generateRouteInput(generator, route, inputSchema) {
  const input = generator.generateValue(inputSchema);
  const collectionName = route.url.match(/([\w-]+)\/:id\b/)?.[1];
  if (collectionName) input.params.id = generator.drawId(collectionName);
  return input;
}

/** Percent-encodes every byte, because `encodeURIComponent` throws for a lone surrogate. */
function encodeValue(value) {
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
  return Buffer.from(text).toString('hex').replace(/../g, '%$&');
}

/** Returns the options of `app.inject`. */
export function buildRequest({ method, url }, { params, query, body }, token) {
  const path = url.replace(PARAM_PATTERN, (match, name) => encodeValue(params?.[name ?? match]));
  const queryPairs = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) => [value].flat().map((item) => `${encodeValue(key)}=${encodeValue(item)}`));
  return {
    method,
    url: `${path}?${queryPairs.join('&')}`,
    headers: { authorization: `Bearer ${token}`, ...(body !== undefined && { 'content-type': 'application/json' }) },
    payload: JSON.stringify(body),
  };
}
