import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import type { Memory } from '../../types/memory';
import { FadeInView } from '../UI/FadeInView';
import { Icon } from '../UI/Icon';
import { OutlinedCard } from '../UI/OutlinedCard';
import { PressableArea } from '../UI/PressableArea';
import { TextLink } from '../UI/TextLink';
import { Typography } from '../UI/Typography';

interface OriginalTextCardProps {
  memory: Memory;
  onEdit: () => void;
}

export function OriginalTextCard({ memory, onEdit }: OriginalTextCardProps) {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const time = dates.formatDateTime(memory.createdAt);
  return (
    <OutlinedCard style={styles.card}>
      <PressableArea
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Typography style={styles.label}>{t('memory.fields.rawText')}</Typography>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </PressableArea>
      {isExpanded && (
        <FadeInView style={styles.body}>
          <Typography selectable>{memory.rawText}</Typography>
          <Typography variant="caption" tone="muted" style={styles.caption}>
            {t(`memory.capturedBy.${memory.source}`, { time })}
          </Typography>
          <TextLink label={t('memory.edit.rawText')} onPress={onEdit} />
        </FadeInView>
      )}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.gutter, marginBottom: SPACE.m },
  toggle: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.l },
  label: { flex: 1 },
  body: { paddingHorizontal: SPACE.l },
  caption: { marginTop: SPACE.s },
});
