import { setStringAsync as copyToClipboard } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share, StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/Dialog';
import { Heading, Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { accountApi } from '../../store/endpoints/account';
import { colors } from '../../theme';

const CAN_SHARE = Platform.OS !== 'web' || 'share' in navigator;

export function InviteCodeCard() {
  const { t } = useTranslation();
  const { inviteCode, role } = useCurrentUser();
  const [copiedCode, setCopiedCode] = useState('');
  const [replaceInviteCode] = accountApi.useReplaceInviteCodeMutation();
  const code = `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;
  const copy = useAction(async () => setCopiedCode((await copyToClipboard(code)) ? code : ''));
  // A browser rejects when the user cancels the share sheet.
  const shareCode = () =>
    void Share.share({ message: t('invite.shareText', { code }) }).catch(() => undefined);
  return (
    <Card style={styles.card}>
      <Heading isCentered>{t('invite.ownCode')}</Heading>
      <Text variant="display" color="band" isCentered selectable style={styles.code}>
        {code}
      </Text>
      <Text isCentered>
        {t(role === 'senior' ? 'invite.seniorExplanation' : 'invite.caregiverExplanation')}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={copiedCode === code ? 'checkmark' : 'copy'}
          label={t(copiedCode === code ? 'invite.copied' : 'invite.copy')}
          onPress={copy.run}
        />
        {CAN_SHARE && (
          <Button variant="secondary" icon="share-social" label={t('invite.share')} onPress={shareCode} />
        )}
        <ConfirmButton
          variant="quiet"
          isDestructive={false}
          label={t('invite.replace')}
          title={t('invite.replaceTitle')}
          message={t('invite.replaceMessage')}
          confirmLabel={t('invite.replace')}
          onConfirm={() => replaceInviteCode().unwrap()}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.action },
  code: { letterSpacing: 3 },
});
