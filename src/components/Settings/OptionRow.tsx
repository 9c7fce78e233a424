import { useState } from 'react';
import type { IconName } from '../../constants/icons';
import { ListRow } from '../UI/ListRow';
import { OptionDialog } from '../UI/OptionDialog';

interface OptionRowProps<Value> {
  title: string;
  icon: IconName;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A row that displays the selected value and opens a dialog to change it. */
export function OptionRow<Value extends string | number | null>(props: OptionRowProps<Value>) {
  const { icon, ...dialogProps } = props;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={props.title}
        value={props.getLabel(props.selectedValue)}
        hasChevron
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <OptionDialog {...dialogProps} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
