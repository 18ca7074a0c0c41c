import { ok } from 'neverthrow';

import { createPlanStore } from './plan-store';

function createSubject() {
  const requests = [];
  const store = createPlanStore(
    (_request, signal) =>
      new Promise((resolve) => requests.push({ signal, resolve }))
  );
  return { store, requests };
}

it('cancels the request that a new search supersedes', () => {
  const { store, requests } = createSubject();

  void store.searchPlanner({ timeMs: 1 });
  void store.searchPlanner({ timeMs: 2 });

  expect(requests.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it('ignores a response that arrives after the form has changed', async () => {
  const { store, requests } = createSubject();
  const search = store.searchPlanner({ timeMs: 1 });

  store.updateForm({ from: 'HUBBRX' });
  requests[0].resolve(ok([]));
  await search;

  expect(store.getState().search).toEqual({ status: 'idle' });
});
