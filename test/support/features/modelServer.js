import { startModelStandIn } from '../../../dev/server/standIns/model/index.js';
import { startTestServer } from '../server.js';
import { addMotions } from './library.js';

let addedMotionCount = 0;

/** Starts a test server whose real model client calls the stand-in `model`. */
export async function startServerWithModel(environment) {
  const model = await startModelStandIn();
  const server = await startTestServer({ environment: { ...model.environment, ...environment } });
  return {
    ...server,
    model,
    resetModel() {
      model.setMode('answer');
      model.requests.length = 0;
    },
    close: () => Promise.all([server.close(), model.close()]),
  };
}

/** Adds a motion that has no cached arguments, and returns its id. */
export async function addUniqueMotion(server, fields) {
  addedMotionCount += 1;
  const text = `THW adopt plan ${addedMotionCount}`;
  const [{ motionId }] = await addMotions(server, [
    { text, tournament: `Plan ${addedMotionCount} Open`, ...fields },
  ]);
  return motionId;
}

export function requestArguments(server, { token }, body) {
  return server.request('POST', '/ai/arguments', { token, body: { side: 'Prop', ...body } });
}

export function requestMotions(server, { token }, overrides) {
  const body = { topicAreas: ['Economics'], format: 'BP', level: 'Open', count: 1, ...overrides };
  return server.request('POST', '/ai/motions', { token, body });
}

export async function getRemainingRequests(server, { token }) {
  const { body } = await server.request('GET', '/ai/quota', { token });
  return body.remaining;
}
