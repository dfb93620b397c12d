import type { FlagSuggestion } from '@keenwell/domain/api/reports';
import { RISK_FLAGS, type RiskFlag } from '@keenwell/domain/enums';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CheckboxGroup } from '../../../components/forms/Choice';
import { Heading } from '../../../components/Text';
import type { DraftControl } from './types';

export function FlagsCard({
  control,
  suggestions,
}: {
  control: DraftControl;
  suggestions: readonly FlagSuggestion[];
}) {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController({ control, name: 'riskFlags' });
  const [isExpanded, setIsExpanded] = useState(false);
  const getReason = (flag: RiskFlag) => suggestions.find((suggestion) => suggestion.flag === flag)?.reason;
  const isListed = (flag: RiskFlag) =>
    isExpanded ||
    getReason(flag) ||
    field.value.includes(flag) ||
    formState.defaultValues?.riskFlags?.includes(flag);
  const options = RISK_FLAGS.filter(isListed).map((flag) => ({
    value: flag,
    label: t(`flags.${flag}.name`),
    description: getReason(flag),
  }));
  return (
    <Card>
      <Heading>{t('editor.flags')}</Heading>
      <CheckboxGroup
        label={t('editor.flagCount', { count: field.value.length })}
        hint={t('editor.flagsHint')}
        options={options}
        values={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <Button
        variant="quiet"
        label={isExpanded ? t('editor.fewerFlags') : t('editor.allFlags', { total: RISK_FLAGS.length })}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Card>
  );
}
