import { readdirSync } from 'node:fs';

const subjects = await Promise.all(
  readdirSync(new URL('routes', import.meta.url)).map((file) => import(`./routes/${file}`)),
);

/**
 * Every route: who may call it in the scene, then a valid body, or query for a GET. `rider` and
 * `driver` are the ones whose records the scene's ids name. A route whose record the scene lacks has
 * a third item, which makes it and answers its id.
 */
export const ROUTE_TABLE = Object.assign({}, ...subjects.map((subject) => subject.default));

/** The valid call to a route in this scene. */
export async function sampleCall(name, scene) {
  const [method, pattern] = name.split(' ');
  const [allowed, sample, stage] = ROUTE_TABLE[name];
  const id = (await stage?.(scene)) ?? scene.ids[pattern.split('/')[1]];
  const path = pattern
    .replace(':z/:x/:y', '8/132/91')
    .replace(':font/:range', 'PlusJakartaSans_500Medium/0-255')
    .replace(/:id|:token/, () => id);
  const input = JSON.parse(
    JSON.stringify((typeof sample === 'function' ? sample(scene) : sample) ?? {}),
  );
  const send = (person, given = input) =>
    method === 'GET'
      ? person.try(method, `${path}?${new URLSearchParams(given)}`)
      : person.try(method, path, given);
  return { method, path, allowed, input, send };
}

/** Options for a world that records its routes by name, leaving out the stand-in's and a browser's pages. */
export function recordRoutes() {
  const routes = new Map();
  const onRoute = (route) => {
    const isApi =
      !['HEAD', 'OPTIONS'].includes(route.method) &&
      !route.url.startsWith('/stand-in/') &&
      !route.schema?.hide;
    if (isApi) routes.set(`${route.method} ${route.url}`, route);
  };
  return { routes, options: { onRoute, settings: { webDir: '' } } };
}
