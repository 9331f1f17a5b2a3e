import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import RuleSheet from './RuleSheet';
import { RULE_ICONS } from './spamAppearance';
import { useAppSelector } from '../../hooks/useAppStore';
import { RULE_KINDS, type SpamRule } from '../../services/spam/spamRules';
import { selectSpamRules } from '../../store/spam/spamSlice';
import EmptyState from '../EmptyState';
import FloatingButton from '../FloatingButton';
import GroupedList from '../GroupedList';
import ListRow from '../ListRow';

type Props = { header: ReactNode };

export default function RuleList({ header }: Props): ReactElement {
  const { t } = useTranslation();
  const rules = useAppSelector(selectSpamRules);
  const [isAdding, setIsAdding] = useState(false);
  const [editedRule, setEditedRule] = useState<SpamRule | null>(null);
  const sections = RULE_KINDS.map((kind) => ({
    label: t(`spam.rules.kinds.${kind}.section`),
    items: rules.filter((rule) => rule.kind === kind),
  }));

  return (
    <>
      <GroupedList
        hasFloatingButton={rules.length > 0}
        header={header}
        sections={sections}
        getItemKey={(rule) => rule.id}
        renderItem={(rule) => (
          <ListRow
            icon={RULE_ICONS[rule.kind]}
            title={rule.value}
            subtitle={t(`spam.rules.channels.${rule.channel}.summary`)}
            onPress={() => setEditedRule(rule)}
          />
        )}
        emptyState={
          <EmptyState
            icon="funnel-outline"
            title={t('spam.rules.emptyTitle')}
            message={t('spam.rules.emptyMessage')}
            actionIcon="add"
            actionLabel={t('spam.rules.add')}
            onAction={() => setIsAdding(true)}
          />
        }
      />
      {rules.length > 0 && (
        <FloatingButton icon="add" label={t('spam.rules.add')} onPress={() => setIsAdding(true)} />
      )}
      {isAdding && <RuleSheet onClose={() => setIsAdding(false)} />}
      {editedRule && <RuleSheet rule={editedRule} onClose={() => setEditedRule(null)} />}
    </>
  );
}
