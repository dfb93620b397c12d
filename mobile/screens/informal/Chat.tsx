import { MessageInput } from '@keenwell/domain/api/chat';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Column, Row } from '../../components/Layout';
import { getVisibleData, QueryView } from '../../components/QueryView';
import { Page, ScreenFooter, SCROLL_PROPS, useScrollContentStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/params';
import { NetworkError } from '../../services/http';
import { fetchMissedMessages, sendMessage } from '../../store/chat';
import { selectConnectionStatus } from '../../store/connection';
import { matchingApi } from '../../store/endpoints/matching';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { ListingStatusControls } from './ListingStatusControls';
import { ListingSummary } from './ListingSummary';
import { SentMessageBubble, UnsentMessageBubble } from './MessageBubble';

const MessageBody = MessageInput.pick({ body: true });

export function Chat({ route }: ScreenProps<'Chat'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { threadId } = route.params;
  const { liveConnection } = useServices();
  const scrollViewRef = useRef<ScrollView>(null);
  const [markThreadRead] = matchingApi.useMarkThreadReadMutation();
  const thread = matchingApi.useGetThreadsQuery().data?.items.find((item) => item.threadId === threadId);
  const threadState = useAppSelector(({ chat }) => chat.threads[threadId]);
  const unsentMessages = useAppSelector(({ chat }) => chat.unsent).filter(
    (message) => message.threadId === threadId,
  );
  const isOffline = useAppSelector(selectConnectionStatus) === 'offline';
  const lastSequence = threadState?.messages.at(-1)?.sequence;

  useEffect(() => void dispatch(fetchMissedMessages(threadId)), [dispatch, threadId]);
  useEffect(() => {
    if (lastSequence) void markThreadRead({ id: threadId, sequence: lastSequence });
  }, [lastSequence, markThreadRead, threadId]);

  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: false });
  const query = {
    data: threadState?.isLoaded ? threadState.messages : undefined,
    error: isOffline ? new NetworkError() : threadState?.error,
    refetch: () => liveConnection.reconnect(),
  };
  return (
    <Page>
      <ScreenHeader title={thread?.partnerName ?? t('titles.Chat')} />
      <ScrollView
        {...SCROLL_PROPS}
        ref={scrollViewRef}
        contentContainerStyle={[useScrollContentStyle(), styles.messages]}
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
      >
        {thread && (
          <Card style={styles.listing}>
            <ListingSummary listing={thread.listing} />
            <ListingStatusControls listing={thread.listing} />
          </Card>
        )}
        {getVisibleData(query)?.map((message) => (
          <SentMessageBubble key={message.id} message={message} partnerName={thread?.partnerName ?? ''} />
        ))}
        {unsentMessages.map((message) => (
          <UnsentMessageBubble key={message.id} message={message} />
        ))}
        <QueryView query={query} />
      </ScrollView>
      <ScreenFooter>
        <Composer threadId={threadId} />
      </ScreenFooter>
    </Page>
  );
}

function Composer({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useSchemaForm(MessageBody, { body: '' }, async ({ body }, resetForm) => {
    await dispatch(sendMessage({ id: randomUUID(), threadId, body }));
    resetForm();
  });
  return (
    <Row gap="small" style={styles.composer}>
      <Column isFlexible>
        <FormTextField
          control={form.control}
          name="body"
          kind="message"
          label={t('chat.message')}
          onSubmit={form.submit}
        />
      </Column>
      <Button label={t('common.send')} onPress={form.submit} />
    </Row>
  );
}

const styles = StyleSheet.create({
  messages: { gap: spacing.small },
  listing: { marginBottom: spacing.small },
  composer: { alignItems: 'flex-end' },
});
