import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { toAsyncFunctions } from './async-functions';
import { createDriveDouble } from './drive-double';

/** Serves the Drive API on a free loopback port. */
export async function startDriveServer() {
  const drive = createDriveDouble();
  const { isAvailable, ...asyncFunctions } = drive.authorization;

  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    if (drive.state.isOffline) return request.socket.destroy();
    const { method, headers } = request;
    const url = new URL(request.url, `http://${headers.host}`);
    const result = drive.respond({ method, url, headers, body });
    response.writeHead(result.status, result.headers).end(result.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    ...drive,
    origin: `http://127.0.0.1:${server.address().port}`,
    authorization: { isAvailable, ...toAsyncFunctions(asyncFunctions) },
    close: () => server.close().closeAllConnections(),
  };
}
