import fc from 'fast-check';

import type { ApiSchemas } from '../../api/client';
import { getUnsentStates } from '../../db/repositories/outbox';
import { FIRST_DRIVER, SECOND_DRIVER } from '../../test-utils/builders/driver';
import {
  createSignedInApp,
  signInDriver,
  signOutDriver,
  submitRecord,
} from '../../test-utils/scenarios/account';
import { advanceClock } from '../../test-utils/scenarios/device';
import {
  INVALID_TEXT,
  MALFORMED_TEXT,
  type AccountServer,
} from '../../test-utils/servers/accountServer';
import { buildErrorResponse, type FakeRequest } from '../../test-utils/servers/fakeServer';
import type { TestApp } from '../../test-utils/testApp';
import { MAX_RETRY_DELAY_MS } from '../backoff';

const DRIVERS = [FIRST_DRIVER, SECOND_DRIVER];
const FAULTS = ['lostRequest', 'lostResponse', 'duplicate', 401, 403, 429, 500, 503, null] as const;

const stepArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      action: fc.constant('submit'),
      text: fc.constantFrom('valid', 'also valid', INVALID_TEXT, MALFORMED_TEXT),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ action: fc.constant('setFault'), fault: fc.constantFrom(...FAULTS) }),
  },
  fc.record({ action: fc.constant('wait'), durationMs: fc.nat(MAX_RETRY_DELAY_MS) }),
  fc.record({ action: fc.constant('changeDriver'), driver: fc.constantFrom(...DRIVERS) }),
  fc.record({ action: fc.constantFrom('restart', 'restartDuringUpload', 'revokeTokens') }),
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Scenario {
  app: TestApp;
  server: AccountServer;
  fault: (typeof FAULTS)[number] | 'noResponse';
  records: { id: string; driverId: string; isValid: boolean }[];
}

function handleUpload(
  { fault, server }: Scenario,
  request: FakeRequest<ApiSchemas['FeedbackBatch']>,
) {
  if (typeof fault === 'number') return buildErrorResponse(fault);
  if (fault === 'lostRequest') throw new Error('The request is lost');
  const response = server.storeFeedback(request);
  if (fault === 'lostResponse') throw new Error('The response is lost');
  if (fault === 'noResponse') return new Promise(() => {});
  return fault === 'duplicate' ? server.storeFeedback(request) : response;
}

async function addRecord({ app, records }: Scenario, text: string) {
  records.push({
    id: await submitRecord(app, text),
    driverId: app.runtime.session.requireDriver().id,
    isValid: text !== INVALID_TEXT && text !== MALFORMED_TEXT,
  });
}

async function runStep(scenario: Scenario, step: Step) {
  const { app, fault, server } = scenario;
  switch (step.action) {
    case 'submit':
      return addRecord(scenario, step.text);
    case 'setFault':
      scenario.fault = step.fault;
      return;
    case 'wait':
      return advanceClock(app, step.durationMs);
    case 'changeDriver':
      await signOutDriver(app);
      return signInDriver(app, step.driver);
    case 'revokeTokens':
      return server.sessionsByToken.clear();
    case 'restartDuringUpload':
      scenario.fault = 'noResponse';
      await addRecord(scenario, 'valid');
      scenario.fault = fault;
      scenario.app = await app.restart();
      return;
    case 'restart':
      scenario.app = await app.restart();
  }
}

/** Runs `steps` and then ends the faults. Each driver signs in, which replaces a revoked token. */
async function runScenario(steps: Step[]) {
  const app = await createSignedInApp();
  const scenario: Scenario = { app, server: app.server, fault: null, records: [] };
  app.server.route<ApiSchemas['FeedbackBatch']>('POST /feedback', (request) =>
    handleUpload(scenario, request),
  );
  const recoverySteps: Step[] = [
    ...DRIVERS.map((driver) => ({ action: 'changeDriver', driver }) as const),
    { action: 'setFault', fault: null },
    { action: 'wait', durationMs: MAX_RETRY_DELAY_MS },
  ];
  for (const step of [...steps, ...recoverySteps]) await runStep(scenario, step);
  return scenario;
}

function assertAfterFaults(assertOutcome: (scenario: Scenario) => Promise<void>) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => assertOutcome(await runScenario(steps))),
    { seed: 395, numRuns: 60 },
  );
}

it('stores every valid record exactly once, under its own driver', () =>
  assertAfterFaults(async ({ records, server }) => {
    const validRecords = records.filter(({ isValid }) => isValid);

    expect(server.driverIdsByRecordId).toEqual(
      new Map(validRecords.map(({ id, driverId }) => [id, driverId])),
    );
  }));

it('keeps every rejected record on the phone, and nothing else', () =>
  assertAfterFaults(async ({ app, records }) => {
    const invalidRecords = records.filter(({ isValid }) => !isValid);

    expect(await getUnsentStates(app.database)).toEqual(
      new Map(invalidRecords.map(({ id }) => [id, 'rejected'])),
    );
  }));
