import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { AskRequest } from '../../types/ai';
import { DialogFrame } from '../UI/DialogFrame';
import { OutlinedCard } from '../UI/OutlinedCard';
import { PillButton } from '../UI/PillButton';
import { TextLink } from '../UI/TextLink';
import { Typography } from '../UI/Typography';

/** Opens a dialog that displays every field of `request`. */
export function SentRequestLink({ request }: { request: AskRequest }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <TextLink
        label={t('ask.sent.link', { count: request.memories.length })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DialogFrame
          title={t('ask.sent.title')}
          onDismiss={closeDialog}
          buttons={<PillButton label={t('common.close')} onPress={closeDialog} />}
        >
          <Typography variant="bodySmall" tone="muted">
            {t('ask.sent.explanation')}
          </Typography>
          <View>
            <Typography variant="caption" tone="muted">
              {t('ask.question')}
            </Typography>
            <Typography>{request.question}</Typography>
          </View>
          {request.memories.map(({ id, title, summary, openItems }) => (
            <OutlinedCard key={id} style={styles.memory}>
              <Typography variant="cardTitle">{title}</Typography>
              {summary !== '' && <Typography variant="bodySmall">{summary}</Typography>}
              {openItems.map((text, index) => (
                <Typography key={index} variant="bodySmall">
                  • {text}
                </Typography>
              ))}
              <Typography variant="caption" tone="muted">
                {t('ask.sent.id', { id })}
              </Typography>
            </OutlinedCard>
          ))}
        </DialogFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  memory: { gap: SPACE.xs, padding: SPACE.m },
});
