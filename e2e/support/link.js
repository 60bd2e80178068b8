import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** One device's cable to the test's server. Cutting it also ends open sockets, which a browser's offline mode leaves up. */
export async function openLink(serverAddress) {
  const { hostname, port } = new URL(serverAddress);
  const sockets = new Set();
  let isCut = false;

  const relay = createServer((device) => {
    if (isCut) return device.destroy();
    const server = connect(port, hostname);
    for (const [from, to] of [
      [device, server],
      [server, device],
    ]) {
      sockets.add(from);
      from
        .on('error', () => to.destroy())
        .on('close', () => sockets.delete(from))
        .pipe(to);
    }
  });
  await once(relay.listen(0, hostname), 'listening');

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    address: `http://${hostname}:${relay.address().port}`,
    cut,
    mend: () => (isCut = false),
    close() {
      cut();
      relay.close();
    },
  };
}
