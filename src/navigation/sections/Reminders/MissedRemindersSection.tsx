import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../../components/UI/SectionHeading';
import { TextLink } from '../../../components/UI/TextLink';
import { SPACE } from '../../../constants/theme';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';
import { useStoredData } from '../../../hooks/useStoredData';
import { PAGE_SIZE } from '../../../constants/limits';
import { OccurrenceList } from './OccurrenceList';

const COLLAPSED_ROW_COUNT = 3;

export function MissedRemindersSection() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { runAction, offerUndo } = useFeedback();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  // One extra row reveals whether more exist.
  const { data: missed = [] } = useStoredData(
    ['missedOccurrences', rowCount],
    () => reminders.listMissedOccurrences(rowCount + 1),
    { keepsPreviousData: true },
  );
  const visible = missed.slice(0, rowCount);

  async function dismissVisible() {
    offerUndo(t('reminders.missed.dismissed'), await reminders.skipOccurrences(visible));
  }

  if (missed.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title={t('reminders.missed.title')} />
      <OccurrenceList occurrences={visible} />
      <View style={styles.links}>
        {missed.length > rowCount && (
          <TextLink
            label={t('reminders.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
        {visible.length > 1 && (
          <TextLink
            label={t('reminders.missed.dismissAll')}
            onPress={() => runAction(dismissVisible)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: SPACE.s },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl },
});
