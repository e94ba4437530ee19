import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import axios from 'axios';

import { createDeviceSubstanceLookup } from './createDeviceSubstanceLookup';

// The React Native build of axios needs XMLHttpRequest, which Jest lacks. The Node build sends real requests.
jest.mock('axios', () => jest.requireActual<object>('axios/dist/node/axios.cjs'));

const ASPIRIN = { CID: 2244, MolecularFormula: 'C9H8O4', MolecularWeight: '180.16' };
const PROPERTY_PATH = 'property/MolecularFormula,MolecularWeight/JSON';

let server: Server;

/** Starts a loopback stand-in for PubChem and returns the adapter that is connected to it. */
async function startStandIn(respond: (response: ServerResponse) => void, timeoutMs?: number) {
  const requests: { method?: string; url?: string; body: string }[] = [];
  server = createServer((request, response) => {
    void text(request).then((body) => {
      requests.push({ method: request.method, url: request.url, body });
      respond(response);
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { requests, lookup: createDeviceSubstanceLookup({ baseUrl, timeoutMs }) };
}

function respondWith(status: number, body: unknown) {
  return (response: ServerResponse) => response.writeHead(status).end(JSON.stringify(body));
}

function respondWithRecords(...records: object[]) {
  return respondWith(200, { PropertyTable: { Properties: records } });
}

// axios would otherwise send loopback requests to a proxy that the environment names.
beforeAll(() => {
  jest.replaceProperty(process, 'env', { ...process.env, no_proxy: '*', npm_config_no_proxy: '*' });
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('returns the CID, the formula and the weight as a number', async () => {
  const { lookup } = await startStandIn(respondWithRecords(ASPIRIN));
  expect(await lookup.findByName('aspirin')).toEqual({
    status: 'found',
    records: [{ pubchemCid: 2244, molecularFormula: 'C9H8O4', molecularWeight: 180.16 }],
  });
});

test('returns every matching record', async () => {
  const { lookup } = await startStandIn(respondWithRecords(ASPIRIN, { ...ASPIRIN, CID: 7 }));
  expect(await lookup.findByName('aspirin')).toMatchObject({
    records: [{ pubchemCid: 2244 }, { pubchemCid: 7 }],
  });
});

test('encodes the name in the path', async () => {
  const { lookup, requests } = await startStandIn(respondWithRecords(ASPIRIN));
  await lookup.findByName(' NAD+ ');
  expect(requests).toEqual([
    { method: 'GET', url: `/compound/name/NAD%2B/${PROPERTY_PATH}`, body: '' },
  ]);
});

test('sends a name with a slash as a form body', async () => {
  const { lookup, requests } = await startStandIn(respondWithRecords(ASPIRIN));
  await lookup.findByName('CJC/Ipamorelin');
  expect(requests).toEqual([
    { method: 'POST', url: `/compound/name/${PROPERTY_PATH}`, body: 'name=CJC%2FIpamorelin' },
  ]);
});

test.each([
  [404, 'PUGREST.NotFound', 'not_found'],
  [400, 'PUGREST.BadRequest', 'unavailable'],
  [503, 'PUGREST.ServerBusy', 'unavailable'],
])('maps status %d (%s) to %s', async (status, code, expectedStatus) => {
  const { lookup } = await startStandIn(
    respondWith(status, { Fault: { Code: code, Message: '' } }),
  );
  expect(await lookup.findByName('aspirin')).toEqual({ status: expectedStatus });
});

test('maps an HTML page to unavailable', async () => {
  const { lookup } = await startStandIn((response) => response.end('<html>Sign in</html>'));
  expect(await lookup.findByName('aspirin')).toEqual({ status: 'unavailable' });
});

test('maps a dropped connection to unavailable', async () => {
  const { lookup } = await startStandIn((response) => response.destroy());
  expect(await lookup.findByName('aspirin')).toEqual({ status: 'unavailable' });
});

test('maps a timeout to unavailable', async () => {
  const { lookup } = await startStandIn(() => undefined, 50);
  expect(await lookup.findByName('aspirin')).toEqual({ status: 'unavailable' });
});

test('the default timeout is 8 seconds', async () => {
  const createClient = jest.spyOn(axios, 'create');
  await startStandIn(() => undefined);
  expect(createClient.mock.lastCall?.[0]?.timeout).toBe(8000);
});
