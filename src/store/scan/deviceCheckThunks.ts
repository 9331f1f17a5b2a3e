import { selectIsRooted } from './scanSelectors';
import { rootChecked, selectScanRecord, wifiChecked } from './scanSlice';
import { assessSystemState, ROOT_QUERY } from '../../services/scan/rootCheck';
import { assessConnection, type WifiResult } from '../../services/scan/wifiCheck';
import { logEvent } from '../events/eventThunks';
import type { AppThunk } from '../types';

/** Resolves to true, since the check has no partial outcome. */
export function checkRoot(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { ports }) => {
    const systemState = await ports.systemInspector.readSystemState(ROOT_QUERY);
    const wasRooted = selectIsRooted(getState());
    dispatch(rootChecked(assessSystemState(systemState)));
    if (selectIsRooted(getState()) && !wasRooted) {
      dispatch(logEvent('root', { kind: 'rootDetected' }));
    }
    return true;
  };
}

function hasNewWifiThreat(
  previous: WifiResult | null,
  { ssid, issues: [issue] }: WifiResult,
): boolean {
  const isAlreadyLogged = previous?.ssid === ssid && previous.issues[0] === issue;
  return (issue === 'possibleSpoof' || issue === 'insecure') && !isAlreadyLogged;
}

/** Resolves to false when the network's encryption could not be read. */
export function checkWifi(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { ports }) => {
    const connection = await ports.wifiInspector.getConnection();
    const { wifi: previous, knownNetworks } = selectScanRecord(getState());
    const result = connection && assessConnection(connection, knownNetworks);
    dispatch(wifiChecked(result));
    if (result && hasNewWifiThreat(previous, result)) {
      const isPossibleSpoof = result.issues.includes('possibleSpoof');
      dispatch(
        logEvent('wifi', { kind: 'unsafeWifiDetected', ssid: result.ssid, isPossibleSpoof }),
      );
    }
    return result?.security !== 'unknown';
  };
}
