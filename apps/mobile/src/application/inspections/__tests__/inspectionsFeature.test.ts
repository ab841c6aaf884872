import { readInspectionHistory } from '../../../db/repositories/inspections';
import { getUnsentStates } from '../../../db/repositories/outbox';
import { MAX_RETRY_DELAY_MS } from '../../../sync/backoff';
import { buildDriver } from '../../../test-utils/builders/driver';
import {
  buildDefect,
  buildDraft,
  buildInspection,
  changeItem,
  getItem,
} from '../../../test-utils/builders/inspections';
import { advanceClock } from '../../../test-utils/scenarios/device';
import { buildErrorResponse } from '../../../test-utils/servers/fakeServer';
import { serveInspections } from '../../../test-utils/servers/inspectionServer';
import { createTestApp, flushAsyncWork, type TestApp } from '../../../test-utils/testApp';

const PHOTO_ROUTE = 'POST /inspections/:id/photos';

let app: TestApp;

function listDrafts() {
  return app.runtime.inspections.draftStore.getState().drafts;
}

function getTires() {
  return getItem(listDrafts()[0]!, 'tires');
}

function pickPhotos(source: 'camera' | 'library' = 'camera') {
  const target = { draftId: listDrafts()[0]!.id, itemId: getTires().id };
  return app.runtime.inspections.pickPhotos(target, source);
}

async function submitWithPhoto() {
  await pickPhotos();
  await app.runtime.inspections.submitDraft(listDrafts()[0]!);
  await flushAsyncWork();
}

async function listInspections() {
  return (await readInspectionHistory(app.database, buildDriver().id)).inspections;
}

beforeEach(async () => {
  app = await createTestApp();
  serveInspections(app.server);
  await app.signIn();
  const draft = changeItem(buildDraft({ isSafeToOperate: true }), 'tires', {
    ok: false,
    note: 'Worn',
  });
  const id = app.runtime.inspections.startDraft({ ...draft, trailerNumbers: [] });
  await app.runtime.inspections.updateDraft(id, () => ({ ...draft, id }));
});

describe('a draft', () => {
  it('survives with its photo when the app is killed while the camera is open', async () => {
    app.fakes.imagePicker.store.setState({ outcome: 'kill' });
    void pickPhotos();
    await flushAsyncWork();

    app = await app.restart();

    expect(getTires()).toMatchObject({ note: 'Worn', photoKeys: [expect.any(String)] });
    expect(app.fakes.photoStorage.listKeys()).toEqual(getTires().photoKeys);
  });

  it('gets a pending photo that arrives when the app is opened', async () => {
    app.fakes.imagePicker.store.setState({ outcome: 'kill' });
    void pickPhotos();
    await flushAsyncWork();
    app.fakes.appLifecycle.store.setState({ isInForeground: false });

    app.fakes.appLifecycle.store.setState({ isInForeground: true });
    await flushAsyncWork();

    expect(getTires().photoKeys).toHaveLength(1);
  });

  it('keeps the photos that were chosen with an unreadable one', async () => {
    jest.spyOn(app.fakes.photoStorage, 'savePhoto').mockRejectedValueOnce(new Error('corrupt'));

    await expect(pickPhotos('library')).rejects.toThrow('corrupt');

    expect(getTires().photoKeys).toHaveLength(1);
  });

  it('is signed with the time of the duty log’s clock', async () => {
    app.runtime.logClock.setOffsetMs(60_000);

    await app.runtime.inspections.submitDraft(listDrafts()[0]!);

    const signedAt = new Date(app.fakes.clock.getNowMs() - 60_000).toISOString();
    expect(await listInspections()).toMatchObject([{ signedAt }]);
  });

  it('refers to no photo whose file could not be stored', async () => {
    jest.spyOn(app.fakes.photoStorage, 'savePhoto').mockRejectedValue(new Error('disk full'));

    await expect(pickPhotos()).rejects.toThrow('disk full');

    expect(getTires().photoKeys).toEqual([]);
  });

  it('has at most 4 photos per defect', async () => {
    for (const source of ['camera', 'library', 'library'] as const) await pickPhotos(source);

    expect(getTires().photoKeys).toHaveLength(4);
  });

  it('is hidden from another driver', async () => {
    await app.runtime.session.signOut();

    await app.signIn(buildDriver({ id: 'other-driver' }));

    expect(listDrafts()).toEqual([]);
  });

  it('keeps its photos when another driver deletes local data', async () => {
    await pickPhotos();
    await app.runtime.session.signOut();
    await app.signIn(buildDriver({ id: 'other-driver' }));

    await app.runtime.inspections.deleteLocalData('other-driver');

    expect(app.fakes.photoStorage.listKeys()).toHaveLength(1);
  });

  it('is deleted with its photos', async () => {
    await pickPhotos();

    await app.runtime.inspections.discardDraft(listDrafts()[0]!.id);
    await flushAsyncWork();

    expect(listDrafts()).toEqual([]);
    expect(app.fakes.photoStorage.listKeys()).toEqual([]);
  });

  it('is not stored again by a change during its submission', async () => {
    const draft = listDrafts()[0]!;

    await Promise.all([
      app.runtime.inspections.submitDraft(draft),
      app.runtime.inspections.updateDraft(draft.id, () => draft),
    ]);
    await flushAsyncWork();
    app = await app.restart();

    expect(listDrafts()).toEqual([]);
  });
});

describe('the upload', () => {
  it('defers a photo until its inspection is stored', async () => {
    await submitWithPhoto();

    expect(app.server.getRequests(PHOTO_ROUTE)).toEqual([]);
  });

  it('uses a timeout of 2 minutes for a photo', async () => {
    const timeoutSpy = jest.spyOn(AbortSignal, 'timeout');
    app.server.acceptBatches('POST /inspections');

    await submitWithPhoto();

    expect(timeoutSpy).toHaveBeenCalledWith(120_000);
  });

  it('retries a duty record while a photo is still uploading', async () => {
    app.server.acceptBatches('POST /inspections');
    app.server.route(PHOTO_ROUTE, () => new Promise(() => undefined));
    await submitWithPhoto();
    app.server.route('POST /duty', () => buildErrorResponse(500));
    await app.runtime.dutyLog.changeStatus({ status: 'ON' });
    await flushAsyncWork();
    const dutyRecords = app.server.acceptBatches('POST /duty');

    await advanceClock(app, MAX_RETRY_DELAY_MS);

    expect(app.server.getRequests(PHOTO_ROUTE)).toHaveLength(1);
    expect(dutyRecords).toContainEqual(expect.objectContaining({ status: 'ON' }));
  });

  it('marks a photo whose file is missing as rejected', async () => {
    app.server.acceptBatches('POST /inspections');
    jest.spyOn(app.fakes.photoStorage, 'getFile').mockReturnValue(null);

    await submitWithPhoto();

    const [photoKey] = app.fakes.photoStorage.listKeys();
    expect((await getUnsentStates(app.database)).get(photoKey!)).toBe('rejected');
  });
});

describe('the defect download', () => {
  const [firstDefect, secondDefect] = [buildDefect(), buildDefect()];

  beforeEach(async () => {
    serveInspections(app.server, { defects: [firstDefect, secondDefect] });
    await app.runtime.inspections.download();
  });

  it('continues from the stored cursor', async () => {
    await app.runtime.inspections.download();

    expect(app.server.getRequests('GET /defects').at(-1)?.url.search).toBe('?after=1');
  });

  it.each([
    [
      'a certification',
      { defects: [{ ...firstDefect, status: 'repaired' }] },
      ['repaired', 'open'],
    ],
    ['a review', { reviewedIds: [firstDefect.id] }, ['open']],
  ])('applies %s to the stored defects', async (_description, changes, expectedStatuses) => {
    const page = { defects: [], reviewedIds: [], lastSequence: 2, hasMore: false, ...changes };
    app.server.route('GET /defects', () => page);

    await app.runtime.inspections.download();

    const { unreviewedDefects } = await readInspectionHistory(app.database, buildDriver().id);
    expect(unreviewedDefects.map(({ status }) => status)).toEqual(expectedStatuses);
  });
});

describe('the history', () => {
  it('is restored from every page', async () => {
    app.server.route('GET /inspections', ({ url }) => {
      const lastSequence = Number(url.searchParams.get('after')) + 1;
      return { inspections: [buildInspection()], lastSequence, hasMore: lastSequence < 4 };
    });

    await app.runtime.inspections.download();

    expect(await listInspections()).toHaveLength(3);
  });

  it('keeps only the unsent inspection and its photo when local data is deleted', async () => {
    serveInspections(app.server, { inspections: [buildInspection()] });
    await app.runtime.inspections.download();
    await submitWithPhoto();

    await app.runtime.inspections.deleteLocalData(buildDriver().id);

    expect(await listInspections()).toMatchObject([{ state: null }]);
    expect(app.fakes.photoStorage.listKeys()).toHaveLength(1);
  });

  it.each([
    ['synced', 0],
    ['submitted', 1],
  ] as const)('keeps an old inspection with state %s %i times', async (state, expectedCount) => {
    const inspections = [buildInspection({ state, signedAt: '2020-01-01T00:00:00Z' })];
    serveInspections(app.server, { inspections });
    await app.runtime.inspections.download();
    serveInspections(app.server);

    app = await app.restart();

    expect(await listInspections()).toHaveLength(expectedCount);
  });
});
