import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../src/components/Chip';
import { SectionHeading } from '../../src/components/SectionHeading';

interface PanelChoiceProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function PanelChoice<Value extends string>({
  label,
  values,
  selectedValue,
  onSelect,
}: PanelChoiceProps<Value>): ReactElement {
  return (
    <>
      <SectionHeading>{label}</SectionHeading>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {values.map((value) => (
          <Chip
            key={value}
            label={value}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
