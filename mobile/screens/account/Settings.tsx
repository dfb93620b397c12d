import type { NotificationSettings } from '@keenwell/domain/api/accounts';
import type { Role } from '@keenwell/domain/enums';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Card, CardHeader, LinkCard } from '../../components/Card';
import { ConfirmButton } from '../../components/Dialog';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Caption, Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/params';
import { accountApi } from '../../store/endpoints/account';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setTextSize } from '../../store/preferences';
import { deleteAccount, signOut } from '../../store/session-lifecycle';
import { TEXT_SCALES, type TextSize } from '../../theme';
import { ConfirmEmailPrompt } from './ConfirmEmailPrompt';

const NOTIFICATION_SETTINGS: Record<Role, (keyof NotificationSettings)[]> = {
  senior: ['reportNotice', 'reportMail'],
  formal: ['alertMail'],
  informal: [],
};

export function Settings({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { role, displayName, email } = useCurrentUser();
  return (
    <Screen title={t('titles.Settings')}>
      <TextSizeCard />
      <NotificationsCard />
      <LinkCard
        icon="person"
        tone="action"
        title={t('titles.EditProfile')}
        subtitle={displayName}
        onPress={() => navigation.push('EditProfile')}
      />
      <LinkCard
        icon="at"
        tone="action"
        title={t('titles.ChangeEmail')}
        onPress={() => navigation.push('ChangeEmail')}
      >
        <Caption>{email}</Caption>
      </LinkCard>
      <ConfirmEmailPrompt />
      <LinkCard
        icon="key"
        tone="action"
        title={t('titles.ChangePassword')}
        onPress={() => navigation.push('ChangePassword')}
      />
      <LinkCard
        icon="shield-checkmark"
        tone="good"
        title={t('titles.About')}
        onPress={() => navigation.push('About')}
      />
      <SignOutButton />
      <ConfirmButton
        icon="trash"
        label={t('settings.delete')}
        title={t('settings.deleteTitle')}
        message={t(`settings.deleteMessage.${role}`)}
        confirmLabel={t('settings.deleteConfirm')}
        onConfirm={() => dispatch(deleteAccount())}
      />
    </Screen>
  );
}

function TextSizeCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const textSize = useAppSelector(({ preferences }) => preferences.textSize);
  const options = (Object.keys(TEXT_SCALES) as TextSize[]).map((value) => ({
    value,
    label: t(`settings.textSizes.${value}`),
  }));
  return (
    <Card>
      <CardHeader icon="text" tone="mind" title={t('settings.textSize')} />
      <SegmentedControl
        label={t('settings.textSize')}
        options={options}
        value={textSize}
        onChange={(value) => void dispatch(setTextSize(value))}
      />
      <Text>{t('settings.textPreview')}</Text>
    </Card>
  );
}

function NotificationsCard() {
  const { t } = useTranslation();
  const names = NOTIFICATION_SETTINGS[useCurrentUser().role];
  const query = accountApi.useGetNotificationSettingsQuery();
  const [updateSettings, update] = accountApi.useUpdateNotificationSettingsMutation();
  return (
    <Card>
      <CardHeader icon="notifications" tone="watch" title={t('settings.notifications')} />
      {names.length === 0 && <Text>{t('settings.noNotifications')}</Text>}
      <QueryView query={query}>
        {(settings) =>
          names.map((name) => (
            <SwitchRow
              key={name}
              label={t(`settings.switches.${name}`)}
              isOn={settings[name]}
              onChange={(isOn) => void updateSettings({ [name]: isOn })}
            />
          ))
        }
      </QueryView>
      <ErrorBanner error={update.error} />
    </Card>
  );
}

function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(({ outbox }) => outbox.length);
  const { role } = useCurrentUser();
  const label = t('settings.signOut');
  const message =
    count > 0
      ? t('settings.pendingWarning', { count })
      : t(role === 'senior' ? 'settings.signOutMessage' : 'settings.signOutCaregiverMessage');
  return (
    <ConfirmButton
      icon="log-out"
      isDestructive={false}
      label={label}
      title={t('settings.signOutTitle')}
      message={message}
      confirmLabel={label}
      onConfirm={() => dispatch(signOut())}
    />
  );
}
