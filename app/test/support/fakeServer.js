import { QueryClientProvider } from '@tanstack/react-query';
import { api } from '../../src/lib/api';
import { setOnline } from '../../src/lib/connection';
import { queryClient } from '../../src/lib/queryClient';

export const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

/**
 * Stands where axios meets the network, and treats request keys as the server does. `answer` gives
 * a call's body, or a refusal with its `httpStatus`. `link` is `up`, `down`, or `losing`, which lets
 * the next write through, loses its answer and goes down. `done` lists the writes that took effect.
 */
export function fakeServer(answer) {
  const answers = new Map();
  const server = { link: 'up', calls: [], done: [] };

  function handle({ method, url, data, headers }) {
    const key = headers['Idempotency-Key'];
    const call = { method, url, body: data && JSON.parse(data), headers };
    server.calls.push(call);
    if (url.startsWith('/requests/')) {
      const known = answers.get(url.split('/').pop());
      return known?.done ? { state: 'done', answer: known.answer } : { state: 'unknown' };
    }
    const first = answers.get(key);
    if (first && first.data !== data) return { httpStatus: 422, code: 'idempotency_key_reused' };
    if (first?.done) return first.answer;
    const given = answer(call);
    if (key && !given?.httpStatus) {
      server.done.push(call);
      answers.set(key, { data, done: true, answer: given });
    }
    if (key && given?.httpStatus >= 500) answers.set(key, { data });
    return given;
  }

  api.defaults.adapter = async (config) => {
    const unreachable = { isAxiosError: true, code: 'ERR_NETWORK', config };
    if (server.link === 'down') {
      if (config.method !== 'get') server.deliverLate = () => handle(config);
      throw unreachable;
    }
    const data = handle(config);
    if (server.link === 'losing' && config.headers['Idempotency-Key']) {
      server.link = 'down';
      throw unreachable;
    }
    const response = { status: data?.httpStatus ?? 200, data, headers: {} };
    if (data?.httpStatus) throw { isAxiosError: true, response, config };
    return response;
  };

  setOnline(true);
  server.comeBack = () => {
    server.link = 'up';
    setOnline(true);
  };
  return server;
}
