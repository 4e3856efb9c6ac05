import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { mutateRequest } from '../support/requestMutations';
import { ROUTE_TABLE } from '../support/routeTable';
import { OK } from '../support/routeTable/access';
import { findAllowedCaller, prepareRequest, sendRequest } from '../support/routeTable/scenario';

const RUNS_PER_ROUTE = Number(process.env.FUZZ_RUNS ?? 30);
const SERVER_ERROR_PATTERN = /^(server_fault|unavailable|http_5\d\d)$/;

const backend = await startBackend();
afterAll(backend.stop);

test.each(ROUTE_TABLE.map((route, index) => [route.name, route, index]))(
  '%s answers invalid input without a server error',
  async (_name, route, seed) => {
    const prepareValidRequest = () => prepareRequest(backend, route, findAllowedCaller(route));
    let request = await prepareValidRequest();

    const property = fc.asyncProperty(fc.gen(), async (generate) => {
      const mutation = generate(mutateRequest, request);
      const { outcome } = await sendRequest(backend, { ...request, ...mutation });

      expect(outcome).not.toMatch(SERVER_ERROR_PATTERN);
      // An accepted POST or DELETE may have consumed its target or ended the session.
      if (outcome === OK && ['POST', 'DELETE'].includes(request.method)) {
        request = await prepareValidRequest();
      }
    });
    await fc.assert(property, { seed, numRuns: RUNS_PER_ROUTE, endOnFailure: true });
  },
);
