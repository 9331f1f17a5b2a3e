import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import {
  MAX_CAPACITY_MAH,
  MIN_CAPACITY_MAH,
  parseCapacityMah,
} from '../../services/battery/batteryHealth';
import { ratedCapacityChanged, selectRatedCapacityMah } from '../../store/battery/batterySlice';
import { formatDecimal } from '../../utils/formatDecimal';
import AppText from '../AppText';
import FormSheet from '../FormSheet';
import SheetTextField from '../SheetTextField';

type Props = { onClose: () => void };

/** Saving an empty field removes the rated capacity. */
export default function RatedCapacitySheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const savedText = String(useAppSelector(selectRatedCapacityMah) ?? '');
  const [text, setText] = useState(savedText);
  const [refusedText, setRefusedText] = useState<string | null>(null);
  const limits = {
    minimum: formatDecimal(MIN_CAPACITY_MAH),
    maximum: formatDecimal(MAX_CAPACITY_MAH),
  };

  function saveCapacity(): void {
    const capacityMah = parseCapacityMah(text);
    if (capacityMah === null && text.trim() !== '') {
      setRefusedText(text);
    } else {
      dispatch(ratedCapacityChanged(capacityMah));
      onClose();
    }
  }

  return (
    <FormSheet
      title={t('battery.health.title')}
      hasChanges={text !== savedText}
      onSave={saveCapacity}
      onClose={onClose}
    >
      <AppText variant="smallBody" isMuted>
        {t('battery.health.explanation')}
      </AppText>
      <SheetTextField
        label={t('battery.health.fieldLabel')}
        initialText={text}
        onChangeText={setText}
        error={text === refusedText ? t('battery.health.invalidCapacity', limits) : null}
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={saveCapacity}
      />
    </FormSheet>
  );
}
