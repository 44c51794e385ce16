import type { FakeServices } from '../../../dev/fakes';
import {
  createErrorResponse,
  createNetworkFailure,
  neverRespond,
  type RecordedRequest,
} from '../../../dev/testing/FakeApi';
import { FakeUploadServer } from '../../../dev/testing/FakeUploadServer';
import { createTestContext, type TestContext } from '../../../dev/testing/render';
import { createMe } from '../../../dev/testing/sessionFactories';
import {
  enqueueTestFramie,
  enqueueTestMatch,
  getTestPhotoUri,
  restartApp,
} from '../../../dev/testing/uploadHelpers';
import type { MatchCreate } from '../../api/generated';
import type { Services } from '../../services';
import type { Database, FileStorage } from '../../services/storage';
import { stopOfflineRuntime } from '../runtime';
import { retryUploads } from './enqueue';
import { selectUploads } from './uploadTable';

const CAPTURE_COUNT = 200;
/** Every tenth capture is a new framie, and the next one is a match of it. */
const FRAMIE_INTERVAL = 10;
const KILL_PROBABILITY = 0.04;
const MAX_DRAIN_ROUND_COUNT = 2000;
const TEST_TIMEOUT_MS = 300_000;

const NETWORK_FAULTS = ['droppedRequest', 'lostResponse', 'serverError', 'portal', 'mediaExpiry'];
const STEP_NAMES = ['write', 'transaction', 'resize', 'copy', 'delete', 'request'];

/** A Park-Miller generator. */
function createRandom(seed: number) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

interface Process {
  isAlive: boolean;
}

/** Runs the real queue on storage that outlives each process, behind a faulty network. */
class Simulation {
  server = new FakeUploadServer();
  injectedFaults = new Set();
  prematureMatchCount = 0;
  private process: Process = { isAlive: false };
  private readonly random: () => number;
  private readonly services: FakeServices;

  constructor(seed: number, { api, services }: TestContext) {
    this.random = createRandom(seed);
    this.services = services;
    api.stub({
      ...this.server.stubs,
      'GET /health': this.addNetworkFaults(() => ({ status: 'ok' })),
      'POST /media': this.addNetworkFaults(this.server.uploadMedia),
      'POST /framies': this.addNetworkFaults(this.server.createFramie),
      'POST /matches': this.addNetworkFaults((request) => this.createMatch(request)),
    });
  }

  private createMatch(request: RecordedRequest) {
    const { framieId } = request.body as MatchCreate;
    if (!framieId.startsWith('Capture') && !this.server.records.has(framieId)) {
      this.prematureMatchCount += 1;
    }
    return this.server.createMatch(request);
  }

  private addNetworkFaults(handleRequest: (request: RecordedRequest) => unknown) {
    return async (request: RecordedRequest) => {
      const { process } = this;
      // Half of the indexes are past the end of the list, and inject nothing.
      const fault = NETWORK_FAULTS[Math.floor(this.random() * NETWORK_FAULTS.length * 2)];
      this.injectedFaults.add(fault);
      if (fault === 'droppedRequest') {
        return createNetworkFailure();
      }
      if (fault === 'serverError') {
        return createErrorResponse(503, 'service_unavailable');
      }
      if (fault === 'portal') {
        return '<html>Log in to the hotel Wi-Fi</html>';
      }
      if (fault === 'mediaExpiry') {
        this.server.photoContentsByPath.clear();
      }
      const response = await handleRequest(request);
      if (!this.survivesStep(process, 'request')) {
        return neverRespond();
      }
      return fault === 'lostResponse' ? createNetworkFailure() : response;
    };
  }

  private survivesStep(process: Process, stepName: string) {
    if (process.isAlive && this.random() < KILL_PROBABILITY) {
      process.isAlive = false;
      this.injectedFaults.add(`kill after ${stepName}`);
      stopOfflineRuntime();
    }
    return process.isAlive;
  }

  private runWrite(process: Process, stepName: string, write: () => void) {
    if (process.isAlive) {
      write();
    }
    if (!this.survivesStep(process, stepName)) {
      throw new Error('The process was killed');
    }
  }

  private async runStep<Result>(process: Process, stepName: string, run: () => Promise<Result>) {
    const result = await (process.isAlive ? run() : neverRespond());
    return this.survivesStep(process, stepName) ? result : neverRespond();
  }

  /** The process can die after any durable effect, and has no effect once it is dead. */
  private createProcessServices(process: Process): Services {
    const { database, files, photos } = this.services;
    const processDatabase: Database = Object.create(database);
    processDatabase.execute = (sql, values) =>
      this.runWrite(process, 'write', () => database.execute(sql, values));
    processDatabase.runTransaction = (task) =>
      this.runWrite(process, 'transaction', () => database.runTransaction(task));
    const processFiles: FileStorage = Object.create(files);
    processFiles.copyFile = (uri, fileName) =>
      this.runStep(process, 'copy', () => files.copyFile(uri, fileName));
    processFiles.deleteFile = (fileName) =>
      this.runStep(process, 'delete', () => files.deleteFile(fileName));
    const processPhotos = { ...photos };
    processPhotos.resizePhoto = (uri, options) =>
      this.runStep(process, 'resize', () => photos.resizePhoto(uri, options));
    return {
      ...this.services,
      database: processDatabase,
      files: processFiles,
      photos: processPhotos,
    };
  }

  private async launchIfKilled() {
    while (!this.process.isAlive) {
      this.process = { isAlive: true };
      await restartApp(this.createProcessServices(this.process));
    }
  }

  listRows() {
    return selectUploads(this.services.database, createMe().id);
  }

  async runCaptures(titles: string[]) {
    let newFramieId: string | undefined;
    for (const [index, title] of titles.entries()) {
      await this.launchIfKilled();
      // A killed process never settles these promises, or rejects them.
      if (index % FRAMIE_INTERVAL === 0) {
        enqueueTestFramie(title).catch(() => {});
        newFramieId = this.listRows().at(-1)?.framieId;
      } else {
        enqueueTestMatch(title, index % FRAMIE_INTERVAL === 1 ? newFramieId : title).catch(
          () => {},
        );
      }
      this.services.device.configure({ connectivity: this.random() < 0.3 ? 'offline' : 'wifi' });
      await jest.advanceTimersByTimeAsync(Math.floor(this.random() * 20_000));
    }
  }

  /** Faults continue. The user's only action is Retry, on a photo that used all five attempts. */
  async drainQueue() {
    this.services.device.configure({ connectivity: 'wifi' });
    for (let round = 0; round < MAX_DRAIN_ROUND_COUNT && this.listRows().length > 0; round++) {
      await this.launchIfKilled();
      const exhaustedRows = this.listRows().filter(({ attempts }) => attempts === 5);
      (async () => retryUploads(exhaustedRows.map(({ id }) => id)))().catch(() => {});
      await jest.advanceTimersByTimeAsync(60_000);
    }
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  // A killed process logs the writes that it can no longer make.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([20_260_302, 77_002_911])(
  'delivers each of 200 captures exactly once under the faults of seed %d',
  async (seed) => {
    const simulation = new Simulation(seed, await createTestContext());
    const titles = Array.from({ length: CAPTURE_COUNT }, (_, index) => `Capture ${index}`);

    await simulation.runCaptures(titles);
    await simulation.drainQueue();

    const deliveredPhotos = simulation.server.listPhotoContents();
    expect(deliveredPhotos.sort()).toEqual(titles.map(getTestPhotoUri).sort());
    expect(simulation.listRows()).toEqual([]);
    expect(simulation.prematureMatchCount).toBe(0);
    expect([...simulation.injectedFaults]).toEqual(
      expect.arrayContaining([
        ...NETWORK_FAULTS,
        ...STEP_NAMES.map((name) => `kill after ${name}`),
      ]),
    );
  },
  TEST_TIMEOUT_MS,
);
