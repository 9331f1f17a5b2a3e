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
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ChipGroup from '../ChipGroup';
import ConfirmDialog from '../ConfirmDialog';
import TextField from '../TextField';

type Props = {
  /** While hidden, the sheet keeps what was typed. */
  isVisible: boolean;
  /** The rule to edit. Without it, the sheet adds one. */
  rule?: SpamRule;
  onClose: () => void;
};

const NEW_RULE: RuleInput = { kind: 'keyword', value: '', channel: 'both' };

export default function RuleSheet({ isVisible, rule, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [input, setInput] = useState<RuleInput>(rule ?? NEW_RULE);
  const [refusal, setRefusal] = useState<RuleRefusal | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);

  function updateInput(change: Partial<RuleInput>): void {
    setInput({ ...input, ...change });
    setRefusal(null);
  }

  function resetAndClose(): void {
    updateInput(NEW_RULE);
    onClose();
  }

  function submitRule(): void {
    const result = dispatch(saveRule(input, rule?.id));
    if (result === null) {
      resetAndClose();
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
    <BottomSheet
      isVisible={isVisible}
      title={t(rule ? 'spam.rules.edit' : 'spam.rules.add')}
      onDismiss={onClose}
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
      <TextField
        label={t(`spam.rules.kinds.${input.kind}.field`)}
        hint={t(`spam.rules.kinds.${input.kind}.hint`)}
        error={refusal && t(`spam.rules.refusals.${refusal}`)}
        value={input.value}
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
      <ButtonRow>
        {rule ? (
          <Button
            variant="secondary"
            label={t('common.delete')}
            onPress={() => setIsDeleting(true)}
          />
        ) : (
          <Button variant="secondary" label={t('common.cancel')} onPress={resetAndClose} />
        )}
        <Button label={t('common.save')} onPress={submitRule} />
      </ButtonRow>
    </BottomSheet>
  );
}
