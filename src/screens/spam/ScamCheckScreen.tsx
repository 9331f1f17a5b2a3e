import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionLabel from '../../components/SectionLabel';
import ScamCheckResult from '../../components/spam/ScamCheckResult';
import WarningSignList from '../../components/spam/WarningSignList';
import TextField from '../../components/TextField';
import { useAppDispatch } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import { MAX_CLASSIFIED_LENGTH } from '../../services/spam/messageLimits';
import type { Assessment } from '../../services/spam/scamAssessment';
import type { WarningSign } from '../../services/spam/warningSigns';
import { assessText } from '../../store/spam/assessmentThunks';
import { logError } from '../../utils/logError';

type CheckError = 'blank' | 'tooLong' | 'emptyClipboard' | 'failed';

const COMMON_SIGNS: WarningSign[] = ['urgency', 'codeRequest', 'deliveryProblem'];

export default function ScamCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { clipboard } = usePorts();
  const [text, setText] = useState('');
  const [error, setError] = useState<CheckError | null>(null);
  const [isChecking, setIsChecking] = useState(false);
  const [result, setResult] = useState<{ text: string; assessment: Assessment } | null>(null);

  function replaceText(newText: string): void {
    setText(newText);
    setError(null);
    setResult(null);
  }

  async function pasteText(): Promise<void> {
    const pastedText = await clipboard.readText().catch(() => '');
    if (pastedText.trim() === '') {
      setError('emptyClipboard');
    } else {
      replaceText(pastedText);
    }
  }

  async function checkText(): Promise<void> {
    const { length } = text.trim();
    if (length === 0 || length > MAX_CLASSIFIED_LENGTH) {
      setError(length === 0 ? 'blank' : 'tooLong');
      return;
    }
    setIsChecking(true);
    try {
      setResult({ text, assessment: await dispatch(assessText(text)) });
    } catch (failure) {
      logError(failure);
      setError('failed');
    }
    setIsChecking(false);
  }

  const header = (
    <ScreenHeader
      title={t('spam.check.title')}
      subtitle={t('spam.check.summary')}
      onBack={() => navigation.goBack()}
    />
  );
  if (result) {
    return (
      // The key discards the scroll position of the form.
      <Screen
        key="result"
        header={header}
        footer={<Button label={t('spam.check.again')} onPress={() => replaceText('')} />}
      >
        <ScamCheckResult {...result} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="search-outline"
          label={t('spam.check.submit')}
          isLoading={isChecking}
          onPress={checkText}
        />
      }
    >
      <TextField
        multiline
        label={t('spam.check.field')}
        placeholder={t('spam.check.placeholder')}
        hint={t('spam.check.hint')}
        error={error && t(`spam.check.errors.${error}`)}
        value={text}
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
        onChangeText={replaceText}
      />
      {text === '' ? (
        <Button
          variant="outline"
          icon="clipboard-outline"
          label={t('spam.check.paste')}
          onPress={pasteText}
        />
      ) : (
        <Button
          variant="outline"
          icon="close-outline"
          label={t('spam.check.clear')}
          onPress={() => replaceText('')}
        />
      )}
      {text === '' && (
        <>
          <SectionLabel label={t('spam.check.commonSigns')} />
          <WarningSignList signs={COMMON_SIGNS} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A long message scrolls inside the field, so that its error stays in view.
  input: { maxHeight: 260 },
});
