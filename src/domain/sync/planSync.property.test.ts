import * as fc from 'fast-check';

import type { SyncState } from '../records/syncState';
import { planSync, type CloudScan, type LocalSession, type SyncDecision } from './planSync';
import { getDirectoriesToIdentify } from './scanIndex';

const SESSION_IDS = ['a', 'b', 'c', 'd'];
const FILE_PATHS = ['image.hdr', 'frames/1.dng'];

interface ModelFile {
  sessionId: string;
  revision: string;
  isUploaded: boolean;
}

/** A phone and its drives. `userTookRevisions` records which complete copies the user removed knowingly. */
function createModel() {
  return {
    sessions: new Map<string, LocalSession>(SESSION_IDS.map((id) => [id, createSession(id, 0)])),
    states: new Map<string, SyncState>(),
    drives: { first: new Map<string, ModelFile>(), second: new Map<string, ModelFile>() },
    account: 'first' as 'first' | 'second' | null,
    isEnabled: true,
    isOffline: false,
    hasRoot: true,
    userTookRevisions: new Set<string>(),
    userDeletedIds: new Set<string>(),
    violations: [] as string[],
    removalCount: 0,
    clock: 0,
  };
}
type Model = ReturnType<typeof createModel>;

function createSession(id: string, version: number): LocalSession {
  return { id, revision: `${id}@${version}`, filePaths: FILE_PATHS, directoryName: `${id} ${version % 2}` };
}

function getDrive(model: Model) {
  return model.drives[model.account ?? 'first'];
}

function listFilesOf(model: Model, id: string) {
  return [...getDrive(model)].filter(([path, file]) => file.sessionId === id && !path.startsWith('.Trash'));
}

function moveFiles(model: Model, id: string, directory: string) {
  for (const [path, file] of listFilesOf(model, id)) {
    getDrive(model).delete(path);
    getDrive(model).set(path.replace(/^.*?(?=\/(frames|image|session))/, directory), file);
  }
}

function readScan(model: Model, isComplete: boolean, isEvicted: boolean): CloudScan {
  const drive = getDrive(model);
  const files = [...drive]
    .filter((_, index) => isComplete || index % 4 === 0)
    .map(([path, file]) => ({
      path,
      uploadState: file.isUploaded ? ('uploaded' as const) : ('uploading' as const),
    }));
  const listing = { accountId: model.account!, hasRoot: model.hasRoot || drive.size > 0, isComplete, files };
  const directories = getDirectoriesToIdentify(listing, [...model.states.values()]);
  const entries = directories.map((path) => [path, drive.get(`${path}/session.json`)!.sessionId] as const);
  return { listing, sessionIdsByDirectory: isEvicted && entries.length > 0 ? null : new Map(entries) };
}

function executeDecision(model: Model, decision: SyncDecision) {
  const { id } = decision.state;
  const session = model.sessions.get(id);
  if (decision.kind === 'removeFromPhone') {
    if (!model.userTookRevisions.has(session!.revision))
      model.violations.push(`removed the only copy of ${id}`);
    model.removalCount += 1;
    model.sessions.delete(id);
    model.states.delete(id);
  } else if (decision.kind === 'deleteCloudCopy') {
    for (const path of decision.state.filePaths.map(
      (filePath) => `${decision.state.directory}/${filePath}`,
    )) {
      const owner = getDrive(model).get(path)?.sessionId;
      if (owner && !model.userDeletedIds.has(owner)) model.violations.push(`deleted ${path}`);
      getDrive(model).delete(path);
    }
    model.states.delete(id);
  } else if (decision.kind === 'upload') {
    const directory = decision.newDirectory ?? decision.state.directory;
    if (decision.newDirectory) moveFiles(model, id, directory);
    for (const path of [...decision.filePaths, 'session.json']) {
      getDrive(model).set(`${directory}/${path}`, {
        sessionId: id,
        revision: session!.revision,
        isUploaded: false,
      });
    }
    model.states.set(id, { ...decision.state, directory, revision: session!.revision });
  }
}

/** `decisionLimit` models an app that is killed during the pass. */
function runScan(model: Model, { isComplete = true, isEvicted = false, decisionLimit = Infinity } = {}) {
  if (!model.isOffline) getDrive(model).forEach((file) => (file.isUploaded = true));
  model.clock += 1;
  const { hasAccountChanged, decisions } = planSync({
    sessions: [...model.sessions.values()],
    states: [...model.states.values()],
    scan: model.isEnabled && model.account ? readScan(model, isComplete, isEvicted) : null,
    approvedRemovalIds: SESSION_IDS,
    nowMs: model.clock * 3_600_000,
  });
  if (hasAccountChanged) model.isEnabled = false;
  decisions.forEach(({ state }) => model.states.set(state.id, state));
  decisions.slice(0, decisionLimit).forEach((decision) => executeDecision(model, decision));
  if (isComplete && model.isEnabled && model.account) model.hasRoot = true;
}

function enableSync(model: Model) {
  model.isEnabled = true;
  model.states.forEach((state) => state.accountId !== model.account && model.states.delete(state.id));
}

const EVENTS: Record<string, (model: Model, id: string) => void> = {
  scan: (model) => runScan(model),
  scanPartially: (model) => model.hasRoot && runScan(model, { isComplete: false }),
  scanEvicted: (model) => runScan(model, { isEvicted: true }),
  scanUntilKilled: (model) => runScan(model, { decisionLimit: 1 }),
  toggleNetwork: (model) => (model.isOffline = !model.isOffline),
  toggleSync(model) {
    if (model.isEnabled) model.isEnabled = false;
    else enableSync(model);
    runScan(model);
  },
  signOutAndLoseReplica(model) {
    const { account } = model;
    getDrive(model).clear();
    model.account = null;
    runScan(model);
    model.account = account;
  },
  switchAccount: (model) => (model.account = model.account === 'first' ? 'second' : 'first'),
  removeRoot(model) {
    getDrive(model).clear();
    model.hasRoot = false;
    runScan(model);
  },
  renameDirectory: (model, id) => moveFiles(model, id, `Project/${id} renamed`),
  removeOneFile: (model, id) => {
    const files = listFilesOf(model, id);
    if (files.length > FILE_PATHS.length) getDrive(model).delete(files[0]![0]);
    if (files.length > FILE_PATHS.length) runScan(model);
  },
  takeDirectory(model, id) {
    const files = listFilesOf(model, id);
    const sessionFiles = files.filter(([path]) => path.endsWith('session.json'));
    if (files.length > FILE_PATHS.length && files.every(([, file]) => file.isUploaded)) {
      sessionFiles.forEach(([, file]) => model.userTookRevisions.add(file.revision));
    }
    moveFiles(model, id, `.Trash/${id}`);
  },
  editSession(model, id) {
    model.clock += 1;
    if (model.sessions.has(id)) model.sessions.set(id, createSession(id, model.clock));
  },
  deleteSession(model, id) {
    const state = model.states.get(id);
    model.sessions.delete(id);
    if (!state || !model.isEnabled) return;
    model.userDeletedIds.add(id);
    model.states.set(id, { ...state, isDeletionRequested: true, isConfirmed: false });
  },
  restoreSession(model, id) {
    if (model.sessions.has(id)) return;
    model.clock += 1;
    model.userDeletedIds.delete(id);
    model.sessions.set(id, createSession(id, model.clock));
  },
};

const eventNames = fc.oneof(
  fc.constant('scan'),
  fc.constantFrom(...Object.keys(EVENTS)),
  fc.constantFrom(...Object.keys(EVENTS)),
);
const eventSequences = fc.array(fc.tuple(eventNames, fc.constantFrom(...SESSION_IDS)), {
  maxLength: 60,
  size: 'max',
});
const OPTIONS = { seed: 1, numRuns: 1000 };

function runEvents(events: [string, string][]) {
  const model = createModel();
  events.forEach(([name, id]) => EVENTS[name]!(model, id));
  return model;
}

describe('planSync over random event sequences', () => {
  it('never destroys the only copy of a session', async () => {
    await fc.assert(
      fc.property(eventSequences, (events) => {
        expect(runEvents(events).violations).toEqual([]);
      }),
      OPTIONS,
    );
  });

  it('confirms every remaining session once the drive works', async () => {
    await fc.assert(
      fc.property(eventSequences, (events) => {
        const model = runEvents(events);
        model.isOffline = false;
        enableSync(model);
        runScan(model);
        runScan(model);
        expect([...model.sessions.keys()].filter((id) => !model.states.get(id)?.isConfirmed)).toEqual([]);
      }),
      OPTIONS,
    );
  });

  it('is exercised by sequences that do remove sessions', async () => {
    const models = (await fc.sample(eventSequences, OPTIONS)).map(runEvents);
    expect(models.filter((model) => model.removalCount > 0).length).toBeGreaterThan(100);
  });
});
