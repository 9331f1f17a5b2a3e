import { createAction } from '@reduxjs/toolkit';

import type { Ports } from '../../ports';
import type { SignatureList } from '../../ports/signatures';
import {
  createSignatureRepository,
  type SignatureRepository,
  type UpdateOutcome,
} from '../../services/signatures/signatureRepository';
import type { AppThunk } from '../types';

export const signatureListUpdated = createAction('signatures/signatureListUpdated');

// The list has about 10 MB, so it stays outside the Redux state.
const repositories = new WeakMap<Ports, SignatureRepository>();

function getRepository(ports: Ports): SignatureRepository {
  const repository = repositories.get(ports) ?? createSignatureRepository(ports);
  repositories.set(ports, repository);
  return repository;
}

/** Resolves to the same object until an update replaces it, so callers can cache by identity. */
export function loadSignatureList(): AppThunk<Promise<SignatureList>> {
  return (_dispatch, _getState, { ports }) => getRepository(ports).getList();
}

/** `unavailable`: the source has no list, it failed, or the list could not be stored. */
export function updateSignatureList(): AppThunk<Promise<UpdateOutcome | 'unavailable'>> {
  return async (dispatch, _getState, { ports }) => {
    try {
      const update = await ports.signatureSource.getLatestList();
      const outcome = update ? await getRepository(ports).applyUpdate(update) : 'unavailable';
      if (outcome === 'updated') {
        dispatch(signatureListUpdated());
      }
      return outcome;
    } catch {
      return 'unavailable';
    }
  };
}
