import type { GoalTerms } from '@keenwell/domain/api/goals';
import type { ReportDraft } from '@keenwell/domain/api/reports';
import { GOAL_PERIODS } from '@keenwell/domain/enums';
import { LIMITS } from '@keenwell/domain/limits';
import type { ActivityKey } from '@keenwell/domain/reports/catalogue';
import {
  formatActivityFrequency,
  getActivityGoal,
  getPersonalMeans,
  isOneOffActivity,
  type PersonalMeans,
} from '@keenwell/domain/reports/targets';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getActivityAppearance } from '../../../components/appearances';
import { Button, ButtonRow, IconButton } from '../../../components/Button';
import { Card, CardHeader } from '../../../components/Card';
import { DialogButton } from '../../../components/Dialog';
import { FormRadioGroup, FormTextField } from '../../../components/forms/FormFields';
import { Row } from '../../../components/Layout';
import { Caption, Heading } from '../../../components/Text';
import type { DraftValues } from '../../../store/report-drafts';
import { spacing } from '../../../theme';
import { ActivityCaution } from '../../reports/ActivityCaution';
import { CatalogueDialog } from './CatalogueDialog';
import type { DraftControl } from './types';

const NO_MEANS: PersonalMeans = { steps: null, lastWeekSteps: null, activeMinutes: null };
const OWN_ACTIVITY_GOAL: GoalTerms = { type: 'custom', target: 3, period: 'weekly' };

export function ActivityListField({
  control,
  proposal,
}: {
  control: DraftControl;
  proposal: ReportDraft | undefined;
}) {
  const { t } = useTranslation();
  const { fields, append, remove, move } = useFieldArray({
    control,
    name: 'recommendations',
    keyName: 'fieldKey',
  });
  const means = proposal ? getPersonalMeans(proposal.figures, proposal.lastWeekSteps) : NO_MEANS;

  function addActivity(activityKey: ActivityKey | null) {
    const goal = activityKey ? getActivityGoal(activityKey, means) : OWN_ACTIVITY_GOAL;
    const title = activityKey ? t(`activities.${activityKey}.title`) : '';
    append(
      { id: randomUUID(), title, frequency: formatActivityFrequency(activityKey, goal), goal, activityKey },
      { shouldFocus: activityKey === null },
    );
  }

  return (
    <>
      <Heading>{t('editor.activities')}</Heading>
      {fields.map((activity, index) => (
        <ActivityFieldCard key={activity.fieldKey} control={control} index={index} activity={activity}>
          {index > 0 && (
            <IconButton
              icon="arrow-up"
              color="action"
              label={t('editor.moveUp')}
              onPress={() => move(index, index - 1)}
            />
          )}
          {index < fields.length - 1 && (
            <IconButton
              icon="arrow-down"
              color="action"
              label={t('editor.moveDown')}
              onPress={() => move(index, index + 1)}
            />
          )}
          <IconButton
            icon="trash-outline"
            color="concern"
            label={t('common.remove')}
            onPress={() => remove(index)}
          />
        </ActivityFieldCard>
      ))}
      {fields.length < LIMITS.recommendationsPerReport ? (
        <ButtonRow>
          <DialogButton
            icon="add"
            label={t('editor.addFromCatalogue')}
            renderDialog={(onClose) => (
              <CatalogueDialog
                means={means}
                excludedKeys={fields.map(({ activityKey }) => activityKey)}
                onSelect={addActivity}
                onClose={onClose}
              />
            )}
          />
          <Button
            variant="secondary"
            icon="create"
            label={t('editor.addOwn')}
            onPress={() => addActivity(null)}
          />
        </ButtonRow>
      ) : (
        <Caption>{t('editor.activityLimit', { total: LIMITS.recommendationsPerReport })}</Caption>
      )}
    </>
  );
}

interface CardProps {
  control: DraftControl;
  index: number;
  activity: DraftValues['recommendations'][number];
  /** Icon buttons. */
  children: ReactNode;
}

function ActivityFieldCard({
  control,
  index,
  activity: { activityKey, title, goal, frequency },
  children,
}: CardProps) {
  const { t } = useTranslation();
  const name = `recommendations.${index}` as const;
  const isOneOff = isOneOffActivity(activityKey ?? null);
  return (
    <Card label={activityKey ? title : t('editor.ownActivity')}>
      {activityKey ? (
        <>
          <CardHeader
            {...getActivityAppearance(activityKey)}
            title={title}
            subtitle={isOneOff ? frequency : undefined}
          />
          <ActivityCaution activityKey={activityKey} />
        </>
      ) : (
        <FormTextField control={control} name={`${name}.title`} label={t('editor.activityTitle')} />
      )}
      {!goal && <FormTextField control={control} name={`${name}.frequency`} label={t('goals.form.period')} />}
      {goal && !isOneOff && (
        <Row canWrap style={styles.terms}>
          <View style={styles.term}>
            <FormTextField
              control={control}
              name={`${name}.goal.target`}
              kind="integer"
              label={t(`goals.form.units.${goal.type}`)}
            />
          </View>
          <View style={styles.term}>
            <FormRadioGroup
              isCompact
              control={control}
              name={`${name}.goal.period`}
              label={t('goals.form.period')}
              options={GOAL_PERIODS.map((value) => ({ value, label: t(`goals.periods.${value}`) }))}
            />
          </View>
        </Row>
      )}
      <Row gap="none" style={styles.buttons}>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  terms: { alignItems: 'flex-start' },
  term: { flexGrow: 1, flexBasis: 240 },
  buttons: { justifyContent: 'flex-end', marginVertical: -spacing.small },
});
