import { removeInvisibleCharacters } from './typedText';

export const SMS_COMMANDS = ['ALARM', 'LOCK', 'STOP'] as const;

export type SmsCommand = (typeof SMS_COMMANDS)[number];

export interface ParsedSmsCommand {
  passphrase: string;
  command: SmsCommand;
}

const COMMAND_PREFIX = 'SEC';

/**
 * Three words, optionally in quotation marks, and optionally ended by an exclamation mark, an
 * ellipsis or a Latin, ideographic, full-width, Devanagari or Urdu full stop.
 */
const COMMAND_PATTERN =
  /^["'“‘„«]?(\p{L}+)\s+(\S+)\s+(\p{L}+)[\s"'“”’»!.…\u3002\uff0e\u0964\u06d4]*$/u;

function isKeyword(word: string | undefined, keyword: string): boolean {
  return word?.normalize('NFKC').toUpperCase() === keyword;
}

/** Parses `SEC <passphrase> ALARM|LOCK|STOP`. A text that only mentions a command yields null. */
export function parseSmsCommand(body: string): ParsedSmsCommand | null {
  const [, prefix, passphrase, keyword] =
    COMMAND_PATTERN.exec(removeInvisibleCharacters(body).trim()) ?? [];
  const command = SMS_COMMANDS.find((candidate) => isKeyword(keyword, candidate));
  if (!isKeyword(prefix, COMMAND_PREFIX) || passphrase === undefined || command === undefined) {
    return null;
  }
  return { passphrase, command };
}

export function formatSmsCommand({ passphrase, command }: ParsedSmsCommand): string {
  return `${COMMAND_PREFIX} ${passphrase} ${command}`;
}

/** Replies belong to the protocol, like the keywords, so they are not translated. */
export function formatSmsReply(command: SmsCommand, isExecuted: boolean): string {
  return isExecuted ? `OK ${command}` : `${command} unavailable`;
}
