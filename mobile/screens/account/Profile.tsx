import { ProfileFields } from '@keenwell/domain/api/accounts';
import { DIAGNOSIS_STAGES } from '@keenwell/domain/enums';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormRadioGroup, FormTextField, SubmitButton } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/params';
import { getDeviceTimeZone } from '../../services/clock';
import { accountApi } from '../../store/endpoints/account';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session-lifecycle';

const OPTIONAL_FIELDS = {
  senior: { org: true, timeZone: true },
  formal: { diagnosisStage: true, timeZone: true },
  informal: { org: true, diagnosisStage: true, timeZone: true },
} as const;

export function ProfileSetup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen isTab title={t('titles.ProfileSetup')}>
      <ProfileForm submitLabel={t('common.continue')} />
      <Button variant="quiet" label={t('settings.signOut')} onPress={() => void dispatch(signOut())} />
    </Screen>
  );
}

export function EditProfile({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('titles.EditProfile')}>
      <ProfileForm submitLabel={t('common.save')} onSaved={() => navigation.goBack()} />
    </Screen>
  );
}

function ProfileForm({ submitLabel, onSaved }: { submitLabel: string; onSaved?: () => void }) {
  const { t } = useTranslation();
  const { role, displayName, birthYear, diagnosisStage, org, phone } = useCurrentUser();
  const [updateProfile] = accountApi.useUpdateProfileMutation();
  const schema = ProfileFields.partial(OPTIONAL_FIELDS[role] as typeof OPTIONAL_FIELDS.informal);
  const defaultValues = {
    displayName,
    birthYear,
    phone,
    diagnosisStage: diagnosisStage ?? undefined,
    org: role === 'formal' ? (org ?? '') : undefined,
  };
  const form = useSchemaForm(schema, defaultValues, async (profile) => {
    await updateProfile({ ...profile, timeZone: getDeviceTimeZone() }).unwrap();
    onSaved?.();
  });
  return (
    <>
      <FormTextField control={form.control} name="displayName" kind="name" label={t('profile.name')} />
      <FormTextField control={form.control} name="birthYear" kind="integer" label={t('profile.birthYear')} />
      {role === 'senior' && (
        <FormRadioGroup
          control={form.control}
          name="diagnosisStage"
          label={t('profile.stage')}
          hint={t('profile.stageHint')}
          options={DIAGNOSIS_STAGES.map((value) => ({ value, label: t(`profile.stages.${value}`) }))}
        />
      )}
      {role === 'formal' && <FormTextField control={form.control} name="org" label={t('profile.org')} />}
      <FormTextField
        control={form.control}
        name="phone"
        kind="phone"
        label={t('profile.phone')}
        hint={role === 'senior' ? t('profile.phoneHint') : undefined}
      />
      <SubmitButton form={form} label={submitLabel} />
      {onSaved && <LeaveGuard isActive={form.hasUnsavedChanges} />}
    </>
  );
}
