import { loadPassphrase } from './passphraseThunks';
import { selectContactFailures, selectTrustedContacts } from './smsSelectors';
import { commandAccepted, commandRejected } from './smsSlice';
import type { FailedSms, IncomingSms } from '../../ports/smsGateway';
import { isSamePassphrase } from '../../services/sms/passphrase';
import { formatPhoneNumber } from '../../services/sms/phoneNumber';
import { addFailure, getSenderLockoutMs } from '../../services/sms/senderLockout';
import { formatSmsReply, parseSmsCommand, type SmsCommand } from '../../services/sms/smsCommand';
import { findContactByNumber, type TrustedContact } from '../../services/sms/trustedContact';
import { selectHasActiveAlarm } from '../alarms/alarmSelectors';
import { stopAlarms, triggerAlarm } from '../alarms/alarmThunks';
import { logEvent } from '../events/eventThunks';
import { appLocked } from '../session/sessionSlice';
import type { AppThunk } from '../types';

/** Resolves to whether `command` took full effect. */
function executeCommand(command: SmsCommand): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { ports: { deviceAdmin } }) => {
    switch (command) {
      case 'ALARM':
        dispatch(triggerAlarm('remote'));
        return true;
      case 'LOCK':
        dispatch(appLocked());
        return deviceAdmin !== null && deviceAdmin.lockScreen().catch(() => false);
      case 'STOP':
        // Any other alarm needs the credential.
        dispatch(stopAlarms(['remote', 'clap']));
        return !selectHasActiveAlarm(getState());
    }
  };
}

function recordWrongPassphrase({ id, label }: TrustedContact, command: SmsCommand): AppThunk {
  return (dispatch, getState, { ports: { clock } }) => {
    const failures = addFailure(selectContactFailures(getState(), id), clock);
    dispatch(commandRejected({ contactId: id, failures }));
    dispatch(
      logEvent('remoteCmd', { kind: 'smsPassphraseRejected', contactLabel: label, command }),
    );
    if (getSenderLockoutMs(failures, clock) > 0) {
      dispatch(logEvent('remoteCmd', { kind: 'smsSenderLockedOut', contactLabel: label }));
    }
  };
}

/** Dispatches nothing unless `message` is a command from a contact that is not locked out. */
export function handleIncomingSms(message: IncomingSms): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports: { clock, smsGateway } }) => {
    const request = parseSmsCommand(message.body);
    if (request === null) {
      return;
    }
    const contacts = selectTrustedContacts(getState());
    const contact = findContactByNumber(contacts, message.sender, message.regionCode);
    if (!contact || getSenderLockoutMs(selectContactFailures(getState(), contact.id), clock) > 0) {
      return;
    }

    const { command } = request;
    const eventFields = { contactLabel: contact.label, command };
    const passphrase = await dispatch(loadPassphrase());
    if (passphrase === null) {
      dispatch(logEvent('remoteCmd', { kind: 'smsCommandUnverified', ...eventFields }));
      return;
    }
    if (!isSamePassphrase(request.passphrase, passphrase)) {
      dispatch(recordWrongPassphrase(contact, command));
      return;
    }

    const isExecuted = await dispatch(executeCommand(command));
    const kind = isExecuted ? 'smsCommandExecuted' : 'smsCommandUnavailable';
    dispatch(commandAccepted({ contactId: contact.id, acceptedAtMs: clock.getWallTimeMs() }));
    dispatch(logEvent('remoteCmd', { kind, ...eventFields }));
    smsGateway?.sendMessage({
      phoneE164: contact.phoneE164,
      body: formatSmsReply(command, isExecuted),
      subscriptionId: message.subscriptionId,
    });
  };
}

export function logFailedReply({ phoneE164, body }: FailedSms): AppThunk {
  return (dispatch, getState) => {
    const contact = findContactByNumber(selectTrustedContacts(getState()), phoneE164, null);
    const contactLabel = contact?.label ?? formatPhoneNumber(phoneE164);
    dispatch(logEvent('remoteCmd', { kind: 'smsReplyFailed', contactLabel, reply: body }));
  };
}
