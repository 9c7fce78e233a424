import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { ItemRow } from '../../components/Items/ItemRow';
import { EmptyMessage } from '../../components/UI/EmptyMessage';
import { InlineSwitch } from '../../components/UI/InlineSwitch';
import { QueryFallback } from '../../components/UI/QueryFallback';
import { ScreenFrame, screenPadding } from '../../components/UI/ScreenFrame';
import { SectionHeading } from '../../components/UI/SectionHeading';
import { useGoBack } from '../../hooks/useGoBack';
import { useItemToggle } from '../../hooks/useItemToggle';
import { useOpenMemory } from '../../hooks/useOpenMemory';
import { useStoredPages } from '../../hooks/useStoredData';
import { groupBy } from '../../utils/collections';
import type { ScreenProps } from '../routes';

export function TasksScreen({ navigation }: ScreenProps<'Tasks'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const openMemory = useOpenMemory();
  const toggleItem = useItemToggle({ offersUndo: true });
  const [showsCompleted, setShowsCompleted] = useState(false);
  const pages = useStoredPages(['tasks', showsCompleted], ({ items }, offset) =>
    showsCompleted ? items.listCompletedItems(offset) : items.listOpenItems(offset),
  );

  const groups = groupBy(pages.rows ?? [], (item) =>
    item.done ? t('tasks.completed') : t(`common.priorities.${item.priority}`),
  );
  const sections = Array.from(groups, ([title, data]) => ({ key: title, title, data }));

  const completedSwitch = (
    <InlineSwitch
      label={t('tasks.showCompleted')}
      isOn={showsCompleted}
      onChange={setShowsCompleted}
    />
  );
  const emptyMessage = showsCompleted ? (
    <EmptyMessage icon="checkmark-done-outline" message={t('tasks.noCompletedItems')} />
  ) : (
    <EmptyMessage
      icon="checkmark-circle-outline"
      message={t('tasks.noOpenItems')}
      action={{ label: t('home.capture'), onPress: () => navigation.navigate('Capture') }}
    />
  );

  return (
    <ScreenFrame
      title={t('tasks.title')}
      onBack={goBack}
      actions={completedSwitch}
      isScrollable={false}
    >
      <SectionList
        sections={sections}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <ItemRow item={item} onToggle={toggleItem} onOpenMemory={openMemory} />
        )}
        renderSectionHeader={({ section }) => <SectionHeading title={section.title} />}
        stickySectionHeadersEnabled={false}
        ListEmptyComponent={<QueryFallback query={pages}>{emptyMessage}</QueryFallback>}
        onEndReached={pages.loadMore}
        initialNumToRender={16}
        contentContainerStyle={screenPadding}
      />
    </ScreenFrame>
  );
}
