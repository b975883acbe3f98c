import { once } from 'node:events';
import { createServer } from 'node:http';
import { Refusal } from '../../rules/refusal.js';

/** A listening server with no handler yet, because a handler may need its address. */
export const listen = async (port, host = '127.0.0.1') => {
  // Longer than a proxy keeps an idle connection, so it never reuses a closed one.
  const server = createServer({ keepAliveTimeout: 125000 }).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new Refusal(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Set PORT to another.`
        : `Cannot listen on ${host}, port ${port} (${error.code}).`,
    );
  }
  return { server, url: `http://${host}:${server.address().port}` };
};
