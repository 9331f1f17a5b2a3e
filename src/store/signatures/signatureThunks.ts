import type { Ports } from '../../ports';
import type { SignatureList } from '../../ports/signatures';
import {
  createSignatureRepository,
  type SignatureRepository,
  type UpdateOutcome,
} from '../../services/signatures/signatureRepository';
import type { AppThunk } from '../types';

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
  return async (_dispatch, _getState, { ports }) => {
    try {
      const update = await ports.signatureSource.getLatestList();
      return update === null ? 'unavailable' : await getRepository(ports).applyUpdate(update);
    } catch {
      return 'unavailable';
    }
  };
}
