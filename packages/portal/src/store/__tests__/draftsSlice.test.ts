import { describe, expect, it } from 'vitest';
import {
  draftChanged,
  draftSettled,
  draftsSlice,
  failedDraftsDiscarded,
} from '../draftsSlice';

const sentDraft = {
  tripId: 'trip-1',
  field: 'note',
  value: 'Client',
  state: 'queued',
};

function listDraftsAfter(...actions) {
  return [draftChanged(sentDraft), ...actions].reduce(
    draftsSlice.reducer,
    undefined
  ).items;
}

describe('drafts', () => {
  it('drops a draft once it is saved', () => {
    expect(listDraftsAfter(draftSettled({ sentDraft }))).toEqual([]);
  });

  it('keeps text that was typed while an earlier value was being saved', () => {
    const drafts = listDraftsAfter(
      draftChanged({ ...sentDraft, value: 'Client visit', state: 'editing' }),
      draftSettled({ sentDraft })
    );

    expect(drafts).toMatchObject([{ value: 'Client visit', state: 'editing' }]);
  });

  it('discards only the drafts that failed', () => {
    const drafts = listDraftsAfter(
      draftSettled({ sentDraft, error: { code: 'network' } }),
      draftChanged({ ...sentDraft, field: 'origin' }),
      failedDraftsDiscarded()
    );

    expect(drafts).toMatchObject([{ field: 'origin' }]);
  });
});
