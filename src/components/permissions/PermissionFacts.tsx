import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExplainedPermissionKind } from './explainedPermissions';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

type Props = { kind: ExplainedPermissionKind };

/** What Lapwing does with a permission, and what it never does. */
export default function PermissionFacts({ kind }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon="checkmark"
        tone="safe"
        title={t(`onboarding.permissions.${kind}.does.title`)}
        subtitle={t(`onboarding.permissions.${kind}.does.detail`)}
      />
      <ListRow
        icon="close"
        title={t(`onboarding.permissions.${kind}.never.title`)}
        subtitle={t(`onboarding.permissions.${kind}.never.detail`)}
      />
    </ListGroup>
  );
}
