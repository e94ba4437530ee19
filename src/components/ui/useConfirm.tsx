import { useCallback, useId, useRef } from 'react';
import { Keyboard } from 'react-native';

import { Banner } from './Banner';
import { Button } from './Button';
import { useOverlayStore } from './overlayStore';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message?: string;
  /** Each is shown as a banner, and cancelling becomes the primary button. */
  warnings?: readonly string[];
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/**
 * Returns `confirm`, which asks in a sheet and resolves to true only for the confirm button.
 * A second call cancels a question that is still open.
 */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const store = useOverlayStore();
  const idPrefix = useId();
  const questionCount = useRef(0);
  const cancelOpenQuestion = useRef<() => void>(undefined);

  return useCallback(
    ({ title, message, warnings, confirmLabel, cancelLabel = 'Cancel', destructive }) =>
      new Promise((resolve) => {
        const { putSheet, closeSheet } = store.getState();
        const id = `${idPrefix}${questionCount.current++}`;
        const answer = (isConfirmed: boolean) => {
          closeSheet(id);
          resolve(isConfirmed);
        };
        const cancel = () => answer(false);

        cancelOpenQuestion.current?.();
        cancelOpenQuestion.current = cancel;
        Keyboard.dismiss();
        const confirmVariant = warnings ? 'secondary' : 'primary';
        putSheet({
          id,
          status: 'open',
          title,
          onClose: cancel,
          children: (
            <>
              {message ? <Text color="secondaryText">{message}</Text> : null}
              {warnings?.map((warning) => (
                <Banner key={warning} tone="warning" message={warning} />
              ))}
            </>
          ),
          footer: (
            <>
              <Button
                label={confirmLabel}
                variant={destructive ? 'destructive' : confirmVariant}
                onPress={() => answer(true)}
              />
              <Button
                label={cancelLabel}
                variant={warnings ? 'primary' : 'secondary'}
                onPress={cancel}
              />
            </>
          ),
        });
      }),
    [idPrefix, store],
  );
}
