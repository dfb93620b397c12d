import type { Goal } from '@keenwell/domain/api/goals';
import { GoalInput } from '@keenwell/domain/api/goals';
import { GOAL_PERIODS, GOAL_TYPES, type GoalPeriod, type GoalType } from '@keenwell/domain/enums';
import { findEndDateError } from '@keenwell/domain/goals/lifecycle';
import { getInitialTarget } from '@keenwell/domain/goals/proposal';
import { formatInteger } from '@keenwell/domain/numbers';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getToday } from '../../services/clock';
import { ApiError } from '../../services/http';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { LeaveGuard } from '../LeaveGuard';
import { FormDateField, FormRadioGroup, FormTextField, SubmitButton } from './FormFields';
import { useSchemaForm } from './useSchemaForm';

interface Props {
  seniorId: string;
  status: 'active' | 'suggested';
  /** The goal to edit. Omitted for a new one. */
  goal?: Goal;
  /** The senior's daily mean for a goal type, from which the target starts. */
  getDailyMean?: (type: GoalType) => number | null;
  submitLabel: string;
  onSubmit: (input: GoalInput) => Promise<unknown>;
}

export function GoalForm({
  seniorId,
  status,
  goal,
  getDailyMean = () => null,
  submitLabel,
  onSubmit,
}: Props) {
  const { t } = useTranslation();
  const getTarget = (type: GoalType, period: GoalPeriod) =>
    getInitialTarget(type, period, getDailyMean(type));
  const newGoal = {
    type: 'steps',
    period: 'daily',
    target: getTarget('steps', 'daily'),
    customLabel: '',
    endDate: '',
  } as const;
  const form = useSchemaForm(GoalInput, { ...(goal ?? newGoal), seniorId, status }, (input) => {
    const message = input.endDate === goal?.endDate ? undefined : findEndDateError(input.endDate, getToday());
    if (message) throw new ApiError(400, { code: 'invalid', field: 'endDate', message });
    return onSubmit(input);
  });
  const [type, period, target, endDate] = useWatch({
    control: form.control,
    name: ['type', 'period', 'target', 'endDate'],
  });
  const dailyMean = getDailyMean(type);

  // A typed target is a string, so this keeps it and replaces only a proposed one.
  function changePeriod(newPeriod: GoalPeriod) {
    if (target === getTarget(type, period)) form.setValue('target', getTarget(type, newPeriod));
  }

  return (
    <>
      <FormRadioGroup
        control={form.control}
        name="type"
        label={t('goals.form.type')}
        options={GOAL_TYPES.map((value) => ({ value, label: t(`goals.types.${value}`) }))}
        onChange={(newType) => newType !== type && form.setValue('target', getTarget(newType, period))}
      />
      {type === 'custom' && (
        <FormTextField
          control={form.control}
          name="customLabel"
          label={t('goals.form.name')}
          hint={t('goals.form.nameHint')}
        />
      )}
      <FormRadioGroup
        isCompact
        control={form.control}
        name="period"
        label={t('goals.form.period')}
        options={GOAL_PERIODS.map((value) => ({ value, label: t(`goals.periods.${value}`) }))}
        onChange={changePeriod}
      />
      <FormTextField
        control={form.control}
        name="target"
        kind="integer"
        label={t('goals.form.target')}
        hint={t(`goals.form.units.${type}`)}
      />
      {dailyMean !== null && <Banner message={t('goals.form.ownMean', { mean: formatInteger(dailyMean) })} />}
      <FormDateField control={form.control} name="endDate" label={t('goals.form.endDate')} />
      {endDate ? (
        <Button
          variant="quiet"
          label={t('goals.form.clearEndDate')}
          onPress={() => form.setValue('endDate', '', { shouldDirty: true, shouldValidate: true })}
        />
      ) : null}
      <SubmitButton form={form} label={submitLabel} />
      <LeaveGuard isActive={form.hasUnsavedChanges} />
    </>
  );
}
