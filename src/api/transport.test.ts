import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createApiClient } from './client';
import { createHttpTransport } from './transport';

// The phone's own XMLHttpRequest, on the preset's mock of the native networking module.
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest'
).default;

const { Networking } = NativeModules;
const REQUEST_ID = 1;

const api = createApiClient({
  transport: createHttpTransport('http://api.invalid/'),
  getToken: () => 'token-1',
  onSessionExpired: jest.fn(),
});

function emitNativeEvent(name, ...values) {
  DeviceEventEmitter.emit(name, [REQUEST_ID, ...values]);
}

/** Waits for the request, and returns the controls of its native response. */
async function acceptRequest() {
  await waitFor(() => expect(Networking.sendRequest).toHaveBeenCalled(), { interval: 1 });
  const [request, assignRequestId] = Networking.sendRequest.mock.calls[0];
  assignRequestId(REQUEST_ID);
  return {
    request,
    writeHead: status => emitNativeEvent('didReceiveNetworkResponse', status, {}, request.url),
    // The native module sends partial responses only to a request that asked for them.
    write: text =>
      request.incrementalUpdates &&
      emitNativeEvent('didReceiveNetworkIncrementalData', text, 0, -1),
    end: (error = '') => emitNativeEvent('didCompleteNetworkResponse', error, false),
  };
}

async function openStream(options = {}, status = 200) {
  const onEvent = jest.fn();
  const outcome = api.stream('get', '/messages/m1/events', { onEvent, ...options }).catch(e => e);
  const response = await acceptRequest();
  response.writeHead(status);
  return { ...response, onEvent, outcome };
}

const formatDelta = (id, text) => `id: ${id}\ndata: {"type":"delta","text":"${text}"}\n\n`;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => {
  Networking.sendRequest.mock.calls.forEach(() =>
    emitNativeEvent('didCompleteNetworkResponse', 'closed', false)
  );
  jest.useRealTimers();
});

describe('event stream', () => {
  test('delivers an event before the next one is sent', async () => {
    const { write, onEvent } = await openStream();

    write(formatDelta('1-0', 'A'));

    expect(onEvent.mock.calls).toEqual([[{ type: 'delta', text: 'A' }, '1-0']]);
  });

  test('delivers each event once when chunks split it', async () => {
    const { write, end, onEvent, outcome } = await openStream();
    const body = formatDelta('1-0', 'A') + formatDelta('2-0', 'B');

    write(body.slice(0, 20));
    write(body.slice(20, 60));
    write(body.slice(60));
    end();

    expect(await outcome).toBeUndefined();
    expect(onEvent.mock.calls.map(([event]) => event.text)).toEqual(['A', 'B']);
  });

  test('resumes with the last event id and the bearer token', async () => {
    const { request } = await openStream({ lastEventId: '7-0' });

    expect(request).toMatchObject({
      url: 'http://api.invalid/messages/m1/events',
      headers: { 'last-event-id': '7-0', authorization: 'Bearer token-1' },
    });
  });

  test('rejects with the code and details of a JSON error body', async () => {
    const { write, end, outcome } = await openStream({}, 429);

    write('{"error":{"code":"quota_exceeded","message":"","resetAt":"2027-01-11T00:00:00Z"}}');
    end();

    expect(await outcome).toMatchObject({
      code: 'quota_exceeded',
      resetAt: '2027-01-11T00:00:00Z',
    });
  });

  test('stays open while pings arrive', async () => {
    const { write, end, outcome } = await openStream();

    for (let pingCount = 0; pingCount < 6; pingCount += 1) {
      jest.advanceTimersByTime(10_000);
      write(': ping\n\n');
    }
    end();

    expect(await outcome).toBeUndefined();
  });

  test('times out when pings stop', async () => {
    const { outcome } = await openStream();

    jest.advanceTimersByTime(25_000);

    expect(await outcome).toMatchObject({ code: 'timeout' });
  });

  test('reports a dropped connection as a network error', async () => {
    const { end, outcome } = await openStream();

    end('The network connection was lost.');

    expect(await outcome).toMatchObject({ code: 'network' });
  });

  test('closes the connection when aborted', async () => {
    const controller = new AbortController();
    const { outcome } = await openStream({ signal: controller.signal });

    controller.abort();

    expect(await outcome).toMatchObject({ code: 'aborted' });
    expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
  });
});

describe('request', () => {
  test('sends a JSON body and returns the parsed response', async () => {
    const result = api.patch('/chats/{chat_id}', {
      params: { path: { chat_id: 'c1' } },
      body: { title: 'Café' },
    });
    const { request, writeHead, write, end } = await acceptRequest();

    writeHead(200);
    write(request.data.string);
    end();

    expect(await result).toEqual({ title: 'Café' });
  });

  test('encodes reserved characters in a query', async () => {
    api.get('/chats', { params: { query: { query: '50% & a+b' } } }).catch(() => {});

    const { request } = await acceptRequest();

    expect(new URL(request.url).searchParams.get('query')).toBe('50% & a+b');
  });

  test('times out after 15 s', async () => {
    const outcome = api.get('/usage').catch(error => error);
    await acceptRequest();

    jest.advanceTimersByTime(15_000);

    expect(await outcome).toMatchObject({ code: 'timeout' });
  });

  test("reports a proxy's HTML error page as an unavailable service", async () => {
    const outcome = api.get('/usage').catch(error => error);
    const { writeHead, write, end } = await acceptRequest();

    writeHead(502);
    write('<h1>Bad Gateway</h1>');
    end();

    expect(await outcome).toMatchObject({ code: 'service_unavailable', status: 502 });
  });

  test('reports upload progress', async () => {
    const onProgress = jest.fn();
    api.upload('/attachments', new FormData(), { onProgress }).catch(() => {});
    await acceptRequest();

    emitNativeEvent('didSendNetworkData', 250, 1000);

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });
});
