import { useTranslation } from 'react-i18next';
import { ListRow } from '../UI/ListRow';
import { RoundButton } from '../UI/RoundButton';

interface ReorderRowProps {
  text: string;
  isFirst: boolean;
  isLast: boolean;
  onMove: (direction: 'up' | 'down') => void;
}

export function ReorderRow({ text, isFirst, isLast, onMove }: ReorderRowProps) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <RoundButton
        icon="arrow-up"
        accessibilityLabel={t('memory.item.moveUp', { text })}
        isDisabled={isFirst}
        onPress={() => onMove('up')}
      />
      <RoundButton
        icon="arrow-down"
        accessibilityLabel={t('memory.item.moveDown', { text })}
        isDisabled={isLast}
        onPress={() => onMove('down')}
      />
    </>
  );
  return <ListRow title={text} trailing={buttons} />;
}
