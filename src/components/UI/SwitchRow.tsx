import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { RowContent } from './RowContent';
import type { RowContentProps } from './RowContent';
import { SwitchControl } from './SwitchControl';

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps) {
  return (
    <View>
      <SwitchControl
        accessibilityLabel={contentProps.title}
        accessibilityHint={contentProps.subtitle}
        isOn={isOn}
        onChange={onChange}
      >
        <RowContent {...contentProps} />
      </SwitchControl>
      <Divider />
    </View>
  );
}
