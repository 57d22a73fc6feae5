import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A relay on loopback to the PostgreSQL server at `target`, whose open connections can be made to fail. */
export async function startFlakyLink(target) {
  const { hostname, port } = new URL(target);
  const links = new Set();
  const silenced = [];
  const server = createServer((near) => {
    const far = connect(port, hostname);
    const link = [near, far];
    links.add(link);
    near.pipe(far).pipe(near);
    for (const end of link) {
      end.on('error', () => {});
      end.on('close', () => links.delete(link) && link.forEach((socket) => socket.destroy()));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const cut = () => [...links].flat().forEach((socket) => socket.destroy());

  return {
    url: Object.assign(new URL(target), { port: server.address().port }).href,
    /** As after a restart. */
    cut,
    /** As after a failover: nothing passes any more, and neither end is told. New connections work. */
    silence(count = links.size) {
      for (const link of [...links].slice(-count)) {
        links.delete(link);
        silenced.push(...link.map((socket) => socket.unpipe()));
      }
    },
    close() {
      cut();
      silenced.forEach((socket) => socket.destroy());
      server.close();
    },
  };
}
