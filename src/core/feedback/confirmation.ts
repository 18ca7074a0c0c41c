import { Alert } from 'react-native';

import { createRequiredContext } from '../context/create-required-context';
import { strings } from '../i18n/strings';

interface Confirmation {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
}

/** Asks the user to confirm a destructive action. */
export type RequestConfirmation = (
  confirmation: Confirmation
) => Promise<boolean>;

export const [ConfirmationContext, useRequestConfirmation] =
  createRequiredContext<RequestConfirmation>('ConfirmationContext');

export const requestSystemConfirmation: RequestConfirmation = ({
  title,
  message,
  confirmLabel,
}) =>
  new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        {
          text: strings.common.cancel,
          style: 'cancel',
          onPress: () => resolve(false),
        },
        {
          text: confirmLabel,
          style: 'destructive',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) }
    );
  });
