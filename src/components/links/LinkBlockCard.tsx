import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import LinkThreatCard from './LinkThreatCard';
import { getWatchedAppLabel } from '../../services/links/watchedApps';
import type { LinkBlock } from '../../store/links/linksSlice';

type Props = { block: LinkBlock };

export default function LinkBlockCard({
  block: { threat, origin, packageName },
}: Props): ReactElement {
  const { t } = useTranslation();
  const appLabel = getWatchedAppLabel(packageName);
  return (
    <LinkThreatCard threat={threat} label={t(`links.warning.source.${origin}`, { appLabel })} />
  );
}
