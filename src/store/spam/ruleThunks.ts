import { rulesChanged, selectSpamRules } from './spamSlice';
import {
  findMatchingRule,
  insertRule,
  type IncomingMessage,
  type RuleInput,
  type RuleRefusal,
  type SpamRule,
} from '../../services/spam/spamRules';
import type { AppThunk } from '../types';

/** Adds a rule, or replaces the one with `ruleId`. Returns null on success. */
export function saveRule(input: RuleInput, ruleId?: string): AppThunk<RuleRefusal | null> {
  return (dispatch, getState, { ports }) => {
    const result = insertRule(
      selectSpamRules(getState()).filter(({ id }) => id !== ruleId),
      { ...input, value: input.value.trim(), id: ruleId ?? ports.cryptography.createUuid() },
      ports.smsGateway?.getRegionCode() ?? null,
    );
    if (typeof result === 'string') {
      return result;
    }
    dispatch(rulesChanged(result));
    return null;
  };
}

/** `regionCode` is that of the receiving SIM; without it, the default SIM's applies. */
export function matchRule(
  message: IncomingMessage,
  regionCode?: string | null,
): AppThunk<SpamRule | undefined> {
  return (_dispatch, getState, { ports }) =>
    findMatchingRule(
      selectSpamRules(getState()),
      message,
      regionCode ?? ports.smsGateway?.getRegionCode() ?? null,
    );
}
