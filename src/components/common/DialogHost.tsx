import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useDialogRequest } from '../../hooks/common/useDialogs';
import { feedbackStyles } from '../../styles/common/feedback.styles';
import { AppText } from './AppText';
import { Button } from './Button';

/** Draws the dialog that `useDialogs` requested. */
export function DialogHost(): ReactElement | null {
  const styles = useStyles(feedbackStyles);
  const request = useDialogRequest();
  if (!request) return null;
  return (
    <Dialog visible onDismiss={request.onCancel} style={styles.dialog}>
      <ScrollView
        role="alertdialog"
        aria-label={request.title}
        bounces={false}
        contentContainerStyle={styles.dialogContent}
      >
        <AppText role="heading" variant="headline">
          {request.title}
        </AppText>
        <AppText color="onSurfaceVariant" style={styles.dialogMessage}>
          {request.message}
        </AppText>
        {request.buttons.map((button) => (
          <Button key={button.label} {...button} />
        ))}
      </ScrollView>
    </Dialog>
  );
}
