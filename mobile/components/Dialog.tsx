import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../hooks/useAction';
import { colors, layout, radii, spacing } from '../theme';
import { ErrorBanner } from './Banner';
import { Button, ButtonRow } from './Button';
import { Heading, Text } from './Text';

interface Props {
  title: string;
  /** Also called by Android's Back button and by the Escape key. Tapping the backdrop does not close the dialog. */
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. */
export function Dialog({ title, onClose, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.dialog, { marginTop: top + spacing.gap, marginBottom: bottom + spacing.gap }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Heading>{title}</Heading>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends Omit<Props, 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  ...dialog
}: ConfirmProps) {
  const { t } = useTranslation();
  const confirmation = useAction(async () => {
    await onConfirm();
    dialog.onClose();
  });
  return (
    <Dialog {...dialog}>
      <Text>{message}</Text>
      <ErrorBanner error={confirmation.error} />
      <ButtonRow>
        <Button variant="quiet" label={cancelLabel ?? t('common.cancel')} onPress={dialog.onClose} />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={confirmation.isRunning}
          onPress={confirmation.run}
        />
      </ButtonRow>
    </Dialog>
  );
}

/** Asks before unsaved input is discarded. */
export function LeaveDialog({
  title,
  message,
  ...dialog
}: Pick<ConfirmProps, 'onClose' | 'onConfirm'> & { title?: string; message?: string }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialog}
      title={title ?? t('common.leave.title')}
      message={message ?? t('common.leave.message')}
      confirmLabel={t('common.leave.confirm')}
      cancelLabel={t('common.leave.cancel')}
    />
  );
}

type ButtonProps = Omit<ComponentProps<typeof Button>, 'onPress'>;

/** A button that opens the dialog that `renderDialog` returns. */
export function DialogButton({
  renderDialog,
  ...button
}: ButtonProps & { renderDialog: (onClose: () => void) => ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" {...button} onPress={() => setIsOpen(true)} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}

/** A button that asks for confirmation before it calls `onConfirm`. */
export function ConfirmButton({
  title,
  message,
  confirmLabel,
  isDestructive = true,
  onConfirm,
  ...button
}: ButtonProps & Omit<ConfirmProps, 'onClose'>) {
  return (
    <DialogButton
      variant={isDestructive ? 'danger' : 'secondary'}
      {...button}
      renderDialog={(onClose) => (
        <ConfirmDialog {...{ title, message, confirmLabel, isDestructive, onConfirm, onClose }} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: spacing.medium,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: layout.dialogWidth,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  content: { padding: spacing.card, gap: spacing.gap },
});
