import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Typography } from '../UI/Typography';
import { WrappingRow } from '../UI/WrappingRow';

interface ChipGroupProps extends PropsWithChildren {
  label: string;
}

export function ChipGroup({ label, children }: ChipGroupProps) {
  return (
    <View role="group" aria-label={label}>
      <Typography variant="label">{label}</Typography>
      <WrappingRow>{children}</WrappingRow>
    </View>
  );
}
