import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { Row } from './Stack';
import { Text } from './Text';
import { spacing } from './tokens';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** The buttons after the dismiss button. */
  actions?: ButtonProps[];
  dismissLabel?: string;
  onDismiss: () => void;
}

/** A modal question or form. It is shown for as long as it is mounted. */
export function Dialog({
  title,
  message,
  children,
  actions = [],
  dismissLabel = 'Cancel',
  onDismiss,
}: DialogProps): ReactElement {
  return (
    <Overlay isVisible placement="center" onRequestClose={onDismiss}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {message !== undefined && <Text color="secondaryText">{message}</Text>}
      {children}
      <Row isWrapping style={styles.buttons}>
        <Button label={dismissLabel} variant="secondary" onPress={onDismiss} style={styles.button} />
        {actions.map((action) => (
          <Button key={action.label} {...action} style={styles.button} />
        ))}
      </Row>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: spacing.sm },
  button: { flexGrow: 1, minWidth: 120 },
});
