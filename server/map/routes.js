import { z } from 'zod';
import { route } from '../http/route.js';

export async function mapRoutes(app, { service }) {
  app.get(
    '/map/style.json',
    route({ access: 'public', summary: 'The style', reply: z.any() }),
    () => service.region.tiles.style({}),
  );
}
