import type * as SpamServices from '../../services/spam';
import type { Assessment } from '../../services/spam/scamAssessment';
import { loadUrlChecker } from '../links/linkThunks';
import type { AppThunk } from '../types';

/** Judges the wording and the links of `text` on any platform. It stores and logs nothing. */
export function assessText(text: string): AppThunk<Promise<Assessment>> {
  return async (dispatch) => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Keeps the suffix list out of start-up.
    const { assessMessage, findLinks } = require('../../services/spam') as typeof SpamServices;
    const links = findLinks(text);
    if (links.length === 0) {
      return assessMessage(text, []);
    }
    const urlChecker = await dispatch(loadUrlChecker());
    return assessMessage(
      text,
      links.flatMap((link) => urlChecker.findThreat(link) ?? []),
    );
  };
}
