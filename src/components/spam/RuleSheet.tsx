import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import {
  RULE_CHANNELS,
  RULE_KINDS,
  type RuleInput,
  type RuleRefusal,
  type SpamRule,
} from '../../services/spam/spamRules';
import { saveRule } from '../../store/spam/ruleThunks';
import { ruleDeleted } from '../../store/spam/spamSlice';
import AppText from '../AppText';
import Button from '../Button';
import ChipGroup from '../ChipGroup';
import ConfirmDialog from '../ConfirmDialog';
import FormSheet from '../FormSheet';
import SheetTextField from '../SheetTextField';

type Props = {
  /** The rule to edit. Without it, the sheet adds one. */
  rule?: SpamRule;
  onClose: () => void;
};

const NEW_RULE: RuleInput = { kind: 'keyword', value: '', channel: 'both' };

export default function RuleSheet({ rule, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const initialInput: RuleInput = rule ?? NEW_RULE;
  const [input, setInput] = useState(initialInput);
  const [refusal, setRefusal] = useState<RuleRefusal | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);

  function updateInput(change: Partial<RuleInput>): void {
    setInput({ ...input, ...change });
    setRefusal(null);
  }

  function submitRule(): void {
    const result = dispatch(saveRule(input, rule?.id));
    if (result === null) {
      onClose();
    } else {
      setRefusal(result);
    }
  }

  if (rule && isDeleting) {
    return (
      <ConfirmDialog
        isVisible
        icon="trash-outline"
        tone="dangerous"
        title={t('spam.rules.deleteTitle')}
        message={t('spam.rules.deleteMessage', { value: rule.value })}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          dispatch(ruleDeleted(rule.id));
          onClose();
        }}
        onCancel={() => setIsDeleting(false)}
      />
    );
  }
  return (
    <FormSheet
      title={t(rule ? 'spam.rules.edit' : 'spam.rules.add')}
      hasChanges={input.value !== initialInput.value}
      onSave={submitRule}
      onClose={onClose}
      footer={
        rule && (
          <Button
            variant="text"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    >
      <ChipGroup
        isStretched
        label={t('spam.rules.kindLabel')}
        options={RULE_KINDS.map((value) => ({
          value,
          label: t(`spam.rules.kinds.${value}.option`),
        }))}
        value={input.kind}
        onChange={(kind) => updateInput({ kind })}
      />
      <SheetTextField
        label={t(`spam.rules.kinds.${input.kind}.field`)}
        hint={t(`spam.rules.kinds.${input.kind}.hint`)}
        error={refusal && t(`spam.rules.refusals.${refusal}`)}
        initialText={input.value}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(value) => updateInput({ value })}
        onSubmitEditing={submitRule}
      />
      <AppText variant="action">{t('spam.rules.channelLabel')}</AppText>
      <ChipGroup
        isStretched
        label={t('spam.rules.channelLabel')}
        options={RULE_CHANNELS.map((value) => ({
          value,
          label: t(`spam.rules.channels.${value}.option`),
        }))}
        value={input.channel}
        onChange={(channel) => updateInput({ channel })}
      />
    </FormSheet>
  );
}
