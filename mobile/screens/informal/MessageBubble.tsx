import type { Message } from '@keenwell/domain/api/chat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Caption, Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { formatDateTime } from '../../i18n/dates';
import { removeUnsentMessages, sendMessage, type UnsentMessage } from '../../store/chat';
import { useAppDispatch } from '../../store/hooks';
import { cardShadow, colors, radii, spacing, tints } from '../../theme';

export function SentMessageBubble({
  message: { senderId, body, sentAt },
  partnerName,
}: {
  message: Message;
  partnerName: string;
}) {
  const { t } = useTranslation();
  const isOwn = senderId === useCurrentUser().id;
  return (
    <View accessible style={[styles.bubble, isOwn && styles.own]}>
      <Text>{body}</Text>
      <Caption>{`${isOwn ? t('chat.sent') : partnerName} · ${formatDateTime(sentAt)}`}</Caption>
    </View>
  );
}

export function UnsentMessageBubble({ message }: { message: UnsentMessage }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View style={[styles.bubble, styles.own, styles.unsent]}>
      <Text>{message.body}</Text>
      <Caption isBold color="watch">
        {message.error ?? t('chat.sending')}
      </Caption>
      {message.error && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.retry')}
            onPress={() => void dispatch(sendMessage(message))}
          />
          <Button
            variant="danger"
            label={t('common.discard')}
            onPress={() => void dispatch(removeUnsentMessages([message.id]))}
          />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    gap: 2,
    paddingHorizontal: spacing.gap,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  own: { alignSelf: 'flex-end', backgroundColor: tints.action },
  unsent: { backgroundColor: tints.watch },
});
