import { useMemo, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogHost } from '../components/UI/DialogHost';
import { MessageBar } from '../components/UI/MessageBar';
import { FeedbackContext } from '../hooks/useFeedback';
import type { Feedback, FeedbackMessage } from '../hooks/useFeedback';
import { FooterHeightContext, useTopFooterHeight } from '../hooks/useFooterHeight';
import { describeError } from '../utils/describeError';

export function FeedbackProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [message, setMessage] = useState<(FeedbackMessage & { id: number }) | null>(null);
  const { footerHeight, reportFooterHeight } = useTopFooterHeight();

  const feedback = useMemo((): Feedback => {
    function showMessage(nextMessage: FeedbackMessage) {
      setMessage((current) => ({ ...nextMessage, id: (current?.id ?? 0) + 1 }));
    }

    async function runAction(action: () => Promise<unknown>) {
      try {
        await action();
        return true;
      } catch (error) {
        showMessage({ text: describeError(error, t) });
        return false;
      }
    }

    return {
      showMessage,
      runAction,
      offerUndo: (text, undo) =>
        showMessage({ text, action: { label: t('common.undo'), onPress: () => runAction(undo) } }),
    };
  }, [t]);

  return (
    <FeedbackContext value={feedback}>
      {/* Dialogs render in this host, so they can use the context and cover the snackbar. */}
      <DialogHost>
        <FooterHeightContext value={reportFooterHeight}>{children}</FooterHeightContext>
        {message && (
          <MessageBar
            key={message.id}
            message={message}
            footerHeight={footerHeight}
            onDismiss={() => setMessage(null)}
          />
        )}
      </DialogHost>
    </FeedbackContext>
  );
}
