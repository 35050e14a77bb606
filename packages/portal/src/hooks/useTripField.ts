import type { Trip } from '@fobless/shared';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripField } from '../helpers/drafts';
import { getFieldErrorText } from '../i18n/errorTexts';
import {
  draftChanged,
  draftCommitted,
  draftDiscarded,
  findDraft,
} from '../store/draftsSlice';
import { usePortalDispatch, usePortalSelector } from './usePortalStore';

interface TripFieldControls {
  /** The draft if there is one, else what the server has. */
  value: string;
  errorText?: string;
  /** True while typed text is not committed yet. */
  isEditing: boolean;
  /** Keeps `value` until `commitEdit`. */
  editValue: (value: string) => void;
  commitEdit: () => void;
  discardEdit: () => void;
  saveValue: (value: string) => void;
}

export function useTripField(trip: Trip, field: TripField): TripFieldControls {
  const { t } = useTranslation();
  const dispatch = usePortalDispatch();
  const tripId = trip.id;
  const id = { tripId, field };
  const draft = usePortalSelector(state => findDraft(state.drafts, id));
  const isEditing = draft?.state === 'editing';
  const fieldErrorCode = draft?.error?.fields?.[field];
  const failureText = fieldErrorCode
    ? getFieldErrorText(t, fieldErrorCode)
    : t('logbook.saving.notSaved');

  // A field that is removed while it has the focus gets no blur event.
  useEffect(() => {
    if (isEditing) {
      return () => void dispatch(draftCommitted({ tripId, field }));
    }
  }, [dispatch, isEditing, tripId, field]);

  return {
    value: draft?.value ?? trip[field] ?? '',
    errorText: draft?.error && failureText,
    isEditing,
    editValue: value =>
      dispatch(draftChanged({ ...id, value, state: 'editing' })),
    commitEdit: () => dispatch(draftCommitted(id)),
    discardEdit: () => dispatch(draftDiscarded(id)),
    saveValue: value =>
      dispatch(draftChanged({ ...id, value, state: 'queued' })),
  };
}
