import { setUpRequestLog } from '../../__tests__/support/requests';
import { backend, createSignedInStore } from '../../__tests__/support/store';
import { api } from '../api';
import { commandReceived, selectCommandSheet } from '../commandsSlice';
import { startCommand } from '../startCommand';

const { countRequests } = setUpRequestLog();

let store;
let run;

beforeEach(async () => {
  const { owner, car } = await backend.pairCar();
  ({ store } = await createSignedInStore(owner, car));
  run = { id: crypto.randomUUID(), carId: car.id, type: 'unlock' };
});

describe('startCommand', () => {
  it('sends one request for a double tap', async () => {
    await Promise.all([
      store.dispatch(startCommand(run)),
      store.dispatch(startCommand({ ...run, id: crypto.randomUUID() })),
    ]);

    expect(countRequests('/commands')).toBe(1);
  });

  it('keeps the state of an event that arrives before the response', async () => {
    const request = store.dispatch(startCommand(run));

    store.dispatch(commandReceived({ ...run, state: 'done' }));
    await request;

    expect(selectCommandSheet(store.getState()).run.command.state).toBe('done');
  });

  it('repeats an unanswered request with the same id', async () => {
    store.dispatch(api.internalActions.onOffline());
    await store.dispatch(startCommand(run));
    store.dispatch(api.internalActions.onOnline());

    await store.dispatch(startCommand(run));

    expect(selectCommandSheet(store.getState()).run.command.id).toBe(run.id);
  });

  it('stops tracking the commands that have ended', async () => {
    await store.dispatch(startCommand(run));
    store.dispatch(commandReceived({ ...run, state: 'done' }));
    const nextId = crypto.randomUUID();

    await store.dispatch(startCommand({ ...run, id: nextId }));

    expect(Object.keys(store.getState().commands.runsById)).toEqual([nextId]);
  });
});
